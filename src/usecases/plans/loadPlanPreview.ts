import { findPlan } from '@/db/repositories/planRepository';
import type { SessionPlan } from '@/types/plan';
import { applyExclusions, applyPlanExclusions } from '@/usecases/runs/applyExclusions';
import { listResumableRuns } from '@/usecases/runs/runExpiry';

import { createRequestContext, type Dependencies } from '../Dependencies';
import { ensureDailyPlan, getDailyPlanId } from './dailyPlans';

export interface PlanPreview {
  /** Holds the steps that Start plays: those of the unfinished run when `isStarted`, and none that is excluded. */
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
    if (!run) return { plan: await applyPlanExclusions(database, context, plan), isStarted: false };
    const { steps } = (await applyExclusions(database, context, run)).run;
    return { plan: { ...plan, steps }, isStarted: true };
  });
}
