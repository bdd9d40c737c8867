import { NewerDatabaseError } from './migrateDatabase';

/** The messages of SQLITE_NOTADB and SQLITE_CORRUPT. expo-sqlite's errors have no field for the result code. */
const CORRUPT_FILE_PATTERN = /file is not a database|database disk image is malformed|malformed database schema/;

export type OpenFailureCause = 'newer_version' | 'corrupt_file' | 'other';

export function classifyOpenFailure(error: unknown): OpenFailureCause {
  if (error instanceof NewerDatabaseError) return 'newer_version';
  return CORRUPT_FILE_PATTERN.test(String(error)) ? 'corrupt_file' : 'other';
}
