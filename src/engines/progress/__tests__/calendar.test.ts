import { listDatesFrom } from '@/utils/localDate';

import { listMonthWeeks, shiftMonth } from '..';

describe.each(['UTC', 'America/Los_Angeles', 'America/Santiago', 'Pacific/Kiritimati'])('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  test.each([
    ['2027-01-31', 1, '2027-02-01'],
    ['2027-01-01', -1, '2026-12-01'],
    ['2026-12-15', 13, '2028-01-01'],
  ])('shifts %s by %d months to %s', (date, monthCount, expected) => {
    expect(shiftMonth(date, monthCount)).toBe(expected);
  });

  test.each([
    ['2027-02-01', 28, 4, 0],
    ['2027-08-01', 31, 6, 6],
    ['2027-09-01', 30, 5, 2],
    ['2028-02-01', 29, 5, 1],
  ])('lays out %s as %d days in %d weeks from column %d', (monthStart, dayCount, weekCount, columnIndex) => {
    const weeks = listMonthWeeks(monthStart);
    expect(weeks.flat().filter(Boolean)).toEqual(listDatesFrom(monthStart, dayCount));
    expect(weeks).toHaveLength(weekCount);
    expect(weeks[0].indexOf(monthStart)).toBe(columnIndex);
  });
});
