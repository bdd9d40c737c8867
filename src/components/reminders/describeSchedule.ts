import { describeWeekdays } from '@/components/preferences/describeWeekdays';
import type { Reminder } from '@/types/reminder';
import { formatClockTime } from '@/utils/clockTime';

/** Returns text such as "Mon, Wed, Fri at 6:00 PM". */
export function describeSchedule({ weekdays, time }: Pick<Reminder, 'weekdays' | 'time'>): string {
  return `${describeWeekdays(weekdays)} at ${formatClockTime(time)}`;
}
