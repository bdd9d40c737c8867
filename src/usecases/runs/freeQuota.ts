import type { Database } from '@/db/Database';
import { getStoredProfile } from '@/db/repositories/profileRepository';
import { listFreeRunDates } from '@/db/repositories/runRepository';
import { countRemainingFreeRuns } from '@/engines/access';
import { getNextPreferredDate } from '@/engines/schedule';
import type { LocalDate } from '@/types/common';
import { addDaysToDate, DAYS_PER_WEEK, getWeekStart } from '@/utils/localDate';

import type { RequestContext } from '../Dependencies';

/** Returns null with Premium, which has no quota. */
export async function loadRemainingFreeRuns(
  database: Database,
  { today, entitlement }: RequestContext,
): Promise<number | null> {
  if (entitlement.premiumActive) return null;
  return countRemainingFreeRuns(await listFreeRunDates(database, getWeekStart(today)), today);
}

/** Returns the next preferred date after `afterDate`, today or yesterday, on which the quota lets a session start. */
export async function loadNextSessionDate(
  database: Database,
  context: RequestContext,
  afterDate = context.today,
): Promise<LocalDate> {
  const { preferredDays } = await getStoredProfile(database);
  const isQuotaExhausted = (await loadRemainingFreeRuns(database, context)) === 0;
  const weekEnd = addDaysToDate(getWeekStart(context.today), DAYS_PER_WEEK - 1);
  return getNextPreferredDate(preferredDays, isQuotaExhausted ? weekEnd : afterDate);
}
