import type { Database } from '@/db/Database';
import { listLogDates } from '@/db/repositories/logRepository';
import { listFreeRunDates } from '@/db/repositories/runRepository';
import { listSchedules } from '@/db/repositories/scheduleRepository';
import { listQuotaExhaustedDates } from '@/engines/access';
import { calculateStreak, type StreakInput } from '@/engines/progress';
import type { LocalDate } from '@/types/common';

export async function loadStreakInput(database: Database, today: LocalDate): Promise<StreakInput> {
  return {
    logDates: await listLogDates(database),
    schedules: await listSchedules(database),
    quotaExhaustedDates: listQuotaExhaustedDates(await listFreeRunDates(database)),
    today,
  };
}

export async function loadStreak(database: Database, today: LocalDate): Promise<number> {
  return calculateStreak(await loadStreakInput(database, today));
}
