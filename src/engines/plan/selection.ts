import type { SequenceEntry } from '@/catalog/sequenceEntries';
import { type Movement, type Position, POSITIONS } from '@/types/movement';
import { findMaxBy } from '@/utils/findMaxBy';
import { SEC_PER_MINUTE } from '@/utils/timeUnits';

import type { Candidate } from './candidates';
import { MAX_WRIST_RUN_SEC, STRENUOUS_INTENSITY, sumTrailingWristSec } from './stepRules';
import { isFloorStandingChange } from './timing';

/** A phase gets one body position for each interval of this length. */
const SEC_PER_POSITION = 200;
const NEW_POSITION_PENALTY = 1.5;
const EXCESS_POSITION_PENALTY = 6;
/** For getting up or down within a warm-up or a cool-down. */
const FLOOR_STANDING_PENALTY = 14;
/** For joining a block of one step, because a change of position should be worth more than one step. */
const SHORT_BLOCK_SCORE = 2;
const SHORT_BLOCK_SEC = 70;
/** For each minute that a block already lasts. */
const BLOCK_LENGTH_PENALTY = 0.3;

/** Above the teaching rule's half, because durations are adjusted after the selection. */
const PRIORITY_SHARE = 0.56;
/** Between one and two `REPEAT_PENALTY`, so the priority share justifies a second round and not a third. */
const PRIORITY_DEFICIT_PENALTY = 26;
const REPEAT_PENALTY = 16;
/** Added when nothing in the movement's block can separate it from its repeat. */
const ISOLATED_REPEAT_PENALTY = 6;
const WRIST_LIMIT_PENALTY = 40;
/** For each selected movement with the same position and primary focus, so that no muscle group is exhausted. */
const SIMILARITY_PENALTY = 0.5;
/** For each selected movement of the same block that is strenuous too, or that also loads the lower back. */
const STRAIN_PENALTY = 0.8;
/** For an overrun as long as the phase's budget. */
const OVERRUN_PENALTY = 40;
/** A smaller remainder goes to longer steps. */
const MIN_REMAINING_SEC = 30;

interface BlockState {
  position: Position;
  sec: number;
  wristSec: number;
  movementCount: number;
  score: number;
}

interface CandidateState {
  candidate: Candidate;
  block: BlockState;
  score: number;
  isSelected: boolean;
}

interface SelectionInput {
  candidates: Candidate[];
  /** The length of the phase, with transitions. */
  budgetSec: number;
  warmUp?: readonly SequenceEntry[];
  coolDown?: readonly SequenceEntry[];
}

function scoreBlock(block: BlockState, openBlocks: BlockState[], input: SelectionInput): number {
  if (block.sec > 0) {
    return (block.sec < SHORT_BLOCK_SEC ? SHORT_BLOCK_SCORE : 0) - (block.sec / SEC_PER_MINUTE) * BLOCK_LENGTH_PENALTY;
  }
  const isMain = input.candidates[0].phase === 'main';
  if (!isMain && openBlocks.some(({ position }) => isFloorStandingChange(position, block.position))) {
    return -FLOOR_STANDING_PENALTY;
  }
  if (openBlocks.length >= Math.round(input.budgetSec / SEC_PER_POSITION)) return -EXCESS_POSITION_PENALTY;
  const continuesWarmUp = isMain && input.warmUp?.at(-1)?.movement.position === block.position;
  return continuesWarmUp ? 0 : -NEW_POSITION_PENALTY;
}

function scoreCandidate(
  state: CandidateState,
  budgetSec: number,
  remainingSec: number,
  prioritySurplusSec: number,
): number {
  const { candidate, block } = state;
  let score = state.score + block.score;
  if (!candidate.isPriority && prioritySurplusSec < candidate.costSec * PRIORITY_SHARE)
    score -= PRIORITY_DEFICIT_PENALTY;
  if (state.isSelected && block.movementCount < 2) score -= ISOLATED_REPEAT_PENALTY;
  if (candidate.wristSec > 0 && block.wristSec + candidate.wristSec > MAX_WRIST_RUN_SEC) score -= WRIST_LIMIT_PENALTY;
  if (candidate.costSec > remainingSec) score -= ((candidate.costSec - remainingSec) / budgetSec) * OVERRUN_PENALTY;
  return score;
}

function haveSharedStrain(first: Movement, second: Movement): boolean {
  if (Math.min(first.intensity, second.intensity) >= STRENUOUS_INTENSITY) return true;
  return first.loadedAreas.includes('lower_back') && second.loadedAreas.includes('lower_back');
}

function recordSelection(selectedState: CandidateState, states: CandidateState[]): void {
  const { candidate, block } = selectedState;
  block.sec += candidate.costSec;
  block.wristSec += candidate.wristSec;
  if (!selectedState.isSelected) block.movementCount++;
  selectedState.isSelected = true;
  selectedState.score -= REPEAT_PENALTY;
  for (const state of states) {
    if (state.block !== block) continue;
    if (state.candidate.movement.focus[0] === candidate.movement.focus[0]) state.score -= SIMILARITY_PENALTY;
    if (haveSharedStrain(state.candidate.movement, candidate.movement)) state.score -= STRAIN_PENALTY;
  }
}

/** Greedily fills `budgetSec` from one phase's candidates. The result is unordered, and has repeats in a small pool. */
export function selectCandidates(input: SelectionInput): Candidate[] {
  const { candidates, budgetSec, warmUp = [], coolDown = [] } = input;
  const usedMovements = new Set([...warmUp, ...coolDown].map((entry) => entry.movement));
  const blocks = POSITIONS.map((position) => {
    const wristSec = warmUp.at(-1)?.movement.position === position ? sumTrailingWristSec(warmUp) : 0;
    return { position, sec: 0, wristSec, movementCount: 0, score: 0 };
  });
  const states = candidates.map((candidate) => ({
    candidate,
    block: blocks[POSITIONS.indexOf(candidate.movement.position)],
    score: candidate.score - (usedMovements.has(candidate.movement) ? REPEAT_PENALTY : 0),
    isSelected: false,
  }));

  const selection: Candidate[] = [];
  let remainingSec = budgetSec;
  let prioritySurplusSec = 0;
  while (selection.length === 0 || remainingSec >= MIN_REMAINING_SEC) {
    const openBlocks = blocks.filter((block) => block.sec > 0);
    for (const block of blocks) block.score = scoreBlock(block, openBlocks, input);
    const bestState = findMaxBy(states, (state) => scoreCandidate(state, budgetSec, remainingSec, prioritySurplusSec));
    if (!bestState) break;

    const { candidate } = bestState;
    recordSelection(bestState, states);
    selection.push(candidate);
    remainingSec -= candidate.costSec;
    prioritySurplusSec += candidate.costSec * (Number(candidate.isPriority) - PRIORITY_SHARE);
  }
  return selection;
}
