import { getStoredProfile, replaceProfile } from '@/db/repositories/profileRepository';

import { commitChange, type Dependencies } from '../Dependencies';

export function setMovementHidden(dependencies: Dependencies, movementId: string, isHidden: boolean): Promise<void> {
  return commitChange(dependencies, async (database) => {
    const profile = await getStoredProfile(database);
    const otherIds = profile.hiddenMovementIds.filter((hiddenId) => hiddenId !== movementId);
    await replaceProfile(database, { ...profile, hiddenMovementIds: isHidden ? [...otherIds, movementId] : otherIds });
  });
}
