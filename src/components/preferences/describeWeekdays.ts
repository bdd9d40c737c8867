import { formatWeekday } from '@/utils/format';
import { DAYS_PER_WEEK, ISO_WEEKDAYS } from '@/utils/localDate';

/** Returns "Mon, Wed, Fri" or "Every day". */
export function describeWeekdays(weekdays: number[]): string {
  const orderedWeekdays = ISO_WEEKDAYS.filter((weekday) => weekdays.includes(weekday));
  if (orderedWeekdays.length === DAYS_PER_WEEK) return 'Every day';
  return orderedWeekdays.map((weekday) => formatWeekday(weekday, 'weekdayShort')).join(', ');
}
