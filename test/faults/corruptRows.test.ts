import { findLogDateRange } from '@/db/repositories/historyRepository';
import { getStoredProfile } from '@/db/repositories/profileRepository';
import { findNewestWeightEntry } from '@/db/repositories/weightRepository';
import { parseBackup } from '@/engines/backup';
import { snapshotSchema } from '@/types/snapshot';
import { exportBackup } from '@/usecases/backup/exportBackup';
import { cleanUpAtLaunch } from '@/usecases/cleanUpAtLaunch';
import { rerollSuggestion } from '@/usecases/coach/rerollSuggestion';
import { savePreferences } from '@/usecases/profile/savePreferences';
import { loadNewestHistoryEntries } from '@/usecases/progress/loadHistory';
import { enableReminder } from '@/usecases/reminders/reminderSettings';
import { syncReminders } from '@/usecases/reminders/syncReminders';
import { publishSnapshot } from '@/usecases/snapshot/publishSnapshot';
import { importWatchCompletions } from '@/usecases/watch/importWatchCompletions';
import { recordWeight } from '@/usecases/weight/recordWeight';

import { dumpTables } from '../support/dumpTables';
import { loadAllScreens } from '../support/loadAllScreens';
import { createPopulatedDevice, markDoneOnWatch } from '../support/populateDevice';
import { silenceHandledFailures } from '../support/silenceHandledFailures';
import { completeSession } from '../support/testDependencies';

silenceHandledFailures();

/** Returns `[tableName, columnName]` for each column of the schema. */
async function listColumns() {
  const tables = await dumpTables((await createPopulatedDevice()).database);
  return Object.entries(tables).flatMap(([tableName, [row]]) => Object.keys(row).map((name) => [tableName, name]));
}

async function createCorruptDevice(sql) {
  const dependencies = await createPopulatedDevice();
  await dependencies.database.execAsync(`PRAGMA foreign_keys = OFF; ${sql}; PRAGMA foreign_keys = ON`);
  return dependencies;
}

/** The value is no number, date, enum member or JSON text, and differs in each row. */
function createCorruptionSql(tableName, columnName) {
  return `UPDATE ${tableName} SET ${columnName} = 'corrupt' || rowid`;
}

async function expectUsableApp(dependencies, tableName) {
  const countRows = async () => (await dumpTables(dependencies.database))[tableName].length;
  const initialRowCount = await countRows();

  await cleanUpAtLaunch(dependencies);
  const screens = await loadAllScreens(dependencies);
  await syncReminders(dependencies);
  await publishSnapshot(dependencies);
  await exportBackup(dependencies);

  expect(screens.history).not.toContain(null);
  expect(screens.savedSessions).toHaveLength(screens.savedSessionCount);
  expect(snapshotSchema.safeParse(dependencies.widgetService.store.getState().snapshot).error).toBeUndefined();
  expect(parseBackup(dependencies.fileService.sharedFiles[0].content).failure).toBeUndefined();
  expect(await countRows()).toBeGreaterThanOrEqual(initialRowCount);

  await completeSession(dependencies);
  await completeSession(dependencies, { kind: 'program', programId: 'open-hips', dayNumber: 1 });
  await rerollSuggestion(dependencies);
  await enableReminder(dependencies, 'movement');
  await recordWeight(dependencies, { date: '2026-12-31', valueKg: 64 });
}

test('with any column outside the profile corrupt, every screen loads, no row is deleted, and writes work', async () => {
  const failures = [];
  for (const [tableName, columnName] of (await listColumns()).filter(([name]) => name !== 'profiles')) {
    const dependencies = await createCorruptDevice(createCorruptionSql(tableName, columnName));
    await expectUsableApp(dependencies, tableName).catch(({ message }) =>
      failures.push({ tableName, columnName, message }),
    );
  }
  expect(failures).toEqual([]);
});

test('with any column of the profile corrupt, saving the answers leaves one row and keeps the other columns', async () => {
  const { database } = await createPopulatedDevice();
  const profile = await getStoredProfile(database);
  const [expectedRow] = (await dumpTables(database)).profiles;

  for (const columnName of Object.keys(expectedRow)) {
    const dependencies = await createCorruptDevice(`UPDATE profiles SET ${columnName} = ''`);
    await savePreferences(dependencies, profile);
    const { profiles } = await dumpTables(dependencies.database);
    expect(profiles).toEqual([{ ...expectedRow, [columnName]: expect.not.stringMatching(/^$/) }]);
  }
});

test('a watch session that arrives while the profile is corrupt is logged', async () => {
  const dependencies = await createPopulatedDevice();
  await markDoneOnWatch(dependencies);
  await dependencies.database.execAsync(createCorruptionSql('profiles', 'goals'));
  await importWatchCompletions(dependencies);
  expect(await loadNewestHistoryEntries(dependencies, 1)).toMatchObject([{ date: '2027-01-04', guided: false }]);
});

test('corrupt logs do not shorten a page of the history', async () => {
  const dependencies = await createCorruptDevice(`${createCorruptionSql('logs', 'styles')} WHERE date > '2026-12-25'`);
  expect(await loadNewestHistoryEntries(dependencies, 2)).toMatchObject([
    { date: '2026-12-25' },
    { date: '2026-12-21' },
  ]);
});

test('a corrupt date does not hide the date of the last session', async () => {
  const { database } = await createCorruptDevice(`${createCorruptionSql('logs', 'date')} WHERE date = '2026-12-25'`);
  expect(await findLogDateRange(database)).toEqual({ firstDate: '2026-12-21', lastDate: '2026-12-31' });
});

test('the newest valid weight stands in for a corrupt one', async () => {
  const { database } = await createCorruptDevice("UPDATE weight_entries SET value_kg = 0 WHERE date = '2026-12-31'");
  expect(await findNewestWeightEntry(database)).toMatchObject({ date: '2026-12-21' });
});

test.each([
  ['SELECT 1', 0],
  ["UPDATE routines SET steps = '['", 1],
  ["UPDATE runs SET step_index = 99 WHERE start_date = '2026-12-21'", 2],
  ['UPDATE weight_entries SET value_kg = 0', 0],
])('after "%s", an export is valid and reports %i omitted rows', async (sql, omittedRowCount) => {
  const dependencies = await createCorruptDevice(sql);
  expect(await exportBackup(dependencies)).toEqual({ omittedRowCount });
  expect(parseBackup(dependencies.fileService.sharedFiles[0].content).ok).toBe(true);
});
