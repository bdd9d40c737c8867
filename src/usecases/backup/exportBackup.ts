import { readBackupRecords } from '@/db/repositories/backupRepository';
import { serializeBackup } from '@/engines/backup';
import { readSettings } from '@/storage/settingsStorage';

import { createRequestContext, type Dependencies } from '../Dependencies';

/** Offers the backup file in the system share sheet. */
export async function exportBackup(dependencies: Dependencies): Promise<void> {
  const { now, today } = createRequestContext(dependencies);
  const records = await dependencies.databaseQueue.read(readBackupRecords);

  await dependencies.fileService.shareFile({
    name: `sorrel-backup-${today}.json`,
    mimeType: 'application/json',
    encoding: 'utf8',
    content: serializeBackup({ exportedAt: now, settings: readSettings(dependencies.keyValueStore), ...records }),
  });
}
