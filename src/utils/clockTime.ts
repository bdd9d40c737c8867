import { getCalendars } from 'expo-localization';

import { getLanguageTag } from './format';

/** Returns the wall-clock time as `HH:mm`. */
export function toClockTime(hour: number, minute: number): string {
  return [hour, minute].map((value) => String(value).padStart(2, '0')).join(':');
}

export function parseClockTime(time: string): { hour: number; minute: number } {
  const [hour, minute] = time.split(':').map(Number);
  return { hour, minute };
}

/** Formats `time`, which is `HH:mm`, as "6:30 PM" or "18:30". */
export function formatClockTime(time: string): string {
  const { hour, minute } = parseClockTime(time);
  return createTimeFormatter({ minute: '2-digit' }).format(Date.UTC(2000, 0, 1, hour, minute));
}

/** Returns the labels of the hours 0 to 23, such as "6 PM" or "18". */
export function listHourLabels(): string[] {
  const formatter = createTimeFormatter({});
  return Array.from({ length: 24 }, (_, hour) => formatter.format(Date.UTC(2000, 0, 1, hour)));
}

/** The device's 24-hour setting overrides the locale's default. */
function createTimeFormatter(options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  const [{ uses24hourClock }] = getCalendars();
  const deviceHourCycle = uses24hourClock ? 'h23' : 'h12';
  const hourCycle = uses24hourClock === null ? undefined : deviceHourCycle;
  return new Intl.DateTimeFormat(getLanguageTag(), { hour: 'numeric', hourCycle, timeZone: 'UTC', ...options });
}
