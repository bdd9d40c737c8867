import { deleteWeightEntry } from '@/db/repositories/weightRepository';

import { commitChange, type Dependencies } from '../Dependencies';

export function removeWeight(dependencies: Dependencies, entryId: string): Promise<void> {
  return commitChange(dependencies, (database) => deleteWeightEntry(database, entryId));
}
