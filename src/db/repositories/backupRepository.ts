import type { Backup } from '@/engines/backup';

import type { Database } from '../Database';
import { clearTables, listTableNames } from '../eraseDatabase';
import { selectRecords, type Table, upsertRecords } from '../table';
import { coachRerollTable } from './coachRerollRepository';
import { enrollmentTable } from './enrollmentRepository';
import { favoriteTable } from './favoriteRepository';
import { logTable } from './logRepository';
import { milestoneTable } from './milestoneRepository';
import { planTable } from './planRepository';
import { getStoredProfile, replaceProfile } from './profileRepository';
import { reminderTable } from './reminderRepository';
import { routineTable } from './routineRepository';
import { runTable } from './runRepository';
import { scheduleTable } from './scheduleRepository';
import { weightTable } from './weightRepository';

type BackupRecords = Omit<Backup, 'exportedAt' | 'settings'>;

/** Returns each table's valid records in insertion order, which breaks ties in some queries. */
export async function readBackupRecords(database: Database): Promise<BackupRecords> {
  const selectAll = <Item>(table: Table<Item>) => selectRecords(database, table, 'ORDER BY rowid');
  const runs = await selectAll(runTable);
  const runIds = new Set(runs.map((run) => run.id));

  return {
    profile: await getStoredProfile(database),
    schedules: await selectAll(scheduleTable),
    plans: await selectAll(planTable),
    runs,
    // A log whose run row is invalid would make the whole file fail validation.
    logs: (await selectAll(logTable)).filter((log) => runIds.has(log.runId)),
    milestones: await selectAll(milestoneTable),
    enrollments: await selectAll(enrollmentTable),
    routines: await selectAll(routineTable),
    favorites: await selectAll(favoriteTable),
    reminders: (await selectAll(reminderTable)).map(({ notificationIds, ...reminder }) => reminder),
    coachRerollCounts: await selectAll(coachRerollTable),
  };
}

/** Returns the number of corrupt rows, and logs of corrupt runs, that `records` leaves out. */
export async function countOmittedRows(database: Database, records: BackupRecords): Promise<number> {
  const tableNames = (await listTableNames(database)).filter((name) => name !== weightTable.name);
  const sumSql = tableNames.map((name) => `(SELECT count(*) FROM "${name}")`).join(' + ');
  const [{ rowCount }] = await database.getAllAsync<{ rowCount: number }>(`SELECT ${sumSql} AS rowCount`, []);
  return rowCount - Object.values(records).flat().length;
}

/** Replaces the content of every table except the weight entries. */
export async function replaceBackupRecords(database: Database, records: BackupRecords): Promise<void> {
  const reminders = records.reminders.map((reminder) => ({ ...reminder, notificationIds: [] }));

  await clearTables(database, [weightTable.name]);
  await replaceProfile(database, records.profile);
  await upsertRecords(database, scheduleTable, records.schedules);
  await upsertRecords(database, planTable, records.plans);
  await upsertRecords(database, runTable, records.runs);
  await upsertRecords(database, logTable, records.logs);
  await upsertRecords(database, milestoneTable, records.milestones);
  await upsertRecords(database, enrollmentTable, records.enrollments);
  await upsertRecords(database, routineTable, records.routines);
  await upsertRecords(database, favoriteTable, records.favorites);
  await upsertRecords(database, reminderTable, reminders);
  await upsertRecords(database, coachRerollTable, records.coachRerollCounts);
}
