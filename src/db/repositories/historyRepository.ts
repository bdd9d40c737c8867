import type { LocalDate } from '@/types/common';
import type { WorkoutLog } from '@/types/log';
import type { SessionRun } from '@/types/run';

import type { Database, SqlValue } from '../Database';
import { selectDates } from '../selectDates';
import { selectFirstRecord, selectRecords } from '../table';
import { logTable } from './logRepository';
import { runTable } from './runRepository';

const NEWEST_FIRST = 'ORDER BY date DESC, completed_at DESC, rowid DESC';

/** A log with its run's title. It omits the run's steps, which are the costly part of a long list. */
export interface HistoryEntry extends WorkoutLog {
  title: string;
}

export function listNewestHistoryEntries(database: Database, maxCount: number): Promise<HistoryEntry[]> {
  return selectHistoryEntries(database, `${NEWEST_FIRST} LIMIT ?`, [maxCount]);
}

/** Returns the entries from `startDate` up to, and not including, `endDate`, newest first. */
export function listHistoryEntriesInRange(
  database: Database,
  startDate: LocalDate,
  endDate: LocalDate,
): Promise<HistoryEntry[]> {
  return selectHistoryEntries(database, `WHERE date >= ? AND date < ? ${NEWEST_FIRST}`, [startDate, endDate]);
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
  const dates = await selectDates(database, 'SELECT min(date) AS date FROM logs UNION SELECT max(date) FROM logs');
  return dates.length > 0 ? { firstDate: dates[0], lastDate: dates[dates.length - 1] } : null;
}

export function findLog(database: Database, logId: string): Promise<WorkoutLog | null> {
  return selectFirstRecord(database, logTable, 'WHERE id = ?', [logId]);
}

export async function deleteLog(database: Database, logId: string): Promise<void> {
  await database.runAsync('DELETE FROM logs WHERE id = ?', [logId]);
}

async function selectHistoryEntries(database: Database, clause: string, params: SqlValue[]): Promise<HistoryEntry[]> {
  const logs = await selectRecords(database, logTable, clause, params);
  const runs = await database.getAllAsync<Pick<SessionRun, 'id' | 'title'>>(
    `SELECT id, title FROM runs WHERE id IN (SELECT run_id FROM logs ${clause})`,
    params,
  );
  const titleByRunId = new Map(runs.map(({ id, title }) => [id, title]));
  return logs.map((log) => ({ ...log, title: titleByRunId.get(log.runId) ?? '' }));
}
