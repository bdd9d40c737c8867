import { type Routine, routineSchema } from '@/types/routine';

import type { Database } from '../Database';
import { defineTable, selectFirstRecord, selectRecords, upsertRecords } from '../table';

export const routineTable = defineTable({
  name: 'routines',
  schema: routineSchema,
  jsonFields: ['steps'],
});

export function findRoutine(database: Database, routineId: string): Promise<Routine | null> {
  return selectFirstRecord(database, routineTable, 'WHERE id = ?', [routineId]);
}

/** Returns the routines, newest first. */
export function listRoutines(database: Database): Promise<Routine[]> {
  return selectRecords(database, routineTable, 'ORDER BY created_at DESC, rowid DESC');
}

export function saveRoutine(database: Database, routine: Routine): Promise<void> {
  return upsertRecords(database, routineTable, [routine]);
}

export async function deleteRoutine(database: Database, routineId: string): Promise<void> {
  await database.runAsync('DELETE FROM routines WHERE id = ?', [routineId]);
}
