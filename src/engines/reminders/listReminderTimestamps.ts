import { parseISO } from 'date-fns/parseISO';

import type { LocalDate } from '@/types/common';
import { addDaysToDate, DAYS_PER_WEEK, getWeekday, toLocalDate, toStartOfDay } from '@/utils/localDate';
import { MS_PER_MINUTE } from '@/utils/timeUnits';

interface ReminderTimestampsInput {
  /** Wall-clock time as `HH:mm`. */
  time: string;
  weekdays: number[];
  skippedDates: LocalDate[];
  now: number;
  maxCount: number;
}

/** Returns the first `maxCount` occurrences after `now` in the device's time zone, in ascending order. */
export function listReminderTimestamps(input: ReminderTimestampsInput): number[] {
  const { time, weekdays, now, maxCount } = input;
  const today = toLocalDate(now);
  const skippedDates = new Set(input.skippedDates.filter((date) => date >= today));
  // Enough days for a single weekday. The bound also ends the loop when `weekdays` is empty.
  const maxDayCount = (maxCount + skippedDates.size + 1) * DAYS_PER_WEEK;

  const timestamps: number[] = [];
  for (let dayOffset = 0; dayOffset < maxDayCount && timestamps.length < maxCount; dayOffset += 1) {
    const date = addDaysToDate(today, dayOffset);
    if (!weekdays.includes(getWeekday(date)) || skippedDates.has(date)) continue;
    const timestamp = toTimestamp(date, time);
    if (timestamp > now) timestamps.push(timestamp);
  }
  return timestamps;
}

/** A time that a clock change repeats is its first occurrence. One that it skips moves forward, within `date`. */
function toTimestamp(date: LocalDate, time: string): number {
  const lastMinuteOfDay = toStartOfDay(addDaysToDate(date, 1)).getTime() - MS_PER_MINUTE;
  return Math.min(parseISO(`${date}T${time}`).getTime(), lastMinuteOfDay);
}
