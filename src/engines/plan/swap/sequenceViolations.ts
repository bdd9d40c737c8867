import { findMovement } from '@/catalog/movements';
import type { Step } from '@/types/plan';

import { isFinalRelaxation } from '../repertoire';
import { loadsWrists, MAX_WRIST_RUN_SEC } from '../stepRules';

/** Returns the steps that repeat their predecessor, exceed the wrist limit, or are an early final relaxation. */
export function listViolatingSteps(steps: readonly Step[]): Step[] {
  let wristRunSec = 0;
  return steps.filter((step, index) => {
    const movement = findMovement(step.movementId);
    wristRunSec = movement && loadsWrists(movement) ? wristRunSec + step.sec : 0;
    const isRepeat =
      index > 0 && steps[index - 1].movementId === step.movementId && steps[index - 1].side === step.side;
    const relaxesEarly = movement !== undefined && isFinalRelaxation(movement) && index < steps.length - 1;
    return isRepeat || relaxesEarly || wristRunSec > MAX_WRIST_RUN_SEC;
  });
}
