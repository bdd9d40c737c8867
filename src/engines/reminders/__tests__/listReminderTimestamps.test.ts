import { lightFormat } from 'date-fns/lightFormat';
import fc from 'fast-check';

import { getWeekday, listDatesFrom, toLocalDate } from '@/utils/localDate';
import { MS_PER_HOUR } from '@/utils/timeUnits';

import { listReminderTimestamps } from '..';

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

const formatLocalTime = (timestamp) => lightFormat(timestamp, 'yyyy-MM-dd HH:mm');

function listTimestamps(localNow, changes = {}) {
  const now = new Date(localNow).getTime();
  return listReminderTimestamps({ time: '18:00', weekdays: EVERY_DAY, skippedDates: [], maxCount: 2, now, ...changes });
}

test('lists the chosen weekdays from today', () => {
  expect(listTimestamps('2027-01-04T07:30', { weekdays: [5, 1, 0], maxCount: 4 }).map(formatLocalTime)).toEqual([
    '2027-01-04 18:00',
    '2027-01-08 18:00',
    '2027-01-10 18:00',
    '2027-01-11 18:00',
  ]);
});

test('omits today once its time has come', () => {
  expect(listTimestamps('2027-01-04T18:00', { maxCount: 1 }).map(formatLocalTime)).toEqual(['2027-01-05 18:00']);
});

test('skipped dates do not shorten the list', () => {
  const changes = { weekdays: [1], skippedDates: ['2027-01-11', '2027-01-18'] };
  expect(listTimestamps('2027-01-04T19:00', changes).map(toLocalDate)).toEqual(['2027-01-25', '2027-02-01']);
});

test.each([{ weekdays: [] }, { maxCount: 0 }])('%j gives an empty list', (changes) => {
  expect(listTimestamps('2027-01-04T07:30', changes)).toEqual([]);
});

test.each([
  ['America/New_York', '2027-03-13', 23],
  ['America/New_York', '2027-11-06', 25],
  ['Europe/Berlin', '2027-03-27', 23],
  ['Europe/London', '2027-10-30', 25],
  ['Australia/Sydney', '2027-04-03', 25],
  ['Australia/Lord_Howe', '2027-10-02', 23.5],
  ['America/Santiago', '2027-09-04', 23],
  ['Asia/Kathmandu', '2027-03-13', 24],
])('in %s, 18:00 on %s and on the next day are %d hours apart', (timeZone, date, expectedHours) => {
  setTimeZone(timeZone);
  const [first, second] = listTimestamps(`${date}T12:00`);

  expect(formatLocalTime(first)).toBe(`${date} 18:00`);
  expect(lightFormat(second, 'HH:mm')).toBe('18:00');
  expect((second - first) / MS_PER_HOUR).toBe(expectedHours);
});

test.each([
  ['America/New_York', '2027-03-13T12:00', '02:30', ['2027-03-14 03:30', '2027-03-15 02:30']],
  ['America/Santiago', '2027-09-04T12:00', '00:15', ['2027-09-05 01:15', '2027-09-06 00:15']],
  ['America/Nuuk', '2027-03-27T12:00', '23:30', ['2027-03-27 22:59', '2027-03-28 23:30']],
])('in %s, a time that the clock skips after %s fires on its own date', (timeZone, localNow, time, expectedTimes) => {
  setTimeZone(timeZone);
  expect(listTimestamps(localNow, { time }).map(formatLocalTime)).toEqual(expectedTimes);
});

test('a time that the clock repeats does not fire again in the repeated hour', () => {
  const timestamps = listTimestamps('2027-11-07T01:10-05:00', { time: '01:30', maxCount: 1 });
  expect(timestamps.map(formatLocalTime)).toEqual(['2027-11-08 01:30']);
});

test('in any zone, the result is the next unskipped weekdays at the wall-clock time', () => {
  const inputs = fc.record({
    timeZone: fc.constantFrom('America/Los_Angeles', 'Europe/Berlin', 'Pacific/Chatham', 'Pacific/Kiritimati'),
    now: fc.integer({ min: Date.parse('2026-01-01'), max: Date.parse('2030-01-01') }),
    // None of these zones changes its clock at these times.
    time: fc.constantFrom('00:00', '05:45', '12:00', '23:59'),
    weekdays: fc.subarray(EVERY_DAY, { minLength: 1 }),
    skippedOffsets: fc.array(fc.nat(20), { maxLength: 5 }),
    maxCount: fc.nat(20),
  });

  fc.assert(
    fc.property(inputs, ({ timeZone, now, time, weekdays, skippedOffsets, maxCount }) => {
      setTimeZone(timeZone);
      const dates = listDatesFrom(toLocalDate(now), 200);
      const skippedDates = skippedOffsets.map((offset) => dates[offset]);
      const expectedTimes = dates
        .filter((date) => weekdays.includes(getWeekday(date)) && !skippedDates.includes(date))
        .map((date) => `${date} ${time}`)
        .filter((localTime) => localTime > formatLocalTime(now))
        .slice(0, maxCount);

      const timestamps = listReminderTimestamps({ time, weekdays, skippedDates, now, maxCount });
      expect(timestamps.map(formatLocalTime)).toEqual(expectedTimes);
    }),
  );
});
