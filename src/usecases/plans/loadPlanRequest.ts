import type { Database } from '@/db/Database';
import { listLogsFrom, listNewestFeedback } from '@/db/repositories/logRepository';
import { getStoredProfile } from '@/db/repositories/profileRepository';
import { listRunsLoggedFrom } from '@/db/repositories/runRepository';
import type { CoachSession } from '@/engines/coach';
import type { PlanRequest, RecentSession } from '@/engines/plan';
import { listStepsAsPlayed } from '@/engines/player';
import type { LocalDate } from '@/types/common';
import { addDaysToDate } from '@/utils/localDate';

import type { RequestContext } from '../Dependencies';

const RECENT_DAY_COUNT = 7;
const RECENT_FEEDBACK_COUNT = 10;

type LoggedSession = RecentSession & CoachSession;

interface PlanRequestWithHistory extends PlanRequest {
  recentSessions: LoggedSession[];
}

export async function loadPlanRequest(
  database: Database,
  context: RequestContext,
  date: LocalDate,
): Promise<PlanRequestWithHistory> {
  const profile = await getStoredProfile(database);
  return {
    profile,
    date,
    seed: profile.seed,
    premiumActive: context.entitlement.premiumActive,
    recentSessions: await listSessionsFrom(database, addDaysToDate(date, -RECENT_DAY_COUNT)),
    recentFeedback: await listNewestFeedback(database, RECENT_FEEDBACK_COUNT, profile.levelChangedAt),
  };
}

/** Returns the logged sessions, oldest first. */
async function listSessionsFrom(database: Database, startDate: LocalDate): Promise<LoggedSession[]> {
  const logs = await listLogsFrom(database, startDate);
  const runs = await listRunsLoggedFrom(database, startDate);
  return logs.reverse().map(({ date, styles, feedback, runId }) => {
    const run = runs.find(({ id }) => id === runId);
    const steps = listStepsAsPlayed(run?.steps ?? []);
    return { date, styles, feedback, steps, title: run?.title, movementIds: steps.map((step) => step.movementId) };
  });
}
