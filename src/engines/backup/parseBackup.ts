import { type Backup, BACKUP_VERSION, backupHeaderSchema, type BackupLocation, backupSchema } from './backupSchema';
import { findInconsistency } from './findInconsistency';

export const MAX_BACKUP_MEGABYTES = 100;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

/** Tells a truncated backup from another format that starts with a brace, such as RTF. */
const JSON_OBJECT_START_PATTERN = /^\{\s*("|$)/;

export type BackupFailure =
  | { reason: 'too_large' | 'unreadable' | 'empty' | 'incomplete' | 'not_backup' | 'newer_version' }
  | ({ reason: 'invalid_record' } & BackupLocation);

export type BackupParseResult = { ok: true; backup: Backup } | { ok: false; failure: BackupFailure };

/** Validates all of `fileText`. A result that is `ok` satisfies every constraint of the database. */
export function parseBackup(fileText: string): BackupParseResult {
  // trim() also removes a byte order mark, which JSON.parse rejects.
  const json = fileText.trim();
  if (json === '') return createFailure({ reason: 'empty' });

  let document: unknown;
  try {
    document = JSON.parse(json);
  } catch {
    return createFailure({ reason: JSON_OBJECT_START_PATTERN.test(json) ? 'incomplete' : 'unreadable' });
  }

  const header = backupHeaderSchema.safeParse(document);
  if (!header.success) return createFailure({ reason: 'not_backup' });
  if (header.data.version > BACKUP_VERSION) return createFailure({ reason: 'newer_version' });

  const content = backupSchema.safeParse(document);
  if (!content.success) return createFailure({ reason: 'invalid_record', ...toLocation(content.error.issues[0].path) });

  const inconsistency = findInconsistency(content.data);
  if (inconsistency) return createFailure({ reason: 'invalid_record', ...inconsistency });
  return { ok: true, backup: content.data };
}

function createFailure(failure: BackupFailure): BackupParseResult {
  return { ok: false, failure };
}

function toLocation([section, index]: PropertyKey[]): BackupLocation {
  return { section: backupSchema.keyof().parse(section), index: typeof index === 'number' ? index : null };
}
