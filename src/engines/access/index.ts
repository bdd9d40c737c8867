export { countRemainingFreeRuns, FREE_RUNS_PER_WEEK, listQuotaExhaustedDates } from './quota';
export { resolveEntitlement } from './resolveEntitlement';
export { hasLockedStep, isLocked } from './tier';
