import { findMovement } from '@/catalog/movements';
import type { Step } from '@/types/plan';

import { isCautionedOrHidden } from '../pool';
import { listViolatingSteps } from './sequenceViolations';
import { listSwapIndexes } from './swapGroup';
import { listReplacements, type SwapInput } from './swapStep';

export interface StepChange {
  movementId: string;
  /** Null when the movement was dropped. */
  replacementId: string | null;
}

/**
 * Swaps each editable step that conflicts with the cautions or the hidden movements, or that is not in the catalog, and
 * drops it where nothing fits. The result can have no editable step left. Unchanged steps keep their identity.
 */
export function replaceExcludedSteps(input: Omit<SwapInput, 'stepIndex'>): { steps: Step[]; changes: StepChange[] } {
  const { firstEditableIndex, constraints } = input;
  const initialViolations = listViolatingSteps(input.steps);
  const changes: StepChange[] = [];
  let steps = [...input.steps];

  const findConflictIndex = () => {
    // A drop can join two equal steps or two wrist runs, and then the later step has to go too.
    const newViolations = listViolatingSteps(steps).filter((step) => !initialViolations.includes(step));
    return steps.findIndex((step, index) => {
      if (index < firstEditableIndex) return false;
      const movement = findMovement(step.movementId);
      return !movement || isCautionedOrHidden(movement, constraints.profile) || newViolations.includes(step);
    });
  };

  for (let stepIndex = findConflictIndex(); stepIndex >= 0; stepIndex = findConflictIndex()) {
    const { movementId } = steps[stepIndex];
    const replacement = listReplacements({ steps, stepIndex, firstEditableIndex, constraints }, 1).at(0);
    const replacementId = replacement?.movement.id ?? null;
    const indexes = listSwapIndexes(steps, stepIndex, firstEditableIndex);
    steps = replacement?.steps ?? steps.filter((_, index) => !indexes.includes(index));
    if (!changes.some((change) => change.movementId === movementId && change.replacementId === replacementId)) {
      changes.push({ movementId, replacementId });
    }
  }
  return { steps, changes };
}
