import { listNewestFeedback } from '@/db/repositories/logRepository';
import { findProfile, getStoredProfile } from '@/db/repositories/profileRepository';
import { getOfferedLevel, LEVEL_OFFER_ANSWER_COUNT } from '@/engines/plan';
import { readLevelOfferDismissedAt, writeLevelOfferDismissedAt } from '@/storage/coachStorage';
import type { Level } from '@/types/movement';
import { savePreferences } from '@/usecases/profile/savePreferences';

import type { Dependencies } from '../Dependencies';

/** Returns the level to offer, or null. Only answers since the last level change and the last dismissal count. */
export function loadLevelOffer(dependencies: Dependencies): Promise<Level | null> {
  return dependencies.databaseQueue.read(async (database) => {
    const profile = await findProfile(database);
    if (!profile) return null;
    const startTimestamp = Math.max(profile.levelChangedAt, readLevelOfferDismissedAt(dependencies.keyValueStore));
    return getOfferedLevel(profile.level, await listNewestFeedback(database, LEVEL_OFFER_ANSWER_COUNT, startTimestamp));
  });
}

export async function acceptLevelOffer(dependencies: Dependencies, level: Level): Promise<void> {
  const profile = await dependencies.databaseQueue.read(getStoredProfile);
  await savePreferences(dependencies, { ...profile, level });
}

export function dismissLevelOffer(dependencies: Dependencies): void {
  writeLevelOfferDismissedAt(dependencies.keyValueStore, dependencies.clock.getNow());
  dependencies.refreshDerivedData();
}
