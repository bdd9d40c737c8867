import type { SequenceEntry } from '@/catalog/sequenceEntries';
import type { Movement } from '@/types/movement';

export const MIN_PLANNED_STEP_SEC = 20;
export const MAX_WRIST_RUN_SEC = 120;
/** A session may be this much shorter than its target, and never longer. */
export const LENGTH_TOLERANCE_SEC = 30;
export const STRENUOUS_INTENSITY = 4;

export function getMaxStepSec(movement: Movement): number {
  return movement.defaultSec * 2;
}

export function countSides(movement: Movement): number {
  return movement.unilateral ? 2 : 1;
}

export function loadsWrists(movement: Movement): boolean {
  return movement.loadedAreas.includes('wrists');
}

/** Returns the step time of the consecutive wrist-loading entries with which `entries` start. */
export function sumLeadingWristSec(entries: readonly SequenceEntry[]): number {
  return sumWristRunSec(entries, 0, 1);
}

/** Returns the step time of the consecutive wrist-loading entries with which `entries` end. */
export function sumTrailingWristSec(entries: readonly SequenceEntry[]): number {
  return sumWristRunSec(entries, entries.length - 1, -1);
}

function sumWristRunSec(entries: readonly SequenceEntry[], startIndex: number, direction: 1 | -1): number {
  let totalSec = 0;
  for (let index = startIndex; entries[index] && loadsWrists(entries[index].movement); index += direction) {
    totalSec += entries[index].sec * countSides(entries[index].movement);
  }
  return totalSec;
}
