import type { LocalDate } from '@/types/common';
import { formatDate } from '@/utils/format';
import { countDaysBetween, DAYS_PER_WEEK } from '@/utils/localDate';

export function describeNextSession(nextSessionDate: LocalDate, today: LocalDate): string {
  const dayCount = countDaysBetween(today, nextSessionDate);
  if (dayCount === 0) return 'Your next session is later today.';
  if (dayCount === 1) return 'Your next session is tomorrow.';
  const dateText = formatDate(nextSessionDate, dayCount < DAYS_PER_WEEK ? 'weekday' : 'weekdayMonthDay');
  return `Your next session is on ${dateText}.`;
}
