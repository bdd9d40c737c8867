import { weightTable } from '@/db/repositories/weightRepository';
import { upsertRecords } from '@/db/table';
import { readSettings } from '@/storage/settingsStorage';
import type { LocalDate } from '@/types/common';
import type { WeightEntry } from '@/types/weight';
import { restoreBackup } from '@/usecases/backup/restoreBackup';
import { commitChange, createRequestContext, type Dependencies } from '@/usecases/Dependencies';
import { addDaysToDate } from '@/utils/localDate';
import { createRandom } from '@/utils/seededRandom';

import { createSampleBackup } from './sampleBackup';

interface SampleHistory {
  label: string;
  dayCount: number;
  preferredDays: number[];
  weightEntryCount: number;
  weightIntervalDays: number;
}

export const SAMPLE_HISTORIES: SampleHistory[] = [
  { label: '7 weeks', dayCount: 49, preferredDays: [1, 2, 3, 5], weightEntryCount: 9, weightIntervalDays: 6 },
  {
    label: '5 years',
    dayCount: 1825,
    preferredDays: [0, 1, 2, 3, 4, 5, 6],
    weightEntryCount: 260,
    weightIntervalDays: 7,
  },
  { label: '10 years', dayCount: 3650, preferredDays: [1, 3, 5], weightEntryCount: 3650, weightIntervalDays: 1 },
];

/** Replaces all data except the settings with `history`. */
export async function loadSampleHistory(dependencies: Dependencies, history: SampleHistory): Promise<void> {
  const { today } = createRequestContext(dependencies);
  const backup = createSampleBackup({ ...history, today });

  await commitChange(dependencies, async (database) => {
    await database.runAsync(`DELETE FROM ${weightTable.name}`, []);
    await upsertRecords(database, weightTable, createWeightEntries(today, history));
  });
  await restoreBackup(dependencies, { ...backup, settings: readSettings(dependencies.keyValueStore) });
}

/** The values follow a slow wave with daily noise. */
function createWeightEntries(today: LocalDate, { weightEntryCount, weightIntervalDays }: SampleHistory): WeightEntry[] {
  const random = createRandom('sample weight');
  return Array.from({ length: weightEntryCount }, (_, index) => {
    const elapsedDayCount = 1 + index * weightIntervalDays;
    const valueKg = 64.5 + 2 * Math.sin(elapsedDayCount / 400) + 0.5 * Math.sin(elapsedDayCount / 58) + random() * 0.8;
    return { id: `sample-weight-${index}`, date: addDaysToDate(today, -elapsedDayCount), valueKg };
  });
}
