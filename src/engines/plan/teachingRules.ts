import { getMovement } from '@/catalog/movements';
import { type Movement, type Phase, PHASES } from '@/types/movement';
import type { Step } from '@/types/plan';

import { isRelease } from './repertoire';
import { calculateMainShare, calculateMeanIntensity, calculateMeanMet, listMainSteps } from './sessionSummary';
import { MIN_PLANNED_STEP_SEC } from './stepRules';
import { isFloorStandingChange, sumStepSec } from './timing';

export const MAX_FLOOR_STANDING_CHANGES = 2;
const MAX_POSITION_CHANGE_SHARE = 0.35;
const MIN_PRIORITY_SHARE = 0.5;
const WARM_UP_SHARE_RANGE = { min: 0.12, max: 0.22 };
const COOL_DOWN_SHARE_RANGE = { min: 0.1, max: 0.2 };
/** Absorbs floating-point error between phases whose movements all have the same MET. */
const MET_EPSILON = 1e-9;

export const TEACHING_RULES = [
  'phase_shares',
  'intensity_curve',
  'position_blocks',
  'floor_standing_changes',
  'side_lying_order',
  'goal_share',
] as const;
export type TeachingRule = (typeof TEACHING_RULES)[number];

function filterByPhase(steps: readonly Step[], phase: Phase): Step[] {
  return steps.filter((step) => step.phase === phase);
}

function hasPhaseShare(steps: readonly Step[], phase: Phase, range: { min: number; max: number }): boolean {
  const share = sumStepSec(filterByPhase(steps, phase)) / sumStepSec(steps);
  return share >= range.min && share <= range.max;
}

/** Returns the sum of intensity times seconds in each third of the step time. */
function sumIntensityByThird(steps: readonly Step[]): number[] {
  const thirdSec = sumStepSec(steps) / 3;
  const sums = [0, 0, 0];
  let startSec = 0;
  for (const step of steps) {
    const { intensity } = getMovement(step.movementId);
    for (let index = 0; index < sums.length; index++) {
      const overlapSec = Math.min(startSec + step.sec, (index + 1) * thirdSec) - Math.max(startSec, index * thirdSec);
      if (overlapSec > 0) sums[index] += overlapSec * intensity;
    }
    startSec += step.sec;
  }
  return sums;
}

/** The middle third of the session is the most intense, and so is the main phase, by rated intensity and by MET. */
function peaksInMiddle(steps: readonly Step[]): boolean {
  const [warmUp, main, coolDown] = PHASES.map((phase) => filterByPhase(steps, phase));
  const [firstThird, middleThird, lastThird] = sumIntensityByThird(steps);
  return (
    middleThird > Math.max(firstThird, lastThird) &&
    calculateMeanIntensity(main) > Math.max(calculateMeanIntensity(warmUp), calculateMeanIntensity(coolDown)) &&
    calculateMeanMet(main) >= Math.max(calculateMeanMet(warmUp), calculateMeanMet(coolDown)) - MET_EPSILON
  );
}

function countChanges(steps: readonly Step[], isChange: (previous: Movement, current: Movement) => boolean): number {
  const movements = steps.map((step) => getMovement(step.movementId));
  return movements.filter((movement, index) => index > 0 && isChange(movements[index - 1], movement)).length;
}

/** Returns the share of step changes that change the body position. */
export function calculatePositionChangeShare(steps: readonly Step[]): number {
  return countChanges(steps, (previous, current) => previous.position !== current.position) / (steps.length - 1);
}

function turnsOverOncePerBlock(steps: readonly Step[]): boolean {
  const isSideLying = (step: Step) => getMovement(step.movementId).position === 'side_lying';
  return !steps.some(
    (step, index) =>
      step.side === 'left' && steps[index - 1]?.side === 'right' && isSideLying(step) && isSideLying(steps[index - 1]),
  );
}

/** Every step must be in the catalog. `servesGoal` selects the movements that must get half of the main time. */
export function listViolatedTeachingRules(
  steps: readonly Step[],
  servesGoal: (movement: Movement) => boolean,
): TeachingRule[] {
  const floorStandingChangeCount = countChanges(steps, (previous, current) =>
    isFloorStandingChange(previous.position, current.position),
  );
  const results: Record<TeachingRule, boolean> = {
    phase_shares:
      hasPhaseShare(steps, 'warm_up', WARM_UP_SHARE_RANGE) && hasPhaseShare(steps, 'cool_down', COOL_DOWN_SHARE_RANGE),
    intensity_curve: peaksInMiddle(steps),
    position_blocks: calculatePositionChangeShare(steps) <= MAX_POSITION_CHANGE_SHARE,
    floor_standing_changes: floorStandingChangeCount <= MAX_FLOOR_STANDING_CHANGES,
    side_lying_order: turnsOverOncePerBlock(steps),
    goal_share: calculateMainShare(steps, servesGoal) >= MIN_PRIORITY_SHARE,
  };
  return TEACHING_RULES.filter((rule) => !results[rule]);
}

/** Counts two flaws that no teaching rule covers: a step of the minimum length, and a release before the work. */
export function countPacingFlaws(steps: readonly Step[]): number {
  const mainSteps = listMainSteps(steps);
  const hasMinLengthStep = steps.some((step) => step.sec === MIN_PLANNED_STEP_SEC);
  const hasEarlyRelease = mainSteps
    .slice(0, mainSteps.length / 2)
    .some((step) => isRelease(getMovement(step.movementId)));
  return Number(hasMinLengthStep) + Number(hasEarlyRelease);
}
