export { generateEmphasizedPlan, type PlanEmphasis } from './emphasizedPlan';
export { getOfferedLevel, LEVEL_OFFER_ANSWER_COUNT } from './feedback';
export { generateSessionPlan } from './generateSessionPlan';
export { FOCUS_NOUNS, GOAL_NOUNS, STYLE_NOUNS } from './phrases';
export { areStepsInPool, listNarrowingSettings, type NarrowingSetting } from './pool';
export {
  getCoverMovementId,
  getSessionIntensity,
  listHighlightMovementIds,
  listKeyFocusAreas,
  listSessionStyles,
  rankByStepSec,
} from './sessionSummary';
export { replaceExcludedSteps, type StepChange } from './swap/replaceExcludedSteps';
export { listSwapCandidates, swapStep } from './swap/swapStep';
export { calculateTotalSec, estimateMinutes, getTransitionSec, sumStepSec } from './timing';
export type { PlanProfile, PlanRequest, RecentSession } from './types';
export { createPlanVariant } from './variants';
