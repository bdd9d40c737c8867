import { findMovement } from '@/catalog/movements';
import type { Movement } from '@/types/movement';
import type { Step } from '@/types/plan';
import { findMaxBy } from '@/utils/findMaxBy';

import { getLeadingFocus, listMainSteps, listSessionStyles } from './sessionSummary';

/** In units of movement intensity. */
const COVER_STYLE_SCORE = 1.5;
const COVER_FOCUS_SCORE = 0.75;
const OVERHEAD_STILL_SCORE = -4;
/** These stills look down on the mat, which teaches well but makes a poor cover. */
const OVERHEAD_STILL_IDS = [
  'figure-four-stretch',
  'floor-angels',
  'frog-press',
  'frog-stretch',
  'knee-fallouts',
  'knee-sways',
  'open-book',
  'quad-stretch',
  'savasana',
  'side-kick',
  'supine-twist',
];
const FALLBACK_COVER_MOVEMENT_ID = 'glute-bridge';

/** Returns the most intense main movement, preferring the session's leading style and focus. It is in the catalog. */
export function getCoverMovementId(steps: readonly Step[]): string {
  const mainSteps = listMainSteps(steps);
  const [leadingStyle] = listSessionStyles(mainSteps);
  const leadingFocus = getLeadingFocus(steps);
  const scoreCover = (movement: Movement) =>
    movement.intensity +
    (movement.style === leadingStyle ? COVER_STYLE_SCORE : 0) +
    (movement.focus[0] === leadingFocus ? COVER_FOCUS_SCORE : 0) +
    (OVERHEAD_STILL_IDS.includes(movement.id) ? OVERHEAD_STILL_SCORE : 0);
  const mainMovements = mainSteps.flatMap((step) => findMovement(step.movementId) ?? []);
  return findMaxBy(mainMovements, scoreCover)?.id ?? FALLBACK_COVER_MOVEMENT_ID;
}

/** Returns `count` characteristic movements in playing order. They differ as far as the session allows. */
export function listHighlightMovementIds(steps: readonly Step[], count: number): string[] {
  const movementIds: string[] = [];
  while (movementIds.length < count) {
    const otherSteps = steps.filter((step) => !movementIds.includes(step.movementId));
    // Two stills of one position look alike at a small size.
    const shownPositions = movementIds.map((movementId) => findMovement(movementId)?.position);
    const distinctSteps = otherSteps.filter(
      (step) => !shownPositions.includes(findMovement(step.movementId)?.position),
    );
    movementIds.push(getCoverMovementId([distinctSteps, otherSteps].find(({ length }) => length > 0) ?? steps));
  }
  const findStepIndex = (movementId: string) => steps.findIndex((step) => step.movementId === movementId);
  return movementIds.sort((first, second) => findStepIndex(first) - findStepIndex(second));
}
