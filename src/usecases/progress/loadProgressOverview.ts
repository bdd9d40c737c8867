import type { Database } from '@/db/Database';
import { findLogDateRange, type HistoryEntry, listNewestHistoryEntries } from '@/db/repositories/historyRepository';
import { getLogTotals } from '@/db/repositories/logRepository';
import { listMilestones } from '@/db/repositories/milestoneRepository';
import { listMilestoneProgress, type MilestoneProgress, type ProgressTotals } from '@/engines/progress';
import type { LocalDate } from '@/types/common';
import { loadStreak } from '@/usecases/streak/loadStreak';

import { createRequestContext, type Dependencies } from '../Dependencies';

const RECENT_ENTRY_COUNT = 3;

export interface DateRange {
  firstDate: LocalDate;
  lastDate: LocalDate;
}

export interface ProgressOverview {
  totals: ProgressTotals;
  milestones: MilestoneProgress[];
  recentEntries: HistoryEntry[];
  /** The range that contains today and every log. After westward travel, a log can be dated later than today. */
  dateRange: DateRange;
}

export function loadProgressOverview(dependencies: Dependencies): Promise<ProgressOverview> {
  const { today } = createRequestContext(dependencies);
  return dependencies.databaseQueue.read((database) => readProgressOverview(database, today));
}

export async function readProgressOverview(database: Database, today: LocalDate): Promise<ProgressOverview> {
  const totals = { ...(await getLogTotals(database)), streak: await loadStreak(database, today) };
  const earnedKinds = (await listMilestones(database)).map(({ kind }) => kind);
  const { firstDate = today, lastDate = today } = (await findLogDateRange(database)) ?? {};
  return {
    totals,
    milestones: listMilestoneProgress(totals, earnedKinds),
    recentEntries: await listNewestHistoryEntries(database, RECENT_ENTRY_COUNT),
    dateRange: { firstDate: firstDate < today ? firstDate : today, lastDate: lastDate > today ? lastDate : today },
  };
}
