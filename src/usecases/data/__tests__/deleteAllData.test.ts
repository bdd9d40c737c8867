import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { openDatabaseQueue } from '@/db/DatabaseQueue';
import { readEntitlementCache, writeEntitlementCache } from '@/storage/entitlementStorage';
import { readSettings } from '@/storage/settingsStorage';

import { BACKUP } from '../../../../test/support/backupFixture';
import { dumpTables } from '../../../../test/support/dumpTables';
import { openTestDatabase } from '../../../../test/support/openTestDatabase';
import { createTestDependencies } from '../../../../test/support/testDependencies';
import { exportBackup } from '../../backup/exportBackup';
import { restoreBackup } from '../../backup/restoreBackup';
import { syncReminders } from '../../reminders/syncReminders';
import { recordWeight } from '../../weight/recordWeight';
import { deleteAllData } from '../deleteAllData';

let dependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
  await restoreBackup(dependencies, BACKUP);
});

test('empties every table', async () => {
  await recordWeight(dependencies, { date: '2027-01-04', valueKg: 64.5 });
  await deleteAllData(dependencies);
  expect(Object.values(await dumpTables(dependencies.database)).flat()).toEqual([]);
});

test('resets the settings and keeps the entitlement cache', async () => {
  const entitlementCache = { premiumActive: true, checkedAt: 1 };
  writeEntitlementCache(dependencies.keyValueStore, entitlementCache);
  await deleteAllData(dependencies);
  expect(readSettings(dependencies.keyValueStore).appearance).toBe('system');
  expect(readEntitlementCache(dependencies.keyValueStore)).toEqual(entitlementCache);
});

test('cancels the reminders', async () => {
  dependencies.reminderScheduler.setSwitches({ permission: 'granted' });
  await syncReminders(dependencies);
  expect(await dependencies.reminderScheduler.listPendingIds()).not.toEqual([]);
  await deleteAllData(dependencies);
  expect(await dependencies.reminderScheduler.listPendingIds()).toEqual([]);
});

test('deletes the temporary exports', async () => {
  await exportBackup(dependencies);
  await deleteAllData(dependencies);
  expect(dependencies.fileService.sharedFiles).toEqual([]);
});

test('reports a failed step after running the others', async () => {
  await exportBackup(dependencies);
  dependencies.refreshDerivedData.mockClear();
  dependencies.keyValueStore.remove = () => {
    throw new Error('storage failure');
  };

  await expect(deleteAllData(dependencies)).rejects.toThrow('storage failure');

  expect(dependencies.fileService.sharedFiles).toEqual([]);
  expect(dependencies.refreshDerivedData).toHaveBeenCalled();
});

describe('on a database file', () => {
  const ROUTINE_NAME = BACKUP.routines[0].name;
  let directory;

  function listFilesContaining(text) {
    return readdirSync(directory).filter((fileName) => readFileSync(path.join(directory, fileName)).includes(text));
  }

  beforeEach(async () => {
    directory = mkdtempSync(path.join(tmpdir(), 'sorrel-'));
    dependencies.databaseQueue = await openDatabaseQueue(async () =>
      openTestDatabase(path.join(directory, 'sorrel.db')),
    );
  });

  afterEach(async () => {
    await dependencies.databaseQueue.close();
    rmSync(directory, { recursive: true });
  });

  test('leaves no trace of a routine name in the file or its write-ahead log', async () => {
    await restoreBackup(dependencies, BACKUP);
    await dependencies.databaseQueue.read((database) => database.execAsync('PRAGMA wal_checkpoint(PASSIVE)'));
    expect(listFilesContaining(ROUTINE_NAME)).toEqual(['sorrel.db', 'sorrel.db-wal']);

    await deleteAllData(dependencies);

    expect(listFilesContaining(ROUTINE_NAME)).toEqual([]);
  });
});
