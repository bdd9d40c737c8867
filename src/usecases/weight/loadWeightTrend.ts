import { findNewestWeightEntry, listWeightEntriesFrom } from '@/db/repositories/weightRepository';
import { buildWeightTrend, type WeightTrend } from '@/engines/weight';
import { readSettings } from '@/storage/settingsStorage';
import { addDaysToDate } from '@/utils/localDate';

import type { Dependencies } from '../Dependencies';

/**
 * Returns the trend of the `dayCount` days up to the newest entry, or of all entries when `dayCount` is null.
 * Returns null without Premium, and without entries.
 */
export async function loadWeightTrend(
  dependencies: Dependencies,
  dayCount: number | null,
): Promise<WeightTrend | null> {
  if (!dependencies.getEntitlement().premiumActive) return null;

  const entries = await dependencies.databaseQueue.read(async (database) => {
    const newestEntry = await findNewestWeightEntry(database);
    if (!newestEntry || dayCount === null) return listWeightEntriesFrom(database);
    return listWeightEntriesFrom(database, addDaysToDate(newestEntry.date, -dayCount));
  });
  return buildWeightTrend(entries, readSettings(dependencies.keyValueStore).units);
}
