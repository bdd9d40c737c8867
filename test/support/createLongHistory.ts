import type { Backup } from '@/engines/backup';

import { createSampleBackup } from '../../dev/sample/sampleBackup';

export const LONG_HISTORY_TODAY = '2027-01-04';

/** Returns one log on each of `logCount` consecutive days, which is the worst case for the streak. */
export function createLongHistory(logCount: number): Backup {
  return createSampleBackup({ today: LONG_HISTORY_TODAY, dayCount: logCount, preferredDays: [0, 1, 2, 3, 4, 5, 6] });
}
