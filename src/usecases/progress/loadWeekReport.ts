import {
  findLogDateRange,
  listHistoryEntriesInRange,
  listRunsLoggedInRange,
} from '@/db/repositories/historyRepository';
import { listSchedules } from '@/db/repositories/scheduleRepository';
import { type Insight, listInsights, summarizeWeek, type WeekSummary } from '@/engines/progress';
import type { LocalDate } from '@/types/common';
import { addDaysToDate, DAYS_PER_WEEK } from '@/utils/localDate';

import { createRequestContext, type Dependencies } from '../Dependencies';

export type WeekReport =
  { status: 'ready'; summary: WeekSummary; insights: Insight[] } | { status: 'premium_required' };

/** `weekStart` is a Monday. */
export async function loadWeekReport(dependencies: Dependencies, weekStart: LocalDate): Promise<WeekReport> {
  const { today, entitlement } = createRequestContext(dependencies);
  if (!entitlement.premiumActive) return { status: 'premium_required' };

  const previousWeekStart = addDaysToDate(weekStart, -DAYS_PER_WEEK);
  const nextWeekStart = addDaysToDate(weekStart, DAYS_PER_WEEK);

  return dependencies.databaseQueue.read(async (database) => {
    const entries = await listHistoryEntriesInRange(database, previousWeekStart, nextWeekStart);
    const runs = await listRunsLoggedInRange(database, previousWeekStart, nextWeekStart);
    const stepsByRunId = new Map(runs.map(({ id, steps }) => [id, steps]));
    const sessions = entries.map(({ date, activeMinutes, runId }) => ({
      date,
      activeMinutes,
      steps: stepsByRunId.get(runId) ?? [],
    }));

    const summary = summarizeWeek(sessions, weekStart);
    const insights = listInsights({
      week: summary,
      previousWeek: summarizeWeek(sessions, previousWeekStart),
      firstLogDate: (await findLogDateRange(database))?.firstDate ?? null,
      schedules: await listSchedules(database),
      today,
    });
    return { status: 'ready', summary, insights };
  });
}
