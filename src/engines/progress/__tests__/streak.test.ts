import fc from 'fast-check';

import { addDaysToDate, getWeekday, getWeekStart, listDatesFrom } from '@/utils/localDate';

import { calculateStreak } from '..';

const [MON, TUE, WED, THU, FRI, SAT, SUN, NEXT_MON, , NEXT_WED] = listDatesFrom('2027-01-04', 10);
const MON_WED_FRI = [1, 3, 5];
const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

function getStreak(preferredDays, logDates, today, overrides = {}) {
  const schedules = [{ startDate: MON, preferredDays }];
  return calculateStreak({ logDates, schedules, quotaExhaustedDates: [], today, ...overrides });
}

describe.each(['UTC', 'America/Los_Angeles', 'America/Santiago', 'Pacific/Kiritimati'])('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  test.each([
    ['a rest day keeps the streak', MON_WED_FRI, [MON, WED], [], THU, 2],
    ['a missed day can still be made up', MON_WED_FRI, [MON], [], THU, 1],
    ['a window that ended without a log resets it', MON_WED_FRI, [MON], [], FRI, 0],
    ['a log on a rest day makes up a missed day', MON_WED_FRI, [MON, THU], [], FRI, 2],
    ['a window after the quota was used up is exempt', MON_WED_FRI, [MON, WED], [WED], NEXT_MON, 2],
    ['two logs on one date count once', EVERY_DAY, [MON, MON, TUE], [], WED, 2],
    ['a missed day of a daily schedule resets it', EVERY_DAY, [MON, TUE], [], THU, 0],
  ])('%s', (_, preferredDays, logDates, quotaExhaustedDates, today, expected) => {
    expect(getStreak(preferredDays, logDates, today, { quotaExhaustedDates })).toBe(expected);
  });

  test('counts every day of a year with its daylight saving changes', () => {
    expect(getStreak(EVERY_DAY, listDatesFrom(MON, 365), addDaysToDate(MON, 365))).toBe(365);
  });
});

test('a used-up quota exempts no window of the next week', () => {
  expect(getStreak(MON_WED_FRI, [MON, WED], NEXT_WED, { quotaExhaustedDates: [WED] })).toBe(0);
});

test('a quota used up after the first day of a window does not exempt it', () => {
  expect(getStreak(MON_WED_FRI, [MON], FRI, { quotaExhaustedDates: [THU] })).toBe(0);
});

test('a used-up quota exempts the rest of an ISO week that spans two years', () => {
  const schedules = [{ startDate: '2026-12-28', preferredDays: EVERY_DAY }];
  const logDates = ['2026-12-28', '2026-12-29'];
  expect(calculateStreak({ logDates, schedules, quotaExhaustedDates: ['2026-12-29'], today: MON })).toBe(2);
});

test('a log dated after today, as after westward travel, still counts', () => {
  expect(getStreak(EVERY_DAY, [MON, TUE], MON)).toBe(2);
});

describe('a schedule change', () => {
  function getStreakAfterChange(startDate, preferredDays, logDates, today) {
    const schedules = [
      { startDate: MON, preferredDays: MON_WED_FRI },
      { startDate, preferredDays },
    ];
    return calculateStreak({ logDates, schedules, quotaExhaustedDates: [], today });
  }

  test('does not turn past rest days into missed days', () => {
    expect(getStreakAfterChange(SAT, EVERY_DAY, [MON, WED, FRI, SAT], SUN)).toBe(4);
  });

  test('exempts the window that is open', () => {
    expect(getStreakAfterChange(THU, [6], [MON], SAT)).toBe(1);
  });

  test('does not exempt a window that ended the day before', () => {
    expect(getStreakAfterChange(FRI, [6], [MON], FRI)).toBe(0);
  });

  test('applies the new preferred days from its start date', () => {
    expect(getStreakAfterChange(THU, EVERY_DAY, [MON, WED, THU], SAT)).toBe(0);
  });
});

const dateArbitrary = fc.integer({ min: 0, max: 27 }).map((offset) => addDaysToDate(MON, offset));
const preferredDaysArbitrary = fc.subarray(EVERY_DAY, { minLength: 1 });
const logDatesArbitrary = fc.array(dateArbitrary, { maxLength: 40, size: 'max' });
const LAST_DATE = addDaysToDate(MON, 27);

test('agrees with a counter that is updated day by day', () => {
  fc.assert(
    fc.property(
      preferredDaysArbitrary,
      logDatesArbitrary,
      fc.array(dateArbitrary, { maxLength: 3 }),
      (preferredDays, logDates, quotaExhaustedDates) => {
        let expected = 0;
        let isLogDue = false;
        for (const today of listDatesFrom(MON, 28)) {
          if (preferredDays.includes(getWeekday(today))) {
            if (isLogDue) expected = 0;
            isLogDue = !quotaExhaustedDates.some((date) => date >= getWeekStart(today) && date <= today);
          }
          if (logDates.includes(today)) {
            expected++;
            isLogDue = false;
          }
        }
        expect(getStreak(preferredDays, logDates, LAST_DATE, { quotaExhaustedDates })).toBe(expected);
      },
    ),
    { numRuns: 500 },
  );
});

test('another log never shortens the streak', () => {
  fc.assert(
    fc.property(preferredDaysArbitrary, logDatesArbitrary, dateArbitrary, (preferredDays, logDates, addedDate) => {
      const previousStreak = getStreak(preferredDays, logDates, LAST_DATE);
      expect(getStreak(preferredDays, [...logDates, addedDate], LAST_DATE)).toBeGreaterThanOrEqual(previousStreak);
    }),
  );
});
