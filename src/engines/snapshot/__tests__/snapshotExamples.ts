import { getNextPreferredDate } from '@/engines/schedule';
import type { Step } from '@/types/plan';
import { listDatesFrom } from '@/utils/localDate';

import { createSnapshot, SNAPSHOT_DAY_COUNT, type SnapshotInput } from '../createSnapshot';

export const MONDAY = '2027-01-04';
export const LINK_STATE = { datasetId: 'dataset-1', acknowledgedCompletionIds: [] };

export const EXAMPLE_STEPS: Step[] = [
  { movementId: 'mountain', sec: 30, side: 'none', phase: 'warm_up' },
  { movementId: 'bird-dog', sec: 40, side: 'left', phase: 'main' },
  { movementId: 'bird-dog', sec: 40, side: 'right', phase: 'main' },
];

/** A Monday, Wednesday and Friday plan that starts on MONDAY, whose session is done. */
export function createExampleInput(overrides: Partial<SnapshotInput> = {}): SnapshotInput {
  const today = overrides.today ?? MONDAY;
  const preferredDays = overrides.preferredDays ?? [1, 3, 5];
  return {
    today,
    preferredDays,
    nextSessionDate: getNextPreferredDate(preferredDays, today),
    schedules: [{ startDate: MONDAY, preferredDays }],
    logDates: [MONDAY],
    quotaExhaustedDates: [],
    plans: listDatesFrom(today, SNAPSHOT_DAY_COUNT).map((date) => ({
      id: `plan-${date}`,
      date,
      title: 'Core and calm',
      estMinutes: 20,
      steps: EXAMPLE_STEPS,
    })),
    ...overrides,
  };
}

export function createExampleSnapshot(overrides: Partial<SnapshotInput> = {}) {
  return createSnapshot(createExampleInput(overrides), LINK_STATE);
}
