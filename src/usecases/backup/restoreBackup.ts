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
