import type { PlanDraft } from '@/types/plan';

import { composeSession } from './composition';
import { chooseReason } from './reasons';
import { createSessionSpec } from './sessionSpec';
import { listFittingTitles, pickLeastRecentTitle } from './titles';
import type { PlanRequest } from './types';

/** Returns the standard plan for a request, or null when the pool cannot fill the three phases. It is deterministic. */
export function generateSessionPlan(request: PlanRequest): PlanDraft | null {
  const spec = createSessionSpec(request);
  const steps = composeSession(spec);
  if (!steps) return null;
  return {
    steps,
    estMinutes: request.profile.minutesPerDay,
    title: pickLeastRecentTitle(listFittingTitles(steps, request.profile.goals), request, spec.random),
    reason: chooseReason(steps, request, spec.random),
  };
}
