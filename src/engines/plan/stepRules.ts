import type { SequenceEntry } from '@/catalog/sequenceEntries';
import type { Movement } from '@/types/movement';

export const MIN_PLANNED_STEP_SEC = 20;
export const MAX_WRIST_RUN_SEC = 120;
/** A session may be this much shorter than its target, and never longer. */
export const LENGTH_TOLERANCE_SEC = 30;
export const STRENUOUS_INTENSITY = 4;

const FINAL_RELAXATION_ID = 'savasana';

export function getMaxStepSec(movement: Movement): number {
  return movement.defaultSec * 2;
}

export function countSides(movement: Movement): number {
  return movement.unilateral ? 2 : 1;
}

export function loadsWrists(movement: Movement): boolean {
  return movement.loadedAreas.includes('wrists');
}

/** The final relaxation is only ever the last step of a session. */
export function isFinalRelaxation(movement: Movement): boolean {
  return movement.id === FINAL_RELAXATION_ID;
}

/** Returns the step time of the consecutive wrist-loading entries from `startIndex` on, in `direction`. */
export function sumWristRunSec(entries: readonly SequenceEntry[], startIndex: number, direction: 1 | -1): number {
  let totalSec = 0;
  for (let index = startIndex; entries[index] && loadsWrists(entries[index].movement); index += direction) {
    totalSec += getEntrySec(entries[index]);
  }
  return totalSec;
}

/** Returns the step time of `entry` over all of its sides. */
export function getEntrySec({ movement, sec }: SequenceEntry): number {
  return sec * countSides(movement);
}
