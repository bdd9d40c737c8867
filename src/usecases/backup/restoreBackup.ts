import { replaceBackupRecords } from '@/db/repositories/backupRepository';
import type { Backup } from '@/engines/backup';
import { writeSettings } from '@/storage/settingsStorage';

import type { Dependencies } from '../Dependencies';

/**
 * Replaces the stored data in one transaction. Weight entries and the entitlement cache stay.
 * The refresh cancels the replaced reminders' notifications and schedules those of `backup`.
 */
export async function restoreBackup(dependencies: Dependencies, backup: Backup): Promise<void> {
  await dependencies.databaseQueue.write((database) => replaceBackupRecords(database, backup));
  try {
    writeSettings(dependencies.keyValueStore, backup.settings);
  } finally {
    dependencies.refreshDerivedData();
  }
}

/** True when `backup` has an enabled reminder, and this device has not allowed notifications. It never rejects. */
export async function hasBlockedReminders({ reminderScheduler }: Dependencies, backup: Backup): Promise<boolean> {
  if (!backup.reminders.some((reminder) => reminder.enabled)) return false;
  return (await reminderScheduler.getPermission().catch(() => null)) !== 'granted';
}
