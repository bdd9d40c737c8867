import type { SequenceEntry } from '@/catalog/sequenceEntries';
import type { Position } from '@/types/movement';
import { findMaxBy } from '@/utils/findMaxBy';
import { sumBy } from '@/utils/sumBy';

import { type Block, sortBlocks } from './blocks';
import { isRelease } from './repertoire';
import { MAX_WRIST_RUN_SEC, sumLeadingWristSec, sumTrailingWristSec } from './stepRules';
import { MAX_FLOOR_STANDING_CHANGES } from './teachingRules';
import { isFloorStandingChange } from './timing';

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
const RULE_VIOLATION_COST = 10;
/** For neighboring blocks that exceed the wrist limit together, which the sequencer would have to interrupt. */
const WRIST_OVERFLOW_COST = 3;
/** For each unit of intensity above the phase's mean, at either end of the phase. */
const OFF_CENTER_INTENSITY_COST = 10;
/** For each release at the very start of the phase. */
const EARLY_RELEASE_COST = 2;

interface MeasuredBlock extends Block {
  /** The block's share of the phase's time. */
  share: number;
  meanIntensity: number;
  releaseCount: number;
  wristSec: number;
}

function measureBlocks(blocks: Block[]): MeasuredBlock[] {
  const getBlockSec = (block: Block) => sumBy(block.candidates, ({ costSec }) => costSec);
  const totalSec = sumBy(blocks, getBlockSec);
  return blocks.map((block) => ({
    ...block,
    share: getBlockSec(block) / totalSec,
    meanIntensity:
      sumBy(block.candidates, ({ movement, costSec }) => movement.intensity * costSec) / getBlockSec(block),
    releaseCount: block.candidates.filter(({ movement }) => isRelease(movement)).length,
    wristSec: sumBy(block.candidates, ({ wristSec }) => wristSec),
  }));
}

function calculateAdjacencyCost(blocks: Pick<MeasuredBlock, 'position' | 'wristSec'>[]): number {
  let cost = 0;
  let floorStandingChangeCount = 0;
  for (let index = 1; index < blocks.length; index++) {
    const previousBlock = blocks[index - 1];
    const block = blocks[index];
    if (block.position !== previousBlock.position) cost += POSITION_CHANGE_COST;
    // Side-lying blocks of two phases in a row would turn the user over three times.
    if (block.position === 'side_lying' && previousBlock.position === 'side_lying') cost += RULE_VIOLATION_COST;
    if (previousBlock.wristSec + block.wristSec > MAX_WRIST_RUN_SEC) cost += WRIST_OVERFLOW_COST;
    if (isFloorStandingChange(previousBlock.position, block.position)) floorStandingChangeCount++;
  }
  return cost + (floorStandingChangeCount > MAX_FLOOR_STANDING_CHANGES ? RULE_VIOLATION_COST : 0);
}

/** The cost is lowest when the most intense blocks are in the middle of the phase, and releases are late. */
function calculateIntensityCost(blocks: MeasuredBlock[]): number {
  const meanIntensity = sumBy(blocks, (block) => block.meanIntensity * block.share);
  let cost = 0;
  let startShare = 0;
  for (const block of blocks) {
    const distanceFromCenter = Math.abs(2 * startShare + block.share - 1);
    cost += (block.meanIntensity - meanIntensity) * block.share * distanceFromCenter * OFF_CENTER_INTENSITY_COST;
    startShare += block.share;
    cost += block.releaseCount * (1 - startShare) * EARLY_RELEASE_COST;
  }
  return cost;
}

/** Returns the main blocks in the order that best leads from `warmUp` to `coolDown`, neither of which is empty. */
export function orderMainBlocks(blocks: Block[], warmUp: SequenceEntry[], coolDown: SequenceEntry[]): Block[] {
  const warmUpEnd = { position: warmUp[warmUp.length - 1].movement.position, wristSec: sumTrailingWristSec(warmUp) };
  const coolDownStart = { position: coolDown[0].movement.position, wristSec: sumLeadingWristSec(coolDown) };
  const measuredBlocks = measureBlocks(blocks);
  const bestOrder = findMaxBy(
    MAIN_ORDERS.map((order) => sortBlocks(measuredBlocks, order)),
    (ordered) => -calculateAdjacencyCost([warmUpEnd, ...ordered, coolDownStart]) - calculateIntensityCost(ordered),
  );
  return bestOrder ?? blocks;
}
