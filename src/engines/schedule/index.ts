import type { LocalDate } from '@/types/common';
import { addDaysToDate, DAYS_PER_WEEK, getWeekday } from '@/utils/localDate';

export function isPreferredDate(preferredDays: number[], date: LocalDate): boolean {
  return preferredDays.includes(getWeekday(date));
}

/** Returns the first preferred date after `date`. `preferredDays` must not be empty. */
export function getNextPreferredDate(preferredDays: number[], date: LocalDate): LocalDate {
  const weekday = getWeekday(date);
  const dayOffsets = preferredDays.map((day) => (day > weekday ? day - weekday : day - weekday + DAYS_PER_WEEK));
  return addDaysToDate(date, Math.min(...dayOffsets));
}
