import { type WeightEntry, weightEntrySchema } from '@/types/weight';

import type { Database } from '../Database';
import { defineTable, selectFirstRecord } from '../table';

export const weightTable = defineTable({ name: 'weight_entries', schema: weightEntrySchema, keyField: 'id' });

export function findNewestWeightEntry(database: Database): Promise<WeightEntry | null> {
  return selectFirstRecord(database, weightTable, 'ORDER BY date DESC LIMIT 1');
}
