import { findMovement } from '@/catalog/movements';
import { sumBy } from '@/utils/sumBy';
import { SEC_PER_MINUTE } from '@/utils/timeUnits';

const DEFAULT_WEIGHT_KG = 65;
/** 1 MET is 3.5 ml of oxygen for each kg and minute, and 200 ml of oxygen yield about 1 kcal. */
const OXYGEN_ML_PER_MET = 3.5;
const OXYGEN_ML_PER_KCAL = 200;

/** `weightKg` is null when no weight is logged. A step whose movement is not in the catalog adds nothing. */
export function calculateKcal(
  playedSteps: readonly { movementId: string; playedSec: number }[],
  weightKg: number | null,
): number {
  const metSeconds = sumBy(
    playedSteps,
    ({ movementId, playedSec }) => (findMovement(movementId)?.metPerMin ?? 0) * playedSec,
  );
  return Math.round(
    ((metSeconds / SEC_PER_MINUTE) * OXYGEN_ML_PER_MET * (weightKg ?? DEFAULT_WEIGHT_KG)) / OXYGEN_ML_PER_KCAL,
  );
}
