import { findMovement } from '@/catalog/movements';
import { expandEntries } from '@/catalog/sequenceEntries';
import type { Movement } from '@/types/movement';
import type { Step } from '@/types/plan';
import { clamp } from '@/utils/clamp';

import {
  countSides,
  getMaxStepSec,
  LENGTH_TOLERANCE_SEC,
  MIN_PLANNED_STEP_SEC,
  STRENUOUS_INTENSITY,
} from '../stepRules';
import { calculateTotalSec } from '../timing';
import { listViolatingSteps } from './sequenceViolations';

const SEC_INCREMENT = 5;
/** A strenuous replacement lasts at most this multiple of its `defaultSec`. */
const MAX_STRENUOUS_LENGTH_RATIO = 1.5;

export interface Replacement {
  movement: Movement;

  /** The whole session. Steps that did not change keep their identity. */
  steps: Step[];
}

function substituteSteps(steps: readonly Step[], indexes: number[], movement: Movement, sec: number): Step[] {
  const firstStep = steps[indexes[0]];
  const newSteps = expandEntries([{ movement, sec, phase: firstStep.phase }]);
  // Sides that are apart, as in a side-lying block, keep their indexes as long as the position stays the same.
  const keepsIndexes =
    newSteps.length === indexes.length && findMovement(firstStep.movementId)?.position === movement.position;
  if (keepsIndexes) return steps.map((step, index) => newSteps[indexes.indexOf(index)] ?? step);

  const result = steps.filter((_, index) => !indexes.includes(index));
  result.splice(indexes[0], 0, ...newSteps);
  return result;
}

/** A step that the user set outside the generator's limits passes its length on to the replacement. */
function getSecRange(replacedSteps: Step[], movement: Movement): { minSec: number; maxSec: number } {
  const lengths = replacedSteps.map((step) => step.sec);
  const longestSec = Math.max(...lengths);
  const original = findMovement(replacedSteps[0].movementId);
  const minSec = Math.min(MIN_PLANNED_STEP_SEC, ...lengths);
  if (movement.intensity >= STRENUOUS_INTENSITY)
    return { minSec, maxSec: movement.defaultSec * MAX_STRENUOUS_LENGTH_RATIO };
  const isUserExtended = original !== undefined && longestSec > getMaxStepSec(original);
  return { minSec, maxSec: Math.max(getMaxStepSec(movement), isUserExtended ? longestSec : 0) };
}

/**
 * Replaces the steps at `indexes` with `movement`, or returns null when that would break a hard constraint. Every
 * target length is a multiple of `LENGTH_TOLERANCE_SEC`, so a total that stays between the same two multiples stays
 * within the tolerance of its target.
 */
export function createReplacement(steps: readonly Step[], indexes: number[], movement: Movement): Replacement | null {
  const totalSec = calculateTotalSec(steps);
  const minTotalSec = Math.floor(totalSec / LENGTH_TOLERANCE_SEC) * LENGTH_TOLERANCE_SEC;
  const maxTotalSec = Math.ceil(totalSec / LENGTH_TOLERANCE_SEC) * LENGTH_TOLERANCE_SEC;
  const otherSec = calculateTotalSec(substituteSteps(steps, indexes, movement, 0));
  const range = getSecRange(
    indexes.map((index) => steps[index]),
    movement,
  );

  const minSec = Math.max(range.minSec, (minTotalSec - otherSec) / countSides(movement));
  const maxSec = Math.min(range.maxSec, (maxTotalSec - otherSec) / countSides(movement));
  const lowestSec = Math.ceil(minSec / SEC_INCREMENT) * SEC_INCREMENT;
  const highestSec = Math.floor(maxSec / SEC_INCREMENT) * SEC_INCREMENT;
  if (lowestSec > highestSec) return null;

  const preferredSec = countSides(movement) === indexes.length ? steps[indexes[0]].sec : movement.defaultSec;
  const sec = clamp(preferredSec, lowestSec, highestSec);
  const newSteps = substituteSteps(steps, indexes, movement, sec);
  // A violation that the user made with a repeat, a reorder or a routine does not block a swap elsewhere.
  const addsViolation = listViolatingSteps(newSteps).some((step) => !listViolatingSteps(steps).includes(step));
  return addsViolation ? null : { movement, steps: newSteps };
}
