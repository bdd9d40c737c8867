import { listLogsFrom } from '@/db/repositories/logRepository';
import { listRunsLoggedFrom } from '@/db/repositories/runRepository';
import type { LocalDate } from '@/types/common';
import type { SessionPlan } from '@/types/plan';
import type { SessionRun } from '@/types/run';

import type { Dependencies } from '../Dependencies';
import { ensureDailyPlans } from '../plans/dailyPlans';

export interface DayDetail {
  completedRuns: SessionRun[];
  /** Null for a past day and for a rest day. */
  plan: SessionPlan | null;
}

/** Returns what was done, or is planned, on one day of the week strip. */
export async function loadDayDetail(dependencies: Dependencies, date: LocalDate): Promise<DayDetail> {
  const plans = await ensureDailyPlans(dependencies, date);
  const completedRuns = await dependencies.databaseQueue.read(async (database) => {
    const logs = (await listLogsFrom(database, date)).filter((log) => log.date === date);
    const runs = await listRunsLoggedFrom(database, date);
    return runs.filter((run) => logs.some((log) => log.runId === run.id));
  });
  return { completedRuns, plan: plans.find((plan) => plan.date === date) ?? null };
}
