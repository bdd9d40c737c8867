import fc from 'fast-check';

import { findProfile } from '@/db/repositories/profileRepository';
import { MAX_BACKUP_BYTES, parseBackup } from '@/engines/backup';
import { readEntitlementCache, writeEntitlementCache } from '@/storage/entitlementStorage';
import { readSettings } from '@/storage/settingsStorage';

import { backupArbitrary } from '../../../../test/support/backupArbitrary';
import { BACKUP } from '../../../../test/support/backupFixture';
import { dumpTables } from '../../../../test/support/dumpTables';
import { completeSession, createTestDependencies } from '../../../../test/support/testDependencies';
import { deleteAllData } from '../../data/deleteAllData';
import { syncReminders } from '../../reminders/syncReminders';
import { startRun } from '../../runs/startRun';
import { recordWeight } from '../../weight/recordWeight';
import { exportBackup } from '../exportBackup';
import { pickBackup } from '../pickBackup';
import { restoreBackup } from '../restoreBackup';

async function exportText(dependencies) {
  await exportBackup(dependencies);
  return dependencies.fileService.sharedFiles.pop().content;
}

async function restoreText(dependencies, fileText) {
  dependencies.fileService.setPickedFile(fileText);
  await restoreBackup(dependencies, (await pickBackup(dependencies)).backup);
}

test('export, delete all and two restores give the same rows', async () => {
  const dependencies = await createTestDependencies();
  await restoreBackup(dependencies, BACKUP);
  await completeSession(dependencies);
  const expectedTables = await dumpTables(dependencies.database);

  const fileText = await exportText(dependencies);
  await deleteAllData(dependencies);
  await restoreText(dependencies, fileText);
  await restoreText(dependencies, fileText);

  expect(await dumpTables(dependencies.database)).toEqual(expectedTables);
  expect(readSettings(dependencies.keyValueStore)).toEqual(BACKUP.settings);
});

test('any generated history is exported unchanged after a restore over other data', async () => {
  const dependencies = await createTestDependencies();
  await fc.assert(
    fc.asyncProperty(backupArbitrary, async (backup) => {
      await restoreBackup(dependencies, backup);
      expect(parseBackup(await exportText(dependencies))).toEqual({
        ok: true,
        backup: { ...backup, exportedAt: dependencies.clock.getNow() },
      });
    }),
  );
});

test('a backup covers every table except the weight entries', async () => {
  const dependencies = await createTestDependencies({ onboarded: false });
  await restoreBackup(dependencies, BACKUP);
  const tables = await dumpTables(dependencies.database);
  expect(Object.keys(tables).filter((name) => tables[name].length === 0)).toEqual(['weight_entries']);
});

test('the file holds no weight, entitlement or notification id', async () => {
  const dependencies = await createTestDependencies();
  await restoreBackup(dependencies, BACKUP);
  const expectedText = await exportText(dependencies);

  await recordWeight(dependencies, { date: '2027-01-04', valueKg: 64.5 });
  writeEntitlementCache(dependencies.keyValueStore, { premiumActive: true, checkedAt: 1 });
  await dependencies.database.runAsync('UPDATE reminders SET notification_ids = ?', ['["notification-1"]']);

  expect(await exportText(dependencies)).toBe(expectedText);
});

test('a restore keeps the weight entries and the entitlement', async () => {
  const dependencies = await createTestDependencies();
  await recordWeight(dependencies, { date: '2027-01-04', valueKg: 64.5 });
  writeEntitlementCache(dependencies.keyValueStore, { premiumActive: true, checkedAt: 1 });

  await restoreBackup(dependencies, BACKUP);

  expect((await dumpTables(dependencies.database)).weight_entries).toMatchObject([{ value_kg: 64.5 }]);
  expect(readEntitlementCache(dependencies.keyValueStore)).toMatchObject({ premiumActive: true });
});

test('a restore that fails at its last table changes nothing', async () => {
  const dependencies = await createTestDependencies();
  await completeSession(dependencies);
  const expectedTables = await dumpTables(dependencies.database);
  await dependencies.database.execAsync(
    "CREATE TRIGGER fail_insert BEFORE INSERT ON coach_reroll_counts BEGIN SELECT RAISE(ABORT, 'disk full'); END",
  );

  await expect(restoreBackup(dependencies, BACKUP)).rejects.toMatchObject({ message: 'disk full' });

  expect(await dumpTables(dependencies.database)).toEqual(expectedTables);
  expect(readSettings(dependencies.keyValueStore).appearance).toBe('system');
});

test('an unfinished run resumes on the new device', async () => {
  const oldDevice = await createTestDependencies();
  const { runId } = await startRun(oldDevice, { kind: 'daily' });
  const newDevice = await createTestDependencies({ onboarded: false });

  await restoreText(newDevice, await exportText(oldDevice));

  expect(await findProfile(newDevice.database)).toEqual(await findProfile(oldDevice.database));
  expect(await startRun(newDevice, { kind: 'daily' })).toMatchObject({ runId });
});

test('restored reminders are scheduled, and replaced ones are canceled', async () => {
  const dependencies = await createTestDependencies();
  dependencies.reminderScheduler.setSwitches({ permission: 'granted' });
  await restoreBackup(dependencies, BACKUP);
  await syncReminders(dependencies);
  expect(await dependencies.reminderScheduler.listPendingIds()).not.toEqual([]);

  await restoreBackup(dependencies, { ...BACKUP, reminders: [] });
  await syncReminders(dependencies);
  expect(await dependencies.reminderScheduler.listPendingIds()).toEqual([]);
});

test('restored reminders request no permission', async () => {
  const dependencies = await createTestDependencies();
  await restoreBackup(dependencies, BACKUP);
  await syncReminders(dependencies);
  expect(await dependencies.reminderScheduler.getPermission()).toBe('undetermined');
});

test('a corrupt run does not make the exported file invalid', async () => {
  const dependencies = await createTestDependencies();
  await restoreBackup(dependencies, BACKUP);
  await dependencies.database.runAsync("UPDATE runs SET steps = '[' WHERE id = 'run-1'", []);
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

  expect(parseBackup(await exportText(dependencies)).backup.logs).toMatchObject([{ id: 'log-2' }]);
});

test('an oversized file is refused without being read', async () => {
  const dependencies = await createTestDependencies();
  const readText = jest.fn();
  dependencies.fileService.setPickedFile({ sizeBytes: MAX_BACKUP_BYTES + 1, readText });

  expect((await pickBackup(dependencies)).failure).toEqual({ reason: 'too_large' });
  expect(readText).not.toHaveBeenCalled();
});

test('a file that the platform cannot decode is refused', async () => {
  const dependencies = await createTestDependencies();
  dependencies.fileService.setPickedFile({ sizeBytes: 10, readText: () => Promise.reject(new Error('not text')) });
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

  expect((await pickBackup(dependencies)).failure).toEqual({ reason: 'unreadable' });
});
