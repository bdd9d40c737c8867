import { deleteWeightEntry, saveWeightEntry } from '@/db/repositories/weightRepository';
import { createRecordId } from '@/services/randomValues';
import type { WeightEntry } from '@/types/weight';

import { commitChange, createRequestContext, type Dependencies } from '../Dependencies';

/** Adds an entry, or edits the entry `id`. Either replaces another entry of `date`. */
export async function recordWeight(
  dependencies: Dependencies,
  { id = createRecordId(), date, valueKg }: Omit<WeightEntry, 'id'> & { id?: string },
): Promise<{ status: 'saved' | 'future_date' }> {
  if (date > createRequestContext(dependencies).today) return { status: 'future_date' };

  await commitChange(dependencies, async (database) => {
    await deleteWeightEntry(database, id);
    await saveWeightEntry(database, { id, date, valueKg });
  });
  return { status: 'saved' };
}
