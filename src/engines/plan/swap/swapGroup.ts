import type { Side, Step } from '@/types/plan';

/**
 * Returns the indexes of the editable steps that swap together with `steps[stepIndex]`, in ascending order. The n-th
 * left step of a movement pairs with its n-th right step. Where a repeat has made the counts unequal, all of the
 * movement's steps form one group.
 */
export function listSwapIndexes(steps: readonly Step[], stepIndex: number, firstEditableIndex: number): number[] {
  const step = steps[stepIndex];
  if (!step || stepIndex < firstEditableIndex) return [];
  if (step.side === 'none') return [stepIndex];

  const listIndexes = (side: Side) =>
    steps.flatMap((other, index) => (other.movementId === step.movementId && other.side === side ? [index] : []));
  const sameSideIndexes = listIndexes(step.side);
  const otherSideIndexes = listIndexes(step.side === 'left' ? 'right' : 'left');
  const indexes =
    sameSideIndexes.length === otherSideIndexes.length
      ? [stepIndex, otherSideIndexes[sameSideIndexes.indexOf(stepIndex)]]
      : [...sameSideIndexes, ...otherSideIndexes];
  return indexes.filter((index) => index >= firstEditableIndex).sort((first, second) => first - second);
}
