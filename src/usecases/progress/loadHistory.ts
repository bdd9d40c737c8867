import {
  findHistoryEntry,
  type HistoryEntry,
  listHistoryEntriesInRange,
  listNewestHistoryEntries,
} from '@/db/repositories/historyRepository';
import { findRun } from '@/db/repositories/runRepository';
import { getCoverMovementId } from '@/engines/plan';
import { shiftMonth, sumActiveMinutes } from '@/engines/progress';
import type { LocalDate } from '@/types/common';
import type { SessionRun } from '@/types/run';

import type { Dependencies } from '../Dependencies';

interface MonthActivity {
  monthStart: LocalDate;
  entries: HistoryEntry[];
  activeMinutes: number;
}

export interface HistoryDetail {
  log: HistoryEntry;
  /** Null when the run's row is corrupt. */
  run: SessionRun | null;
}

export function loadNewestHistoryEntries(dependencies: Dependencies, maxCount: number): Promise<HistoryEntry[]> {
  return dependencies.databaseQueue.read((database) => listNewestHistoryEntries(database, maxCount));
}

export function loadMonthActivity(dependencies: Dependencies, monthStart: LocalDate): Promise<MonthActivity> {
  return dependencies.databaseQueue.read(async (database) => {
    const entries = await listHistoryEntriesInRange(database, monthStart, shiftMonth(monthStart, 1));
    return { monthStart, entries, activeMinutes: sumActiveMinutes(entries) };
  });
}

export function loadHistoryDetail(dependencies: Dependencies, logId: string): Promise<HistoryDetail | null> {
  return dependencies.databaseQueue.read(async (database) => {
    const log = await findHistoryEntry(database, logId);
    return log && { log, run: await findRun(database, log.runId) };
  });
}

export async function loadRunCoverMovementId(dependencies: Dependencies, runId: string): Promise<string> {
  const run = await dependencies.databaseQueue.read((database) => findRun(database, runId));
  return getCoverMovementId(run?.steps ?? []);
}
