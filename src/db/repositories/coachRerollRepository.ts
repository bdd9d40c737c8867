import { type CoachRerollCount, coachRerollCountSchema } from '@/types/coach';
import type { LocalDate } from '@/types/common';

import type { Database } from '../Database';
import { defineTable, selectFirstRecord, upsertRecords } from '../table';

export const coachRerollTable = defineTable({
  name: 'coach_reroll_counts',
  schema: coachRerollCountSchema,
});

export async function getRerollCount(database: Database, date: LocalDate): Promise<number> {
  return (await selectFirstRecord(database, coachRerollTable, 'WHERE date = ?', [date]))?.count ?? 0;
}

export function saveRerollCount(database: Database, rerollCount: CoachRerollCount): Promise<void> {
  return upsertRecords(database, coachRerollTable, [rerollCount]);
}
