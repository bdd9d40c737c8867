import { findMovement } from '@/catalog';
import type { StepChange } from '@/engines/plan';
import { getMovementName } from '@/engines/player';
import { formatNumber } from '@/utils/format';

/** Tells the user what her cautions, her hidden movements or an app update changed in a stored session. */
export function describeStepChanges(changes: StepChange[]): string {
  if (changes.length > 1) {
    const outcomes = new Set(changes.map(({ replacementId }) => (replacementId === null ? 'left out' : 'swapped')));
    return `${formatNumber(changes.length)} movements were ${[...outcomes].join(' or ')} to suit you.`;
  }

  const [{ movementId, replacementId }] = changes;
  const outcome = replacementId === null ? 'left out' : `swapped for ${getMovementName(replacementId)}`;
  const movement = findMovement(movementId);
  return movement
    ? `${movement.name} was ${outcome} to suit your preferences.`
    : `A movement that is no longer in the library was ${outcome}.`;
}
