import { type Profile, profileSchema } from '@/types/profile';

import type { Database } from '../Database';
import { defineTable, selectFirstRecord, upsertRecords } from '../table';

export const profileTable = defineTable({
  name: 'profiles',
  schema: profileSchema,
  keyField: 'id',
  jsonFields: ['goals', 'preferredDays', 'likedStyles', 'avoidedStyles', 'cautionAreas', 'hiddenMovementIds'],
});

/** Returns null before onboarding. */
export function findProfile(database: Database): Promise<Profile | null> {
  return selectFirstRecord(database, profileTable);
}

export async function getProfile(database: Database): Promise<Profile> {
  const profile = await findProfile(database);
  if (!profile) throw new Error('The profiles table has no valid row');
  return profile;
}

export function saveProfile(database: Database, profile: Profile): Promise<void> {
  return upsertRecords(database, profileTable, [profile]);
}
