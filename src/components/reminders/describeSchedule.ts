import type { Reminder } from '@/types/reminder';
import { formatClockTime } from '@/utils/clockTime';
import { formatWeekday } from '@/utils/format';
import { DAYS_PER_WEEK, ISO_WEEKDAYS } from '@/utils/localDate';

/** Returns text such as "Mon, Wed, Fri at 6:00 PM". */
export function describeSchedule({ weekdays, time }: Pick<Reminder, 'weekdays' | 'time'>): string {
  const dayNames = ISO_WEEKDAYS.filter((weekday) => weekdays.includes(weekday)).map((weekday) =>
    formatWeekday(weekday, 'weekdayShort'),
  );
  return `${dayNames.length === DAYS_PER_WEEK ? 'Every day' : dayNames.join(', ')} at ${formatClockTime(time)}`;
}
