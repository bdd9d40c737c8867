import type { LocalDate } from '@/types/common';
import { formatCount, formatDate, formatNumber } from '@/utils/format';
import { addDaysToDate, countDaysBetween, DAYS_PER_WEEK } from '@/utils/localDate';

/** Returns whole minutes without a unit. Time that would round to 0 reads "<1". */
export function formatMinutes(minutes: number): string {
  return minutes > 0 && Math.round(minutes) === 0 ? `<${formatNumber(1)}` : formatNumber(minutes);
}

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
