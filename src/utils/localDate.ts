import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import type { LocalDate } from '@/types/common';

import { MS_PER_DAY } from './timeUnits';

export const DAYS_PER_WEEK = 7;
/** Weekday numbers in the order of an ISO week. */
export const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 0] as const;

/** 1970-01-01 was a Thursday. */
const EPOCH_WEEKDAY = 4;

/** Returns the date of `timestamp` in the device's time zone. */
export function toLocalDate(timestamp: number): LocalDate {
  return lightFormat(timestamp, 'yyyy-MM-dd');
}

/** Returns the start of `date` in the device's time zone. */
export function toStartOfDay(date: LocalDate): Date {
  return parseISO(date);
}

/** Returns the number of days since 1970-01-01. Day arithmetic on it is independent of time zones. */
export function toEpochDay(date: LocalDate): number {
  return Date.parse(date) / MS_PER_DAY;
}

export function fromEpochDay(epochDay: number): LocalDate {
  return new Date(epochDay * MS_PER_DAY).toISOString().slice(0, 10);
}

export function addDaysToDate(date: LocalDate, dayCount: number): LocalDate {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

/** The result is negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return toEpochDay(endDate) - toEpochDay(startDate);
}

export function getEpochDayWeekday(epochDay: number): number {
  return (((epochDay + EPOCH_WEEKDAY) % DAYS_PER_WEEK) + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}

/** Returns 0 to 6, with Sunday as 0. */
export function getWeekday(date: LocalDate): number {
  return getEpochDayWeekday(toEpochDay(date));
}

export function getEpochDayWeekStart(epochDay: number): number {
  const daysSinceMonday = (getEpochDayWeekday(epochDay) + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  return epochDay - daysSinceMonday;
}

/** Returns the Monday of the ISO week that contains `date`. */
export function getWeekStart(date: LocalDate): LocalDate {
  return fromEpochDay(getEpochDayWeekStart(toEpochDay(date)));
}

export function listDatesFrom(startDate: LocalDate, dayCount: number): LocalDate[] {
  return Array.from({ length: dayCount }, (_, offset) => addDaysToDate(startDate, offset));
}

/** Returns a number that is equal for the dates of one ISO week, and grows by 1 each Monday. */
export function getWeekIndex(date: LocalDate): number {
  return Math.floor((toEpochDay(date) + EPOCH_WEEKDAY - 1) / DAYS_PER_WEEK);
}
