import { type Profile, profileSchema } from '@/types/profile';

import type { Database } from '../Database';
import { defineTable, selectFirstRecord, selectValidFields, upsertRecords } from '../table';

const profileTable = defineTable({
  name: 'profiles',
  schema: profileSchema,
  jsonFields: ['goals', 'preferredDays', 'likedStyles', 'avoidedStyles', 'cautionAreas', 'hiddenMovementIds'],
});

/** Returns null before onboarding, and when the row is corrupt. */
export function findProfile(database: Database): Promise<Profile | null> {
  return selectFirstRecord(database, profileTable);
}

/** Returns the fields that are valid, also of a corrupt row. Returns null only before onboarding. */
export function findProfileFields(database: Database): Promise<Partial<Profile> | null> {
  return selectValidFields(database, profileTable);
}

export async function getStoredProfile(database: Database): Promise<Profile> {
  const profile = await findProfile(database);
  if (!profile) throw new Error('The profiles table has no valid row');
  return profile;
}

/** Leaves one row, also when the stored row's id is corrupt. */
export async function replaceProfile(database: Database, profile: Profile): Promise<void> {
  await upsertRecords(database, profileTable, [profile]);
  await database.runAsync('DELETE FROM profiles WHERE id IS NOT ?', [profile.id]);
}
