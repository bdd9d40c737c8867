export { type Backup, BACKUP_VERSION, type BackupSection } from './backupSchema';
export {
  type BackupFailure,
  type BackupParseResult,
  MAX_BACKUP_BYTES,
  MAX_BACKUP_MEGABYTES,
  parseBackup,
} from './parseBackup';
export { serializeBackup } from './serializeBackup';
