import { findPlan } from '@/db/repositories/planRepository';
import type { SessionPlan } from '@/types/plan';

import { createRequestContext, type Dependencies } from '../Dependencies';
import { ensureDailyPlan, getDailyPlanId } from './dailyPlans';
import { listResumableRuns } from '../runs/runExpiry';

export interface PlanPreview {
  /** Holds the steps of the unfinished run when `isStarted`, because Start resumes that run. */
  plan: SessionPlan;
  isStarted: boolean;
}

/** Returns null unless `planId` names today's plan or a coach plan. */
export function loadPlanPreview(dependencies: Dependencies, planId: string): Promise<PlanPreview | null> {
  const context = createRequestContext(dependencies);
  const isTodaysPlan = planId === getDailyPlanId(context.today);

  return dependencies.databaseQueue.write(async (database) => {
    const plan = await (isTodaysPlan ? ensureDailyPlan(database, context, context.today) : findPlan(database, planId));
    if (!plan || (plan.source === 'daily' && !isTodaysPlan)) return null;

    const runs = await listResumableRuns(database, context.now);
    const run = runs.find((candidate) => candidate.planId === planId && candidate.variant === plan.variant);
    return run ? { plan: { ...plan, steps: run.steps }, isStarted: true } : { plan, isStarted: false };
  });
}
