import { findMovement } from '@/catalog/movements';
import type { Movement } from '@/types/movement';
import type { Step } from '@/types/plan';

import { createPool } from '../pool';
import type { PlanConstraints } from '../types';
import { createReplacement, type Replacement } from './replacement';
import { scoreSimilarity } from './similarity';
import { listSwapIndexes } from './swapGroup';

const MAX_CANDIDATE_COUNT = 5;
/** For a movement that the session already has. */
const DUPLICATE_PENALTY = 8;

export interface SwapInput {
  steps: readonly Step[];
  stepIndex: number;
  /** The steps before this index are already played, and never change. */
  firstEditableIndex: number;
  constraints: PlanConstraints;
}

function listAllowedAlternatives({ steps, stepIndex, constraints }: SwapInput): Movement[] {
  const { movementId, phase } = steps[stepIndex];
  const originalPhases = findMovement(movementId)?.phases ?? [phase];
  // A routine can hold a movement in a phase that the movement does not serve.
  const poolPhase = originalPhases.includes(phase) ? phase : originalPhases[0];
  return createPool(constraints)[poolPhase].filter((movement) => movement.id !== movementId);
}

/** Returns up to `maxCount` valid replacements for the step and its other side, most similar first. */
export function listReplacements(input: SwapInput, maxCount: number): Replacement[] {
  const { steps, stepIndex, firstEditableIndex } = input;
  const indexes = listSwapIndexes(steps, stepIndex, firstEditableIndex);
  if (indexes.length === 0) return [];

  // A neighbor is the reference for a movement that has left the catalog.
  const [reference] = [stepIndex, stepIndex - 1, stepIndex + 1].flatMap(
    (index) => (steps[index] && findMovement(steps[index].movementId)) ?? [],
  );
  const usedIds = new Set(steps.map((step) => step.movementId));
  const ranking = listAllowedAlternatives(input)
    .map((movement) => ({
      movement,
      score:
        (reference ? scoreSimilarity(reference, movement) : 0) - (usedIds.has(movement.id) ? DUPLICATE_PENALTY : 0),
    }))
    .sort((first, second) => second.score - first.score);

  const replacements: Replacement[] = [];
  for (const { movement } of ranking) {
    const replacement = createReplacement(steps, indexes, movement);
    if (replacement) replacements.push(replacement);
    if (replacements.length === maxCount) break;
  }
  return replacements;
}

/** Returns a few movements that `swapStep` accepts for the step, most similar first. */
export function listSwapCandidates(input: SwapInput): Movement[] {
  return listReplacements(input, MAX_CANDIDATE_COUNT).map(({ movement }) => movement);
}

/**
 * Replaces the step and its other side with `movementId`. The step count changes when only one of the two movements is
 * one-sided. Returns null when the replacement would break a hard constraint, or the step is not editable.
 */
export function swapStep(input: SwapInput & { movementId: string }): Step[] | null {
  const indexes = listSwapIndexes(input.steps, input.stepIndex, input.firstEditableIndex);
  if (indexes.length === 0) return null;
  const movement = listAllowedAlternatives(input).find(({ id }) => id === input.movementId);
  return (movement && createReplacement(input.steps, indexes, movement)?.steps) ?? null;
}
