import { hasValidStepIndex } from '@/types/run';

import type { Backup, BackupLocation, BackupSection } from './backupSchema';

/** Returns the first record that breaks a rule between fields or records, or null when `backup` is consistent. */
export function findInconsistency(backup: Backup): BackupLocation | null {
  const runIds = new Set(backup.runs.map((run) => run.id));
  const invalidIndexes: [BackupSection, number][] = [
    ['schedules', findDuplicateIndex(backup.schedules, 'startDate')],
    ['plans', findDuplicateIndex(backup.plans, 'id')],
    ['runs', findDuplicateIndex(backup.runs, 'id')],
    ['runs', backup.runs.findIndex((run) => !hasValidStepIndex(run))],
    ['logs', findDuplicateIndex(backup.logs, 'id')],
    ['logs', findDuplicateIndex(backup.logs, 'runId')],
    ['logs', backup.logs.findIndex((log) => !runIds.has(log.runId))],
    ['milestones', findDuplicateIndex(backup.milestones, 'id')],
    ['milestones', findDuplicateIndex(backup.milestones, 'kind')],
    ['enrollments', findDuplicateIndex(backup.enrollments, 'programId')],
    ['routines', findDuplicateIndex(backup.routines, 'id')],
    ['favorites', findDuplicateIndex(backup.favorites, 'movementId')],
    ['reminders', findDuplicateIndex(backup.reminders, 'id')],
    ['reminders', findDuplicateIndex(backup.reminders, 'kind')],
    ['coachRerollCounts', findDuplicateIndex(backup.coachRerollCounts, 'date')],
  ];
  return invalidIndexes.map(([section, index]) => ({ section, index })).find(({ index }) => index !== -1) ?? null;
}

/** Returns the index of the first record whose `field` repeats an earlier record's, or -1. */
function findDuplicateIndex<Item>(records: Item[], field: keyof Item): number {
  const seenValues = new Set<unknown>();
  for (const [index, record] of records.entries()) {
    if (seenValues.has(record[field])) return index;
    seenValues.add(record[field]);
  }
  return -1;
}
