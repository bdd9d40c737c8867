import type { LocalDate } from '@/types/common';
import { formatCount, formatDate, formatMinutes } from '@/utils/format';
import { addDaysToDate, countDaysBetween, DAYS_PER_WEEK } from '@/utils/localDate';

export function formatActivity(sessionCount: number, activeMinutes: number): string {
  return `${formatCount(sessionCount, 'session')} · ${formatMinutes(activeMinutes)} min`;
}

/** Returns "Today", "Yesterday" or the date, with its year unless that is the year of `today`. */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  const elapsedDayCount = countDaysBetween(date, today);
  if (elapsedDayCount === 0) return 'Today';
  if (elapsedDayCount === 1) return 'Yesterday';
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'weekdayMonthDay' : 'monthDayYear');
}

export function formatWeekRange(weekStart: LocalDate): string {
  const weekEnd = addDaysToDate(weekStart, DAYS_PER_WEEK - 1);
  return `${formatDate(weekStart, 'monthDay')} – ${formatDate(weekEnd, 'monthDayYear')}`;
}
