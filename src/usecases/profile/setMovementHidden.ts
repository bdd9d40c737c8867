import { getProfile, saveProfile } from '@/db/repositories/profileRepository';

import { commitChange, type Dependencies } from '../Dependencies';

export function setMovementHidden(dependencies: Dependencies, movementId: string, isHidden: boolean): Promise<void> {
  return commitChange(dependencies, async (database) => {
    const profile = await getProfile(database);
    const otherIds = profile.hiddenMovementIds.filter((hiddenId) => hiddenId !== movementId);
    await saveProfile(database, { ...profile, hiddenMovementIds: isHidden ? [...otherIds, movementId] : otherIds });
  });
}
