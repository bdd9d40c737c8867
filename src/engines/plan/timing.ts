import { findMovement } from '@/catalog/movements';
import type { Position } from '@/types/movement';
import type { Step } from '@/types/plan';
import { sumBy } from '@/utils/sumBy';
import { SEC_PER_MINUTE } from '@/utils/timeUnits';

export const SAME_POSITION_TRANSITION_SEC = 5;
const POSITION_CHANGE_TRANSITION_SEC = 10;
const FLOOR_STANDING_TRANSITION_SEC = 15;

export function isFloorStandingChange(previousPosition: Position, position: Position): boolean {
  return (previousPosition === 'standing') !== (position === 'standing');
}

/** Returns the get-ready interval before `step`. A movement that is not in the catalog counts as another position. */
export function getTransitionSec(previousStep: Step | undefined, step: Step): number {
  const previousPosition = previousStep && findMovement(previousStep.movementId)?.position;
  const position = findMovement(step.movementId)?.position;
  if (!previousPosition || !position) return POSITION_CHANGE_TRANSITION_SEC;
  if (isFloorStandingChange(previousPosition, position)) return FLOOR_STANDING_TRANSITION_SEC;
  const turnsOver = position === 'side_lying' && previousStep.side !== step.side;
  return previousPosition !== position || turnsOver ? POSITION_CHANGE_TRANSITION_SEC : SAME_POSITION_TRANSITION_SEC;
}

/** Returns the step time, without transitions. */
export function sumStepSec(steps: readonly Step[]): number {
  return sumBy(steps, (step) => step.sec);
}

/** Returns the length of a session, with transitions. */
export function calculateTotalSec(steps: readonly Step[]): number {
  return steps.reduce((totalSec, step, index) => totalSec + getTransitionSec(steps[index - 1], step) + step.sec, 0);
}

export function estimateMinutes(steps: readonly Step[]): number {
  return Math.max(1, Math.round(calculateTotalSec(steps) / SEC_PER_MINUTE));
}
