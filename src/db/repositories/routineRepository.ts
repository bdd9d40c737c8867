import { type Routine, routineSchema } from '@/types/routine';

import type { Database } from '../Database';
import { defineTable, selectFirstRecord } from '../table';

export const routineTable = defineTable({
  name: 'routines',
  schema: routineSchema,
  keyField: 'id',
  jsonFields: ['steps'],
});

export function findRoutine(database: Database, routineId: string): Promise<Routine | null> {
  return selectFirstRecord(database, routineTable, 'WHERE id = ?', [routineId]);
}
