import type { LocalDate } from '@/types/common';
import { getWeekIndex } from '@/utils/localDate';

export const FREE_RUNS_PER_WEEK = 2;

/** `freeRunDates` has the start date of each run that was started without Premium. */
export function countRemainingFreeRuns(freeRunDates: LocalDate[], today: LocalDate): number {
  const currentWeekIndex = getWeekIndex(today);
  const usedCount = freeRunDates.filter((date) => getWeekIndex(date) === currentWeekIndex).length;
  return Math.max(0, FREE_RUNS_PER_WEEK - usedCount);
}

/** Returns, for each ISO week whose quota was used up, the date on which that happened. */
export function listQuotaExhaustedDates(freeRunDates: LocalDate[]): LocalDate[] {
  const runCountByWeek = new Map<number, number>();
  const exhaustedDates: LocalDate[] = [];
  for (const date of [...freeRunDates].sort()) {
    const weekIndex = getWeekIndex(date);
    const runCount = (runCountByWeek.get(weekIndex) ?? 0) + 1;
    runCountByWeek.set(weekIndex, runCount);
    if (runCount === FREE_RUNS_PER_WEEK) exhaustedDates.push(date);
  }
  return exhaustedDates;
}
