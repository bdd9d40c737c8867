import type { Database } from '@/db/Database';
import { findProfile, saveProfile } from '@/db/repositories/profileRepository';
import { deleteSchedulesFrom, listSchedules, saveSchedule } from '@/db/repositories/scheduleRepository';
import { createId, createSeed } from '@/services/randomValues';
import { type Preferences, preferencesSchema, type Schedule } from '@/types/profile';

import { commitChange, createRequestContext, type Dependencies } from '../Dependencies';

/** Creates the profile, or updates its answers. Daily plans follow the next time that they are loaded. */
export function savePreferences(dependencies: Dependencies, preferences: Preferences): Promise<void> {
  const { now, today } = createRequestContext(dependencies);
  const preferredDays = [...new Set(preferences.preferredDays)].sort();

  return commitChange(dependencies, async (database) => {
    const storedProfile = await findProfile(database);
    const baseProfile = storedProfile ?? { id: createId(), hiddenMovementIds: [], seed: createSeed(), createdAt: now };
    const hasLevelChanged = storedProfile !== null && storedProfile.level !== preferences.level;
    const levelChangedAt = hasLevelChanged ? now : (storedProfile?.levelChangedAt ?? 0);
    await saveProfile(database, {
      ...baseProfile,
      ...preferencesSchema.parse(preferences),
      preferredDays,
      levelChangedAt,
    });
    await recordSchedule(database, { startDate: today, preferredDays });
  });
}

/** Adds `schedule` only if it differs from the one before it, because a change exempts the open streak window. */
async function recordSchedule(database: Database, schedule: Schedule): Promise<void> {
  await deleteSchedulesFrom(database, schedule.startDate);
  const previousSchedule = (await listSchedules(database)).at(-1);
  if (previousSchedule?.preferredDays.join() !== schedule.preferredDays.join()) await saveSchedule(database, schedule);
}
