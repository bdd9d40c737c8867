import { calculateStreak, listMissedWindows, type StreakInput } from '@/engines/progress';
import type { LocalDate } from '@/types/common';
import type { StreakHistory } from '@/types/snapshot';
import { addDaysToDate, fromEpochDay } from '@/utils/localDate';

/** How far back a session that the phone has not received can still repair the watch's streak. */
const HISTORY_DAY_COUNT = 28;

/** Summarizes the history, so that the streaks from `input.today` to `lastDate` need no further pass over it. */
export function createStreakHistory(input: StreakInput, lastDate: LocalDate): StreakHistory {
  const startDate = addDaysToDate(input.today, -HISTORY_DAY_COUNT);
  const earlierLogDates = input.logDates.filter((date) => date < startDate);
  return {
    initialStreak: calculateStreak({ ...input, logDates: earlierLogDates, today: startDate }),
    logDates: [...new Set(input.logDates.filter((date) => date >= startDate))].sort(),
    missedWindows: listMissedWindows({ ...input, today: lastDate }, startDate).map(({ firstDay, lastDay }) => ({
      startDate: fromEpochDay(firstDay),
      endDate: fromEpochDay(lastDay),
    })),
  };
}

/** Returns the streak on `date` if nothing more is logged. */
export function projectStreak({ initialStreak, logDates, missedWindows }: StreakHistory, date: LocalDate): number {
  const lastMissedWindow = missedWindows.findLast(({ endDate }) => endDate < date);
  if (!lastMissedWindow) return initialStreak + logDates.length;
  return logDates.filter((logDate) => logDate > lastMissedWindow.endDate).length;
}
