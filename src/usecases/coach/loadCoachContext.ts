import type { Database } from '@/db/Database';
import { findLogDateRange } from '@/db/repositories/historyRepository';
import { findPlan } from '@/db/repositories/planRepository';
import type { CoachContext } from '@/engines/coach';
import { getDailyPlanId, toPlannedSession } from '@/usecases/plans/dailyPlans';
import { loadPlanRequest } from '@/usecases/plans/loadPlanRequest';

import type { RequestContext } from '../Dependencies';
import { readTotalsAndMilestones } from '../progress/readTotalsAndMilestones';

export async function loadCoachContext(database: Database, context: RequestContext): Promise<CoachContext> {
  const planRequest = await loadPlanRequest(database, context, context.today);
  const dailyPlan = await findPlan(database, getDailyPlanId(context.today));
  return {
    // A suggestion is an alternative to today's plan, so it avoids that plan's movements.
    planRequest: { ...planRequest, plannedSessions: dailyPlan ? [toPlannedSession(dailyPlan)] : [] },
    hour: new Date(context.now).getHours(),
    weekSessions: planRequest.recentSessions.filter(({ date }) => date <= context.today),
    lastSessionDate: (await findLogDateRange(database))?.lastDate ?? null,
    milestones: (await readTotalsAndMilestones(database, context.today)).milestones,
  };
}
