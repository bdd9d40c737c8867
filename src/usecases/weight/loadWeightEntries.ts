import { findWeightEntryOnDate, listNewestWeightEntries } from '@/db/repositories/weightRepository';
import type { LocalDate } from '@/types/common';
import type { WeightEntry } from '@/types/weight';

import type { Dependencies } from '../Dependencies';

export function loadNewestWeightEntries(dependencies: Dependencies, maxCount: number): Promise<WeightEntry[]> {
  return dependencies.databaseQueue.read((database) => listNewestWeightEntries(database, maxCount));
}

export function loadWeightEntryOnDate(dependencies: Dependencies, date: LocalDate): Promise<WeightEntry | null> {
  return dependencies.databaseQueue.read((database) => findWeightEntryOnDate(database, date));
}
