import { type Backup, BACKUP_FORMAT, BACKUP_VERSION, toRunStepTuple } from './backupSchema';

export function serializeBackup(backup: Backup): string {
  return JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    ...backup,
    runs: backup.runs.map((run) => ({ ...run, steps: run.steps.map(toRunStepTuple) })),
  });
}
