import { findMovement } from '@/catalog/movements';

const DEFAULT_WEIGHT_KG = 65;
/** 1 MET is 3.5 ml of oxygen for each kg and minute, and 200 ml of oxygen yield about 1 kcal. */
const OXYGEN_ML_PER_MET = 3.5;
const OXYGEN_ML_PER_KCAL = 200;

/** `weightKg` is null when no weight is logged. A step whose movement is not in the catalog adds nothing. */
export function calculateKcal(
  playedSteps: readonly { movementId: string; playedSec: number }[],
  weightKg: number | null,
): number {
  const metSeconds = playedSteps.reduce(
    (sum, { movementId, playedSec }) => sum + (findMovement(movementId)?.metPerMin ?? 0) * playedSec,
    0,
  );
  return Math.round(((metSeconds / 60) * OXYGEN_ML_PER_MET * (weightKg ?? DEFAULT_WEIGHT_KG)) / OXYGEN_ML_PER_KCAL);
}
