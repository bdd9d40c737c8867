import type { Database } from '@/db/Database';
import { findLogDateRange, type HistoryEntry, listNewestHistoryEntries } from '@/db/repositories/historyRepository';
import type { LocalDate } from '@/types/common';

import { createRequestContext, type Dependencies } from '../Dependencies';
import { readTotalsAndMilestones, type TotalsAndMilestones } from './readTotalsAndMilestones';

const RECENT_ENTRY_COUNT = 3;

export interface DateRange {
  firstDate: LocalDate;
  lastDate: LocalDate;
}

export interface ProgressOverview extends TotalsAndMilestones {
  recentEntries: HistoryEntry[];
  /** The range that contains today and every log. After westward travel, a log can be dated later than today. */
  dateRange: DateRange;
}

export function loadProgressOverview(dependencies: Dependencies): Promise<ProgressOverview> {
  const { today } = createRequestContext(dependencies);
  return dependencies.databaseQueue.read((database) => readProgressOverview(database, today));
}

export async function readProgressOverview(database: Database, today: LocalDate): Promise<ProgressOverview> {
  const { firstDate = today, lastDate = today } = (await findLogDateRange(database)) ?? {};
  return {
    ...(await readTotalsAndMilestones(database, today)),
    recentEntries: await listNewestHistoryEntries(database, RECENT_ENTRY_COUNT),
    dateRange: { firstDate: firstDate < today ? firstDate : today, lastDate: lastDate > today ? lastDate : today },
  };
}
