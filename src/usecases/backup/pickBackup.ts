import { type BackupParseResult, MAX_BACKUP_BYTES, parseBackup } from '@/engines/backup';
import { logFailure } from '@/utils/logFailure';

import type { Dependencies } from '../Dependencies';

/** Lets the user choose a file, and validates it without changing any data. Returns null when the user cancels. */
export async function pickBackup(dependencies: Dependencies): Promise<BackupParseResult | null> {
  const file = await dependencies.fileService.pickFile();
  if (!file) return null;
  if (file.sizeBytes > MAX_BACKUP_BYTES) return { ok: false, failure: { reason: 'too_large' } };

  let fileText: string;
  try {
    fileText = await file.readText();
  } catch (error) {
    // iOS rejects a file that is not text, such as a photo.
    logFailure('Reading the picked file', error);
    return { ok: false, failure: { reason: 'unreadable' } };
  }
  return parseBackup(fileText);
}
