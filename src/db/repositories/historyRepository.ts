import type { LocalDate } from '@/types/common';
import type { WorkoutLog } from '@/types/log';
import { type SessionRun, sessionRunSchema } from '@/types/run';

import type { Database } from '../Database';
import { selectDates } from '../selectDates';
import { selectLimitedRecords, selectRecords } from '../table';
import { logTable } from './logRepository';
import { runTable } from './runRepository';

const NEWEST_FIRST = 'ORDER BY date DESC, completed_at DESC, rowid DESC';
const HAS_VALID_DATE = 'date = date(date)';
/** For a run whose title is corrupt. */
const FALLBACK_TITLE = 'Session';

/** A log with its run's title. It omits the run's steps, which are the costly part of a long list. */
export interface HistoryEntry extends WorkoutLog {
  title: string;
}

export async function listNewestHistoryEntries(database: Database, maxCount: number): Promise<HistoryEntry[]> {
  return addRunTitles(database, await selectLimitedRecords(database, logTable, maxCount, NEWEST_FIRST));
}

/** Returns the entries from `startDate` up to, and not including, `endDate`, newest first. */
export async function listHistoryEntriesInRange(
  database: Database,
  startDate: LocalDate,
  endDate: LocalDate,
): Promise<HistoryEntry[]> {
  const clause = `WHERE date >= ? AND date < ? ${NEWEST_FIRST}`;
  return addRunTitles(database, await selectRecords(database, logTable, clause, [startDate, endDate]));
}

/** Returns the runs whose log is dated from `startDate` up to, and not including, `endDate`. */
export function listRunsLoggedInRange(
  database: Database,
  startDate: LocalDate,
  endDate: LocalDate,
): Promise<SessionRun[]> {
  const clause = 'JOIN logs ON logs.run_id = runs.id WHERE logs.date >= ? AND logs.date < ?';
  return selectRecords(database, runTable, clause, [startDate, endDate]);
}

/** Returns null when there is no log. */
export async function findLogDateRange(
  database: Database,
): Promise<{ firstDate: LocalDate; lastDate: LocalDate } | null> {
  const dates = await selectDates(
    database,
    `SELECT min(date) AS date FROM logs WHERE ${HAS_VALID_DATE}
     UNION SELECT max(date) FROM logs WHERE ${HAS_VALID_DATE}`,
  );
  return dates.length > 0 ? { firstDate: dates[0], lastDate: dates[dates.length - 1] } : null;
}

export async function findHistoryEntry(database: Database, logId: string): Promise<HistoryEntry | null> {
  const entries = await addRunTitles(database, await selectRecords(database, logTable, 'WHERE id = ?', [logId]));
  return entries.at(0) ?? null;
}

export async function deleteLog(database: Database, logId: string): Promise<void> {
  await database.runAsync('DELETE FROM logs WHERE id = ?', [logId]);
}

async function addRunTitles(database: Database, logs: WorkoutLog[]): Promise<HistoryEntry[]> {
  const rows = await database.getAllAsync<{ id: string; title: unknown }>(
    'SELECT id, title FROM runs WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(logs.map((log) => log.runId))],
  );
  const titleByRunId = new Map(rows.map(({ id, title }) => [id, sessionRunSchema.shape.title.safeParse(title).data]));
  return logs.map((log) => ({ ...log, title: titleByRunId.get(log.runId) ?? FALLBACK_TITLE }));
}
