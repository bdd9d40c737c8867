export { getCoverMovementId, getSessionIntensity, listSessionStyles } from './sessionSummary';
export { calculateTotalSec, estimateMinutes, getTransitionSec, sumStepSec } from './timing';
export type { PlanConstraints, PlanProfile, PlanRequest, RecentSession } from './types';
