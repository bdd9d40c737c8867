import type { SequenceEntry } from '@/catalog/sequenceEntries';
import type { Position } from '@/types/movement';
import { findMaxBy } from '@/utils/findMaxBy';

import type { Candidate } from './candidates';
import { isFinalRelaxation } from './stepRules';
import { MAX_FLOOR_STANDING_CHANGES } from './teachingRules';
import { isFloorStandingChange } from './timing';

/** A warm-up rises from the floor, and a cool-down sinks to it. */
const WARM_UP_ORDER: Position[] = ['supine', 'side_lying', 'prone', 'seated', 'kneeling', 'quadruped', 'standing'];
const COOL_DOWN_ORDER: Position[] = ['standing', 'prone', 'quadruped', 'kneeling', 'seated', 'side_lying', 'supine'];

/** The orders in which a main phase can pass through the positions without an awkward change. */
const MAIN_ORDERS: Position[][] = [
  ['standing', 'kneeling', 'quadruped', 'prone', 'side_lying', 'seated', 'supine'],
  ['standing', 'kneeling', 'quadruped', 'prone', 'side_lying', 'supine', 'seated'],
  ['standing', 'seated', 'supine', 'side_lying', 'prone', 'quadruped', 'kneeling'],
  ['supine', 'seated', 'side_lying', 'prone', 'quadruped', 'kneeling', 'standing'],
  ['supine', 'side_lying', 'prone', 'quadruped', 'standing', 'kneeling', 'seated'],
  ['supine', 'seated', 'kneeling', 'standing', 'quadruped', 'prone', 'side_lying'],
  ['seated', 'supine', 'side_lying', 'prone', 'quadruped', 'standing', 'kneeling'],
  ['seated', 'kneeling', 'standing', 'quadruped', 'prone', 'side_lying', 'supine'],
  ['quadruped', 'kneeling', 'standing', 'prone', 'side_lying', 'seated', 'supine'],
  ['quadruped', 'prone', 'side_lying', 'supine', 'seated', 'kneeling', 'standing'],
  ['kneeling', 'standing', 'quadruped', 'prone', 'side_lying', 'seated', 'supine'],
  ['side_lying', 'prone', 'quadruped', 'kneeling', 'standing', 'seated', 'supine'],
];

const POSITION_CHANGE_COST = 1;
const BROKEN_RULE_COST = 10;
/** For each unit of intensity above the phase's mean, at either end of the phase. */
const OFF_CENTER_INTENSITY_COST = 10;

interface Block {
  position: Position;
  candidates: Candidate[];
  /** The block's share of the phase's time. */
  share: number;
  meanIntensity: number;
}

function sumCostSec(candidates: Candidate[]): number {
  return candidates.reduce((totalSec, candidate) => totalSec + candidate.costSec, 0);
}

function groupByPosition(selection: Candidate[]): Block[] {
  const totalSec = sumCostSec(selection);
  return [...new Set(selection.map(({ movement }) => movement.position))].map((position) => {
    const candidates = selection.filter(({ movement }) => movement.position === position);
    const blockSec = sumCostSec(candidates);
    const intensitySum = candidates.reduce((sum, { movement, costSec }) => sum + movement.intensity * costSec, 0);
    return { position, candidates, share: blockSec / totalSec, meanIntensity: intensitySum / blockSec };
  });
}

function sortBlocks(blocks: Block[], order: Position[]): Block[] {
  return [...blocks].sort((first, second) => order.indexOf(first.position) - order.indexOf(second.position));
}

/** Sorts a block by ascending rank. Repeated movements open the block, and return after it as further rounds. */
function arrangeRounds({ candidates }: Block, getRank: (candidate: Candidate) => number): Candidate[] {
  const countUses = (candidate: Candidate) => candidates.filter((other) => other === candidate).length;
  const firstRound = [...new Set(candidates)].sort(
    (first, second) => countUses(second) - countUses(first) || getRank(first) - getRank(second),
  );
  return Array.from({ length: countUses(firstRound[0]) }, (_, roundIndex) =>
    firstRound.filter((candidate) => countUses(candidate) > roundIndex),
  ).flat();
}

function calculatePositionCost(positions: Position[]): number {
  let cost = 0;
  let floorStandingChangeCount = 0;
  for (let index = 1; index < positions.length; index++) {
    if (positions[index] !== positions[index - 1]) cost += POSITION_CHANGE_COST;
    // Side-lying blocks of two phases in a row would turn the user over three times.
    else if (positions[index] === 'side_lying') cost += BROKEN_RULE_COST;
    if (isFloorStandingChange(positions[index - 1], positions[index])) floorStandingChangeCount++;
  }
  return cost + (floorStandingChangeCount > MAX_FLOOR_STANDING_CHANGES ? BROKEN_RULE_COST : 0);
}

/** The cost is lowest when the most intense blocks are in the middle of the phase. */
function calculateIntensityCost(blocks: Block[]): number {
  const meanIntensity = blocks.reduce((sum, block) => sum + block.meanIntensity * block.share, 0);
  let cost = 0;
  let startShare = 0;
  for (const block of blocks) {
    const distanceFromCenter = Math.abs(2 * startShare + block.share - 1);
    cost += (block.meanIntensity - meanIntensity) * block.share * distanceFromCenter * OFF_CENTER_INTENSITY_COST;
    startShare += block.share;
  }
  return cost;
}

export function orderWarmUp(selection: Candidate[]): Candidate[] {
  return sortBlocks(groupByPosition(selection), WARM_UP_ORDER).flatMap((block) =>
    arrangeRounds(block, ({ movement }) => movement.intensity),
  );
}

export function orderCoolDown(selection: Candidate[]): Candidate[] {
  const ordered = sortBlocks(groupByPosition(selection), COOL_DOWN_ORDER).flatMap((block) =>
    arrangeRounds(block, ({ movement }) => -movement.intensity),
  );
  return ordered.sort(
    (first, second) => Number(isFinalRelaxation(first.movement)) - Number(isFinalRelaxation(second.movement)),
  );
}

/** Orders the main phase between the last warm-up entry and the first cool-down entry. */
export function orderMain(selection: Candidate[], previousEntry: SequenceEntry, nextEntry: SequenceEntry): Candidate[] {
  const unorderedBlocks = groupByPosition(selection);
  const scoreOrder = (blocks: Block[]) => {
    const positions = blocks.map((block) => block.position);
    const positionCost = calculatePositionCost([
      previousEntry.movement.position,
      ...positions,
      nextEntry.movement.position,
    ]);
    return -positionCost - calculateIntensityCost(blocks);
  };
  const blockOrders = MAIN_ORDERS.map((order) => sortBlocks(unorderedBlocks, order));
  const blocks = findMaxBy(blockOrders, scoreOrder) ?? unorderedBlocks;

  return blocks.flatMap((block, index) => {
    // Each block builds up, and the last one winds down. Prone backbends always go from shallow to deep.
    const windsDown = index > 0 && index === blocks.length - 1 && block.position !== 'prone';
    return arrangeRounds(block, ({ movement }) => (windsDown ? -movement.intensity : movement.intensity));
  });
}
