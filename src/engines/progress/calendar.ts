import type { LocalDate } from '@/types/common';
import { addDaysToDate, DAYS_PER_WEEK, fromEpochDay, getWeekStart, listDatesFrom } from '@/utils/localDate';
import { MS_PER_DAY } from '@/utils/timeUnits';

export function getMonthStart(date: LocalDate): LocalDate {
  return `${date.slice(0, 7)}-01`;
}

/** Returns the first day of the month that is `monthCount` months after the month of `date`. */
export function shiftMonth(date: LocalDate, monthCount: number): LocalDate {
  const [year, month] = date.split('-').map(Number);
  return fromEpochDay(Date.UTC(year, month - 1 + monthCount) / MS_PER_DAY);
}

/** Returns the ISO weeks of the month that starts on `monthStart`, with null for the days of adjacent months. */
export function listMonthWeeks(monthStart: LocalDate): (LocalDate | null)[][] {
  const nextMonthStart = shiftMonth(monthStart, 1);
  const weeks: (LocalDate | null)[][] = [];
  for (let monday = getWeekStart(monthStart); monday < nextMonthStart; monday = addDaysToDate(monday, DAYS_PER_WEEK)) {
    weeks.push(listDatesFrom(monday, DAYS_PER_WEEK).map((date) => (getMonthStart(date) === monthStart ? date : null)));
  }
  return weeks;
}
