import type { Movement, Position } from '@/types/movement';

import type { Candidate } from './candidates';
import { applyProgressions } from './repertoire';
import { isFloorStandingChange } from './timing';

/** A block with fewer movements is too monotonous to repeat on its own. */
const MIN_ROUND_LENGTH = 3;

/** The selected candidates of one phase that share a body position, each listed once for each use. */
export interface Block {
  position: Position;
  candidates: Candidate[];
}

export function groupByPosition(selection: Candidate[]): Block[] {
  return [...new Set(selection.map(({ movement }) => movement.position))].map((position) => ({
    position,
    candidates: selection.filter(({ movement }) => movement.position === position),
  }));
}

export function sortBlocks<Item extends Block>(blocks: Item[], order: readonly Position[]): Item[] {
  return [...blocks].sort((first, second) => order.indexOf(first.position) - order.indexOf(second.position));
}

/** Sorts a block by ascending rank. Repeated movements open it, so that other movements separate their rounds. */
function splitIntoRounds({ candidates }: Block, getRank: (movement: Movement) => number): Candidate[][] {
  const countUses = (candidate: Candidate) => candidates.filter((other) => other === candidate).length;
  const ranked = [...new Set(candidates)].sort((first, second) => getRank(first.movement) - getRank(second.movement));
  const firstRound = applyProgressions(ranked).sort((first, second) => countUses(second) - countUses(first));
  return Array.from({ length: countUses(firstRound[0]) }, (_, roundIndex) =>
    firstRound.filter((candidate) => countUses(candidate) > roundIndex),
  );
}

/** Each block repeats on its own. Where one is too short for that, all of them repeat together as a circuit. */
function joinRounds(roundsByBlock: Candidate[][][]): Candidate[] {
  const needsCircuit = roundsByBlock.some((rounds) => rounds.length > 1 && rounds[0].length < MIN_ROUND_LENGTH);
  if (!needsCircuit) return roundsByBlock.flat(2);
  const roundCount = Math.max(...roundsByBlock.map((rounds) => rounds.length));
  return Array.from({ length: roundCount }, (_, roundIndex) =>
    roundsByBlock.flatMap((rounds) => rounds[roundIndex] ?? []),
  ).flat();
}

/** Returns the candidates of ordered blocks in playing order. No round crosses between the floor and standing. */
export function flattenBlocks(blocks: Block[], getRank: (movement: Movement) => number): Candidate[] {
  const sections: Block[][] = [];
  blocks.forEach((block, index) => {
    if (index === 0 || isFloorStandingChange(blocks[index - 1].position, block.position)) sections.push([]);
    sections[sections.length - 1].push(block);
  });
  return sections.flatMap((section) => joinRounds(section.map((block) => splitIntoRounds(block, getRank))));
}
