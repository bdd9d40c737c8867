import type { LocalDate } from '@/types/common';
import { hasValidStepIndex, type SessionRun, sessionRunSchema } from '@/types/run';

import type { Database } from '../Database';
import { selectDates } from '../selectDates';
import { defineTable, selectFirstRecord, selectRecords, upsertRecords } from '../table';

const IS_UNFINISHED = "state IN ('in_progress', 'paused')";

export const runTable = defineTable({
  name: 'runs',
  schema: sessionRunSchema.refine(hasValidStepIndex, 'stepIndex exceeds steps.length'),
  jsonFields: ['steps', 'programDay'],
  booleanFields: ['countsTowardQuota'],
});

export function findRun(database: Database, runId: string): Promise<SessionRun | null> {
  return selectFirstRecord(database, runTable, 'WHERE id = ?', [runId]);
}

export function findUnfinishedRun(database: Database, runId: string): Promise<SessionRun | null> {
  return selectFirstRecord(database, runTable, `WHERE id = ? AND ${IS_UNFINISHED}`, [runId]);
}

/** Returns the runs that are in progress or paused, newest first. */
export function listUnfinishedRuns(database: Database): Promise<SessionRun[]> {
  return selectRecords(database, runTable, `WHERE ${IS_UNFINISHED} ORDER BY started_at DESC, rowid DESC`);
}

export function listRunsLoggedFrom(database: Database, startDate: LocalDate): Promise<SessionRun[]> {
  return selectRecords(database, runTable, 'JOIN logs ON logs.run_id = runs.id WHERE logs.date >= ?', [startDate]);
}

export async function hasUnfinishedOrLoggedRun(database: Database, planId: string): Promise<boolean> {
  const sql = `SELECT 1 FROM runs WHERE plan_id = ? AND (${IS_UNFINISHED} OR id IN (SELECT run_id FROM logs)) LIMIT 1`;
  return (await database.getFirstAsync(sql, [planId])) !== null;
}

/** Returns one start date for each run that counts toward the quota, from `startDate` on, or from the first run. */
export function listFreeRunDates(database: Database, startDate: LocalDate = ''): Promise<LocalDate[]> {
  return selectDates(
    database,
    'SELECT start_date AS date FROM runs WHERE counts_toward_quota = 1 AND start_date >= ?',
    [startDate],
  );
}

export function saveRun(database: Database, run: SessionRun): Promise<void> {
  return upsertRecords(database, runTable, [run]);
}

export async function abandonRunsStartedBefore(database: Database, timestamp: number): Promise<void> {
  await database.runAsync(`UPDATE runs SET state = 'abandoned' WHERE ${IS_UNFINISHED} AND started_at < ?`, [timestamp]);
}

export async function markPausedRunsInProgress(database: Database): Promise<void> {
  await database.runAsync("UPDATE runs SET state = 'in_progress' WHERE state = 'paused'", []);
}
