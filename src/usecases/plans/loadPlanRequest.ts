import type { Database } from '@/db/Database';
import { listLogsFrom, listNewestFeedback } from '@/db/repositories/logRepository';
import { getProfile } from '@/db/repositories/profileRepository';
import { listRunsLoggedFrom } from '@/db/repositories/runRepository';
import type { PlanRequest, RecentSession } from '@/engines/plan';
import { listPlayedSteps } from '@/engines/player';
import type { LocalDate } from '@/types/common';
import { addDaysToDate } from '@/utils/localDate';

import type { RequestContext } from '../Dependencies';

const RECENT_DAY_COUNT = 7;
const RECENT_FEEDBACK_COUNT = 10;

export async function loadPlanRequest(
  database: Database,
  context: RequestContext,
  date: LocalDate,
): Promise<PlanRequest> {
  const profile = await getProfile(database);
  return {
    profile,
    date,
    seed: profile.seed,
    premiumActive: context.entitlement.premiumActive,
    recentSessions: await listSessionsFrom(database, addDaysToDate(date, -RECENT_DAY_COUNT)),
    recentFeedback: await listNewestFeedback(database, RECENT_FEEDBACK_COUNT),
  };
}

/** Returns the logged sessions, oldest first. */
async function listSessionsFrom(database: Database, startDate: LocalDate): Promise<RecentSession[]> {
  const logs = await listLogsFrom(database, startDate);
  const runs = await listRunsLoggedFrom(database, startDate);
  return logs.reverse().map(({ date, styles, runId }) => {
    const steps = runs.find((run) => run.id === runId)?.steps ?? [];
    return { date, styles, movementIds: listPlayedSteps(steps).map((step) => step.movementId) };
  });
}
