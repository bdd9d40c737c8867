import fs from 'node:fs';
import path from 'node:path';

import { calculateStreak } from '@/engines/progress';
import { createEmptySnapshot, toSnapshotSteps } from '@/engines/snapshot';
import {
  createExampleInput,
  createExampleSnapshot,
  EXAMPLE_STEPS,
  LINK_STATE,
  MONDAY,
} from '@/engines/snapshot/__tests__/snapshotExamples';
import { getDayContent } from '@/services/widgets/dayContent';
import { watchCompletionSchema } from '@/types/watch';
import { listDatesFrom } from '@/utils/localDate';

import { createWatchCompletion } from '../../dev/fakeWatchService';

const FIXTURE_DIRECTORY = path.join(__dirname, '../fixtures/snapshot');
const WEDNESDAY_MORNING = Date.parse('2027-01-06T08:00:00-05:00');
const COMPLETION_ID = '6f1c2a9e-3b7d-4c58-9a10-5e2f8d4b7c31';

/** The last day has no plan, so that every kind of content occurs. */
function createSnapshotFixture() {
  return createExampleSnapshot({ plans: createExampleInput().plans.slice(0, -1) });
}

function createDayContentsFixture() {
  const snapshotJson = JSON.stringify(createSnapshotFixture());
  return listDatesFrom(MONDAY, 16).map((date) => {
    const { weekDays, ...content } = getDayContent(snapshotJson, date);
    return { date, ...content, week: weekDays.map((day) => `${day.initial}:${day.state}`).join(' ') };
  });
}

/** The app's streak on each day of a snapshot, for every subset of some dates on which the watch finished a session. */
function createPendingStreaksFixture() {
  const input = createExampleInput({
    plans: [],
    schedules: [
      { startDate: '2026-11-02', preferredDays: [0, 1, 2, 3, 4, 5, 6] },
      { startDate: '2026-12-27', preferredDays: [1, 3, 5] },
    ],
    logDates: [...listDatesFrom('2026-11-20', 37), '2026-12-28', '2027-01-01', MONDAY],
    quotaExhaustedDates: [MONDAY],
  });
  const { days, streakHistory } = createExampleSnapshot(input);
  const pendingDateSubsets = ['2026-12-31', MONDAY, '2027-01-11', '2027-01-14', '2027-01-15'].reduce<string[][]>(
    (subsets, date) => subsets.flatMap((subset) => [subset, [...subset, date]]),
    [[]],
  );
  const cases = pendingDateSubsets.map((pendingDates) => {
    const logDates = [...input.logDates, ...pendingDates];
    return {
      pendingDates,
      streaks: days.map((day) => calculateStreak({ ...input, logDates, today: day.date })).join(' '),
    };
  });
  return { streakHistory, dates: days.map((day) => day.date), cases };
}

const FIXTURES = {
  snapshot: createSnapshotFixture,
  'empty-snapshot': () => createEmptySnapshot({ ...LINK_STATE, datasetId: 'dataset-2' }),
  'day-contents': createDayContentsFixture,
  'pending-streaks': createPendingStreaksFixture,
  'phone-run': () => ({
    version: 1,
    sentAt: WEDNESDAY_MORNING,
    run: { steps: toSnapshotSteps(EXAMPLE_STEPS), stepIndex: 1, elapsedSec: 27.5, isPaused: false },
  }),
  completion: () =>
    watchCompletionSchema.parse({
      ...createWatchCompletion(createSnapshotFixture(), WEDNESDAY_MORNING),
      id: COMPLETION_ID,
    }),
};

// After a change of the format, run this file with UPDATE_FIXTURES=1, and then the Swift tests.
it.each(Object.entries(FIXTURES))(
  'keeps the Swift fixture %s.json equal to the TypeScript output',
  (name, createValue) => {
    const filePath = path.join(FIXTURE_DIRECTORY, `${name}.json`);
    const value = createValue();
    if (process.env.UPDATE_FIXTURES) fs.writeFileSync(filePath, `${JSON.stringify(value, null, 2)}\n`);

    expect(JSON.parse(fs.readFileSync(filePath, 'utf8'))).toEqual(value);
  },
);
