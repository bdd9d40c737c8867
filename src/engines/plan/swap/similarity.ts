import type { Movement } from '@/types/movement';

import { isFloorStandingChange } from '../timing';

const SAME_POSITION_SCORE = 4;
const SAME_PRIMARY_FOCUS_SCORE = 2;
const SHARED_FOCUS_SCORE = 1;
const SHARED_GOAL_SCORE = 0.75;
const SAME_SIDE_COUNT_SCORE = 3;
const SAME_STYLE_SCORE = 0.5;
/** For each unit of difference. */
const INTENSITY_PENALTY = 1.5;
const FLOOR_STANDING_PENALTY = 4;

function countShared<Value>(first: readonly Value[], second: readonly Value[]): number {
  return first.filter((value) => second.includes(value)).length;
}

export function scoreSimilarity(original: Movement, candidate: Movement): number {
  return (
    (candidate.position === original.position ? SAME_POSITION_SCORE : 0) +
    (candidate.focus[0] === original.focus[0] ? SAME_PRIMARY_FOCUS_SCORE : 0) +
    countShared(candidate.focus, original.focus) * SHARED_FOCUS_SCORE +
    countShared(candidate.goals, original.goals) * SHARED_GOAL_SCORE +
    (candidate.unilateral === original.unilateral ? SAME_SIDE_COUNT_SCORE : 0) +
    (candidate.style === original.style ? SAME_STYLE_SCORE : 0) -
    Math.abs(candidate.intensity - original.intensity) * INTENSITY_PENALTY -
    (isFloorStandingChange(original.position, candidate.position) ? FLOOR_STANDING_PENALTY : 0)
  );
}
