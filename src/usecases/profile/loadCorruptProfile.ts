import { findProfile, findProfileFields } from '@/db/repositories/profileRepository';
import type { Profile } from '@/types/profile';

import type { Dependencies } from '../Dependencies';

/** Returns the valid fields of a corrupt profile. Returns null when the profile is valid or absent. */
export function loadCorruptProfile(dependencies: Dependencies): Promise<Partial<Profile> | null> {
  return dependencies.databaseQueue.read(async (database) =>
    (await findProfile(database)) ? null : findProfileFields(database),
  );
}
