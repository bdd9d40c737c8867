import type { SequenceEntry } from '@/catalog/sequenceEntries';
import type { Movement, Phase } from '@/types/movement';
import { findMaxBy } from '@/utils/findMaxBy';

import {
  countSides,
  getMaxStepSec,
  LENGTH_TOLERANCE_SEC,
  loadsWrists,
  MAX_WRIST_RUN_SEC,
  MIN_PLANNED_STEP_SEC,
  sumLeadingWristSec,
  sumTrailingWristSec,
} from './stepRules';

/** The round lengths that a step can have. No gap exceeds `ADJUSTMENT_PRECISION_SEC`, so an adjustment converges. */
const STEP_LENGTHS_SEC = [MIN_PLANNED_STEP_SEC, 30, 40, 45, 50, 60, 75, 90, 105, 120];

export const ADJUSTMENT_PRECISION_SEC = LENGTH_TOLERANCE_SEC / 2;

/** For each unit of intensity, so that extra time goes to gentle movements first. */
const GROWTH_COST_PER_INTENSITY = 0.15;

/** Returns the step length nearest to `sec` that `movement` allows, and the shorter one of two equally near. */
export function roundStepSec(sec: number, movement: Movement): number {
  const maxSec = getMaxStepSec(movement);
  let nearestSec = MIN_PLANNED_STEP_SEC;
  for (const lengthSec of STEP_LENGTHS_SEC) {
    const midpointSec = (nearestSec + lengthSec) / 2;
    if (lengthSec > maxSec || sec <= midpointSec) break;
    nearestSec = lengthSec;
  }
  return nearestSec;
}

interface Adjustment {
  index: number;
  sec: number;
  cost: number;
}

function findExtension(entries: SequenceEntry[], index: number): Adjustment | null {
  const { movement, sec: currentSec } = entries[index];
  const sec = STEP_LENGTHS_SEC.find((lengthSec) => lengthSec > currentSec);
  if (!sec || sec > getMaxStepSec(movement)) return null;
  if (loadsWrists(movement)) {
    const adjacentSec = sumTrailingWristSec(entries.slice(0, index)) + sumLeadingWristSec(entries.slice(index + 1));
    if (adjacentSec + sec * countSides(movement) > MAX_WRIST_RUN_SEC) return null;
  }
  return { index, sec, cost: sec / movement.defaultSec + movement.intensity * GROWTH_COST_PER_INTENSITY };
}

function findReduction(entries: SequenceEntry[], index: number): Adjustment | null {
  const { movement, sec: currentSec } = entries[index];
  const sec = STEP_LENGTHS_SEC.findLast((lengthSec) => lengthSec < currentSec);
  return sec ? { index, sec, cost: movement.defaultSec / sec } : null;
}

/**
 * Changes the step time of `phase` by `deltaSec`, to within `ADJUSTMENT_PRECISION_SEC`, or as far as the step and
 * wrist limits allow. Each change goes to the entry that it moves least from its usual length.
 */
export function adjustDurations(entries: readonly SequenceEntry[], phase: Phase, deltaSec: number): SequenceEntry[] {
  const adjustedEntries = [...entries];
  const findAdjustment = deltaSec > 0 ? findExtension : findReduction;
  let remainingSec = Math.abs(deltaSec);

  while (remainingSec >= ADJUSTMENT_PRECISION_SEC) {
    const adjustments = adjustedEntries
      .map((entry, index) => (entry.phase === phase ? findAdjustment(adjustedEntries, index) : null))
      .filter((adjustment) => adjustment !== null);
    const cheapest = findMaxBy(adjustments, ({ cost }) => -cost);
    if (!cheapest) break;
    const { movement, sec } = adjustedEntries[cheapest.index];
    remainingSec -= Math.abs(cheapest.sec - sec) * countSides(movement);
    adjustedEntries[cheapest.index] = { movement, phase, sec: cheapest.sec };
  }
  return adjustedEntries;
}
