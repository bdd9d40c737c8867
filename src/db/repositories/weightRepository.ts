import type { LocalDate } from '@/types/common';
import { type WeightEntry, weightEntrySchema } from '@/types/weight';

import type { Database } from '../Database';
import { defineTable, selectFirstRecord, selectLimitedRecords, selectRecords, upsertRecords } from '../table';

export const weightTable = defineTable({ name: 'weight_entries', schema: weightEntrySchema });

export async function findNewestWeightEntry(database: Database): Promise<WeightEntry | null> {
  return (await listNewestWeightEntries(database, 1)).at(0) ?? null;
}

export function findWeightEntryOnDate(database: Database, date: LocalDate): Promise<WeightEntry | null> {
  return selectFirstRecord(database, weightTable, 'WHERE date = ?', [date]);
}

export function listNewestWeightEntries(database: Database, maxCount: number): Promise<WeightEntry[]> {
  return selectLimitedRecords(database, weightTable, maxCount, 'ORDER BY date DESC');
}

/** Returns the entries from `startDate` on, or from the first one, oldest first. */
export function listWeightEntriesFrom(database: Database, startDate: LocalDate = ''): Promise<WeightEntry[]> {
  return selectRecords(database, weightTable, 'WHERE date >= ? ORDER BY date', [startDate]);
}

/** Replaces a stored entry of the same date. */
export function saveWeightEntry(database: Database, entry: WeightEntry): Promise<void> {
  return upsertRecords(database, weightTable, [entry]);
}

export async function deleteWeightEntry(database: Database, entryId: string): Promise<void> {
  await database.runAsync('DELETE FROM weight_entries WHERE id = ?', [entryId]);
}
