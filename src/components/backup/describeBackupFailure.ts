import { type BackupFailure, type BackupSection, MAX_BACKUP_MEGABYTES } from '@/engines/backup';
import { formatNumber } from '@/utils/format';

const FILE_NAME_HINT = 'Look for a file whose name starts with “sorrel-backup.”';

const SECTION_NAMES: Record<BackupSection, string> = {
  exportedAt: 'date',
  settings: 'settings',
  profile: 'plan preferences',
  schedules: 'practice days',
  plans: 'planned sessions',
  runs: 'sessions',
  logs: 'history',
  milestones: 'milestones',
  enrollments: 'programs',
  routines: 'routines',
  favorites: 'favorites',
  reminders: 'reminders',
  coachRerollCounts: 'coach suggestions',
};

export function describeBackupFailure(failure: BackupFailure): string {
  switch (failure.reason) {
    case 'too_large':
      return `This file is over ${MAX_BACKUP_MEGABYTES} MB, which is too large for a backup. ${FILE_NAME_HINT}`;
    case 'empty':
      return 'This file is empty. It may not have finished downloading.';
    case 'incomplete':
      return 'This file is cut short or damaged. Copy it to this device again, or export a new backup.';
    case 'unreadable':
      return `This file isn’t a backup, or another app saved it in a different format. ${FILE_NAME_HINT}`;
    case 'not_backup':
      return `This file isn’t a Sorrel backup. ${FILE_NAME_HINT}`;
    case 'newer_version':
      return 'This backup comes from a newer version of Sorrel. Update the app, then try again.';
    case 'invalid_record': {
      const position = failure.index === null ? '' : `entry ${formatNumber(failure.index + 1)} of `;
      return `This backup is damaged in ${position}its ${SECTION_NAMES[failure.section]}. Try another copy, or export a new one.`;
    }
  }
}
