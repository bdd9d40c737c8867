import type { LocalDate } from '@/types/common';
import { type Feedback, type WorkoutLog, workoutLogSchema } from '@/types/log';

import type { Database } from '../Database';
import { selectDates } from '../selectDates';
import { defineTable, selectFirstRecord, selectLimitedRecords, selectRecords, upsertRecords } from '../table';

const NEWEST_FIRST = 'ORDER BY date DESC, completed_at DESC';
const SELECT_TOTALS = 'SELECT count(*) AS sessionCount, total(active_minutes) AS activeMinutes FROM logs';

export const logTable = defineTable({
  name: 'logs',
  schema: workoutLogSchema,
  jsonFields: ['styles'],
  booleanFields: ['guided'],
});

interface LogTotals {
  sessionCount: number;
  activeMinutes: number;
}

export function findLogForRun(database: Database, runId: string): Promise<WorkoutLog | null> {
  return selectFirstRecord(database, logTable, 'WHERE run_id = ?', [runId]);
}

export function listLogsForPlan(database: Database, planId: string): Promise<WorkoutLog[]> {
  return selectRecords(database, logTable, 'JOIN runs ON runs.id = logs.run_id WHERE runs.plan_id = ?', [planId]);
}

/** Returns the logs dated `startDate` or later, newest first. */
export function listLogsFrom(database: Database, startDate: LocalDate): Promise<WorkoutLog[]> {
  return selectRecords(database, logTable, `WHERE date >= ? ${NEWEST_FIRST}`, [startDate]);
}

/** Returns the newest answers to sessions completed after `timestamp`. An unanswered session does not count. */
export async function listNewestFeedback(database: Database, maxCount: number, timestamp: number): Promise<Feedback[]> {
  const clause = `WHERE feedback IS NOT NULL AND completed_at > ? ${NEWEST_FIRST}`;
  const logs = await selectLimitedRecords(database, logTable, maxCount, clause, [timestamp]);
  return logs.flatMap((log) => log.feedback ?? []);
}

/** Returns each date that has a log, once, in ascending order. */
export function listLogDates(database: Database): Promise<LocalDate[]> {
  return selectDates(database, 'SELECT DISTINCT date FROM logs');
}

export async function getLogTotals(database: Database): Promise<LogTotals> {
  const [totals] = await database.getAllAsync<LogTotals>(SELECT_TOTALS, []);
  return totals;
}

/** Returns the totals of the program's sessions that were completed at `timestamp` or later. */
export async function getProgramLogTotals(
  database: Database,
  programId: string,
  timestamp: number,
): Promise<LogTotals> {
  // json_extract throws on malformed JSON, so one corrupt run would fail the whole query.
  const [totals] = await database.getAllAsync<LogTotals>(
    `${SELECT_TOTALS} JOIN runs ON runs.id = logs.run_id
     WHERE CASE WHEN json_valid(runs.program_day) THEN json_extract(runs.program_day, '$.programId') END = ?
       AND logs.completed_at >= ?`,
    [programId, timestamp],
  );
  return totals;
}

export function saveLog(database: Database, log: WorkoutLog): Promise<void> {
  return upsertRecords(database, logTable, [log]);
}
