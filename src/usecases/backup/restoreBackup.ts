import { replaceBackupRecords } from '@/db/repositories/backupRepository';
import type { Backup } from '@/engines/backup';
import { readSettings, writeSettings } from '@/storage/settingsStorage';

import { commitChange, type Dependencies } from '../Dependencies';

/**
 * Replaces the stored data in one transaction. Weight entries and the entitlement cache stay.
 * The refresh cancels the replaced reminders' notifications and schedules those of `backup`.
 */
export async function restoreBackup(dependencies: Dependencies, backup: Backup): Promise<void> {
  const { keyValueStore } = dependencies;
  const previousSettings = readSettings(keyValueStore);
  // The settings are written first because they can be reverted, and a committed transaction cannot.
  writeSettings(keyValueStore, backup.settings);
  try {
    await commitChange(dependencies, (database) => replaceBackupRecords(database, backup));
  } catch (error) {
    writeSettings(keyValueStore, previousSettings);
    throw error;
  }
}

/** True when `backup` has an enabled reminder, and this device has not allowed notifications. It never rejects. */
export async function hasBlockedReminders({ reminderScheduler }: Dependencies, backup: Backup): Promise<boolean> {
  if (!backup.reminders.some((reminder) => reminder.enabled)) return false;
  return (await reminderScheduler.getPermission().catch(() => null)) !== 'granted';
}
