import { addDays } from 'date-fns/addDays';
import { getDay } from 'date-fns/getDay';
import { isSameISOWeek } from 'date-fns/isSameISOWeek';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import fc from 'fast-check';

import {
  addDaysToDate,
  fromEpochDay,
  getWeekday,
  getWeekIndex,
  getWeekStart,
  toLocalDate,
  toStartOfDay,
} from '../localDate';

const dateArbitrary = fc.integer({ min: 18_000, max: 25_000 }).map(fromEpochDay);

describe.each(['America/Los_Angeles', 'America/Santiago', 'Europe/Berlin', 'Pacific/Kiritimati'])(
  'in %s',
  (timeZone) => {
    beforeEach(() => setTimeZone(timeZone));

    test('day arithmetic agrees with date-fns', () => {
      fc.assert(
        fc.property(dateArbitrary, fc.integer({ min: -400, max: 400 }), (date, dayCount) => {
          expect(addDaysToDate(date, dayCount)).toBe(toLocalDate(addDays(toStartOfDay(date), dayCount).getTime()));
        }),
      );
    });

    test('weekdays and ISO weeks agree with date-fns', () => {
      fc.assert(
        fc.property(dateArbitrary, fc.integer({ min: -8, max: 8 }), (date, dayCount) => {
          const otherDate = addDaysToDate(date, dayCount);
          expect(getWeekday(date)).toBe(getDay(toStartOfDay(date)));
          expect(getWeekStart(date)).toBe(toLocalDate(startOfISOWeek(toStartOfDay(date)).getTime()));
          expect(getWeekIndex(date) === getWeekIndex(otherDate)).toBe(
            isSameISOWeek(toStartOfDay(date), toStartOfDay(otherDate)),
          );
        }),
      );
    });

    test('the last minute of a day has the date of that day', () => {
      expect(toLocalDate(new Date('2027-01-10T23:59').getTime())).toBe('2027-01-10');
    });
  },
);
