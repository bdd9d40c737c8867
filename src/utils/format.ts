import { getLocales } from 'expo-localization';

import type { LocalDate } from '@/types/common';

import { addDaysToDate } from './localDate';
import { SEC_PER_MINUTE } from './timeUnits';

const DATE_FORMATS = {
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  weekdayInitial: { weekday: 'narrow' },
  weekdayMonthDay: { weekday: 'long', month: 'short', day: 'numeric' },
  monthDay: { month: 'short', day: 'numeric' },
  monthDayYear: { month: 'short', day: 'numeric', year: 'numeric' },
  monthYear: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateFormat = keyof typeof DATE_FORMATS;

const REFERENCE_SUNDAY = '2023-01-01';

// Constructing an Intl formatter costs far more than using one.
const dateFormatters = new Map<string, Intl.DateTimeFormat>();
const numberFormatters = new Map<string, Intl.NumberFormat>();

// getLocales is a native call, and one screen formats dozens of values.
let cachedLanguageTag: string | undefined;

export function getLanguageTag(): string {
  cachedLanguageTag ??= getLocales()[0].languageTag;
  return cachedLanguageTag;
}

/** Call at launch and on return to the foreground, because Android keeps the app running when its locale changes. */
export function clearLanguageTagCache(): void {
  cachedLanguageTag = undefined;
}

export function formatDate(date: LocalDate, format: DateFormat): string {
  const formatter = getFormatter(dateFormatters, format, (languageTag) => {
    // The week strip and the month grid are Gregorian, also in a locale whose default calendar is not.
    return new Intl.DateTimeFormat(languageTag, { ...DATE_FORMATS[format], calendar: 'gregory', timeZone: 'UTC' });
  });
  return formatter.format(Date.parse(date));
}

/** `weekday` is 0 to 6, with Sunday as 0. */
export function formatWeekday(weekday: number, format: 'weekday' | 'weekdayShort' | 'weekdayInitial'): string {
  return formatDate(addDaysToDate(REFERENCE_SUNDAY, weekday), format);
}

export function formatDayOfMonth(date: LocalDate): string {
  return formatNumber(Number(date.slice(-2)));
}

export function formatNumber(value: number, fractionDigits = 0): string {
  const formatter = getFormatter(numberFormatters, String(fractionDigits), (languageTag) => {
    return new Intl.NumberFormat(languageTag, {
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
  });
  return formatter.format(value);
}

/** Rounds to whole minutes, and never shows time that was played as 0. */
export function formatMinutes(minutes: number): string {
  return formatNumber(minutes > 0 ? Math.max(1, minutes) : 0);
}

/** Returns "1 step" or "2 steps". `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatTwoDigits(value: number): string {
  return formatNumber(value).padStart(2, formatNumber(0));
}

/** Returns `totalSec`, an integer, as "m:ss". */
export function formatDuration(totalSec: number): string {
  return `${formatNumber(Math.floor(totalSec / SEC_PER_MINUTE))}:${formatTwoDigits(totalSec % SEC_PER_MINUTE)}`;
}

function getFormatter<Formatter>(
  cache: Map<string, Formatter>,
  formatName: string,
  createFormatter: (languageTag: string) => Formatter,
): Formatter {
  const languageTag = getLanguageTag();
  const cacheKey = `${languageTag} ${formatName}`;
  const formatter = cache.get(cacheKey) ?? createFormatter(languageTag);
  cache.set(cacheKey, formatter);
  return formatter;
}
