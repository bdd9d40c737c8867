import fc from 'fast-check';

import { calculateStreak } from '@/engines/progress';
import { snapshotSchema } from '@/types/snapshot';
import { addDaysToDate, getWeekday, listDatesFrom } from '@/utils/localDate';

import { createEmptySnapshot, listWeekDays, toSnapshotSteps } from '..';
import { createExampleInput, createExampleSnapshot, LINK_STATE, MONDAY } from './snapshotExamples';

const preferredDaysArbitrary = fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 });
const pastDateArbitrary = fc.integer({ min: -60, max: 0 }).map((offset) => addDaysToDate(MONDAY, offset));

describe('createSnapshot', () => {
  it('covers today and the next 14 days', () => {
    expect(createExampleSnapshot().days.map((day) => day.date)).toEqual(listDatesFrom(MONDAY, 15));
  });

  it('gives each day its state and the streak as it will stand', () => {
    const days = createExampleSnapshot().days.slice(0, 5);

    expect(days.map(({ state, streak }) => [state, streak])).toEqual([
      ['done', 1],
      ['rest', 1],
      ['session', 1],
      ['rest', 1],
      ['session', 0],
    ]);
  });

  it('holds a plan with its names and transitions', () => {
    expect(createExampleSnapshot().days[2].plan).toEqual({
      id: 'plan-2027-01-06',
      title: 'Core and calm',
      minutes: 20,
      steps: [
        expect.objectContaining({ movementId: 'mountain', side: 'none', transitionSec: 10, sec: 30 }),
        { movementId: 'bird-dog', name: 'Bird dog', side: 'left', phase: 'main', transitionSec: 15, sec: 40 },
        { movementId: 'bird-dog', name: 'Bird dog', side: 'right', phase: 'main', transitionSec: 5, sec: 40 },
      ],
    });
  });

  it('holds no plan for a rest day or a finished day', () => {
    const [monday, tuesday] = createExampleSnapshot().days;

    expect([monday.plan, tuesday.plan]).toEqual([null, null]);
  });

  it('marks a rest day with a log as done', () => {
    expect(createExampleSnapshot({ today: '2027-01-05', logDates: ['2027-01-05'] }).days[0].state).toBe('done');
  });

  it('keeps a preferred day as a session when it has no plan', () => {
    expect(createExampleSnapshot({ plans: [] }).days[2]).toMatchObject({ state: 'session', plan: null });
  });

  it('counts a streak of 5 years and lists only its last 28 days', () => {
    const startDate = addDaysToDate(MONDAY, -1825);
    const preferredDays = [0, 1, 2, 3, 4, 5, 6];

    const { days, streakHistory } = createExampleSnapshot({
      preferredDays,
      schedules: [{ startDate, preferredDays }],
      logDates: listDatesFrom(startDate, 1825),
    });

    expect([days[0].streak, days[1].streak]).toEqual([1825, 0]);
    expect(streakHistory.logDates).toHaveLength(28);
  });

  it('projects for each day the streak that the app calculates on that day', () => {
    const historyArbitrary = fc.record({
      logDates: fc.subarray(listDatesFrom(addDaysToDate(MONDAY, -60), 63)),
      quotaExhaustedDates: fc.array(pastDateArbitrary),
      schedules: fc.uniqueArray(fc.record({ startDate: pastDateArbitrary, preferredDays: preferredDaysArbitrary }), {
        minLength: 1,
        maxLength: 3,
        selector: (schedule) => schedule.startDate,
      }),
    });

    fc.assert(
      fc.property(historyArbitrary, (history) => {
        const input = createExampleInput(history);
        const { days } = createExampleSnapshot(input);

        expect(days.map((day) => day.streak)).toEqual(
          days.map((day) => calculateStreak({ ...input, today: day.date })),
        );
      }),
      { numRuns: 300 },
    );
  });

  it('names the first preferred day after each day as its next session', () => {
    fc.assert(
      fc.property(preferredDaysArbitrary, (preferredDays) => {
        for (const { date, nextSessionDate } of createExampleSnapshot({ preferredDays }).days) {
          const followingDates = listDatesFrom(addDaysToDate(date, 1), 7);
          expect(nextSessionDate).toBe(followingDates.find((next) => preferredDays.includes(getWeekday(next))));
        }
      }),
    );
  });

  it.each([
    ['a full', createExampleSnapshot()],
    ['an empty', createEmptySnapshot(LINK_STATE)],
  ])('creates %s snapshot with exactly the fields of its schema', (_, snapshot) => {
    expect(snapshotSchema.parse(JSON.parse(JSON.stringify(snapshot)))).toEqual(snapshot);
  });
});

describe('toSnapshotSteps', () => {
  it('names a movement that has left the catalog', () => {
    const [step] = toSnapshotSteps([{ movementId: 'removed', sec: 30, side: 'none', phase: 'main' }]);

    expect(step.name).toBe('Retired movement');
  });
});

describe('listWeekDays', () => {
  it('shows a missed session like a rest day', () => {
    const weekDays = listWeekDays(createExampleSnapshot(), '2027-01-07');

    expect(weekDays.map((day) => day.state)).toEqual(['done', 'rest', 'rest', 'rest', 'session', 'rest', 'rest']);
  });

  it('marks a log from before the first day of the snapshot', () => {
    const [monday] = listWeekDays(createExampleSnapshot({ today: '2027-01-08' }), '2027-01-10');

    expect(monday).toEqual({ date: MONDAY, state: 'done', isToday: false });
  });
});
