import { listSavedPlans } from '@/db/repositories/planRepository';
import { hasLockedStep } from '@/engines/access';
import type { SessionPlan } from '@/types/plan';
import { listResumableRuns } from '@/usecases/runs/runExpiry';

import { createRequestContext, type Dependencies } from '../Dependencies';

export interface SavedSession {
  plan: SessionPlan;
  /** `locked` needs Premium to start. A started session can always be resumed. */
  status: 'ready' | 'started' | 'locked';
}

/** Returns the saved suggestions, newest first. */
export function loadSavedSessions(dependencies: Dependencies): Promise<SavedSession[]> {
  const { now, entitlement } = createRequestContext(dependencies);
  return dependencies.databaseQueue.read(async (database) => {
    const runs = await listResumableRuns(database, now);
    return (await listSavedPlans(database)).map((plan): SavedSession => {
      if (runs.some((run) => run.planId === plan.id)) return { plan, status: 'started' };
      return { plan, status: hasLockedStep(plan.steps, entitlement.premiumActive) ? 'locked' : 'ready' };
    });
  });
}

export async function loadSavedSessionCount(dependencies: Dependencies): Promise<number> {
  return (await dependencies.databaseQueue.read(listSavedPlans)).length;
}
