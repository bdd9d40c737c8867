import type { Database } from '@/db/Database';
import { findLogDateRange } from '@/db/repositories/historyRepository';
import { getLogTotals } from '@/db/repositories/logRepository';
import { listMilestones } from '@/db/repositories/milestoneRepository';
import { findPlan } from '@/db/repositories/planRepository';
import type { CoachContext } from '@/engines/coach';
import { listMilestoneProgress } from '@/engines/progress';
import { getDailyPlanId, toPlannedSession } from '@/usecases/plans/dailyPlans';
import { loadPlanRequest } from '@/usecases/plans/loadPlanRequest';
import { loadStreak } from '@/usecases/streak/loadStreak';

import type { RequestContext } from '../Dependencies';

export async function loadCoachContext(database: Database, context: RequestContext): Promise<CoachContext> {
  const planRequest = await loadPlanRequest(database, context, context.today);
  const dailyPlan = await findPlan(database, getDailyPlanId(context.today));
  const totals = { ...(await getLogTotals(database)), streak: await loadStreak(database, context.today) };
  const earnedKinds = (await listMilestones(database)).map(({ kind }) => kind);
  return {
    // A suggestion is an alternative to today's plan, so it avoids that plan's movements.
    planRequest: { ...planRequest, plannedSessions: dailyPlan ? [toPlannedSession(dailyPlan)] : [] },
    hour: new Date(context.now).getHours(),
    weekSessions: planRequest.recentSessions.filter(({ date }) => date <= context.today),
    lastSessionDate: (await findLogDateRange(database))?.lastDate ?? null,
    milestones: listMilestoneProgress(totals, earnedKinds),
  };
}
