import { listLogsFrom } from '@/db/repositories/logRepository';
import { listRunsLoggedFrom } from '@/db/repositories/runRepository';
import type { LocalDate } from '@/types/common';
import type { SessionPlan } from '@/types/plan';
import type { SessionRun } from '@/types/run';
import { ensureDailyPlans } from '@/usecases/plans/dailyPlans';
import { applyPlanExclusions } from '@/usecases/runs/applyExclusions';
import { loadRemainingFreeRuns } from '@/usecases/runs/freeQuota';

import { createRequestContext, type Dependencies } from '../Dependencies';

export interface DayDetail {
  completedRuns: SessionRun[];
  /** Null for a past day and for a rest day. */
  plan: SessionPlan | null;
  /** True when this week's free sessions are used up. */
  isQuotaExhausted: boolean;
}

/** Returns what was done, or is planned, on one day of the week strip. */
export async function loadDayDetail(dependencies: Dependencies, date: LocalDate): Promise<DayDetail> {
  const plans = await ensureDailyPlans(dependencies, date);
  const context = createRequestContext(dependencies);
  return dependencies.databaseQueue.read(async (database) => {
    const logs = (await listLogsFrom(database, date)).filter((log) => log.date === date);
    const runs = await listRunsLoggedFrom(database, date);
    const plan = plans.find((candidate) => candidate.date === date);
    return {
      completedRuns: runs.filter((run) => logs.some((log) => log.runId === run.id)),
      plan: plan ? await applyPlanExclusions(database, context, plan) : null,
      isQuotaExhausted: (await loadRemainingFreeRuns(database, context)) === 0,
    };
  });
}
