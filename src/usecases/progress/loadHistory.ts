import {
  findLog,
  type HistoryEntry,
  listHistoryEntriesInRange,
  listNewestHistoryEntries,
} from '@/db/repositories/historyRepository';
import { findRun } from '@/db/repositories/runRepository';
import { getCoverMovementId } from '@/engines/plan';
import { shiftMonth, sumActiveMinutes } from '@/engines/progress';
import type { LocalDate } from '@/types/common';
import type { WorkoutLog } from '@/types/log';
import type { SessionRun } from '@/types/run';

import type { Dependencies } from '../Dependencies';

interface MonthActivity {
  monthStart: LocalDate;
  entries: HistoryEntry[];
  activeMinutes: number;
}

export interface HistoryDetail {
  log: WorkoutLog;
  run: SessionRun;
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
    const log = await findLog(database, logId);
    const run = log && (await findRun(database, log.runId));
    return log && run ? { log, run } : null;
  });
}

export async function loadRunCoverMovementId(dependencies: Dependencies, runId: string): Promise<string> {
  const run = await dependencies.databaseQueue.read((database) => findRun(database, runId));
  return getCoverMovementId(run?.steps ?? []);
}
