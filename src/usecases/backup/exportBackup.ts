import { countOmittedRows, readBackupRecords } from '@/db/repositories/backupRepository';
import { serializeBackup } from '@/engines/backup';
import { readSettings } from '@/storage/settingsStorage';

import { createRequestContext, type Dependencies } from '../Dependencies';

/** Offers the backup file in the system share sheet. The file omits corrupt rows, so that it can be restored. */
export async function exportBackup(dependencies: Dependencies): Promise<{ omittedRowCount: number }> {
  const { now, today } = createRequestContext(dependencies);
  const { omittedRowCount, ...records } = await dependencies.databaseQueue.read(async (database) => {
    const validRecords = await readBackupRecords(database);
    return { ...validRecords, omittedRowCount: await countOmittedRows(database, validRecords) };
  });

  await dependencies.fileService.shareFile({
    name: `sorrel-backup-${today}.json`,
    mimeType: 'application/json',
    encoding: 'utf8',
    content: serializeBackup({ exportedAt: now, settings: readSettings(dependencies.keyValueStore), ...records }),
  });
  return { omittedRowCount };
}
