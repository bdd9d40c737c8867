import type { LocalDate } from '@/types/common';
import { type Schedule, scheduleSchema } from '@/types/profile';

import type { Database } from '../Database';
import { defineTable, selectRecords, upsertRecords } from '../table';

export const scheduleTable = defineTable({
  name: 'schedules',
  schema: scheduleSchema,
  jsonFields: ['preferredDays'],
});

/** Returns the schedules, oldest first. */
export function listSchedules(database: Database): Promise<Schedule[]> {
  return selectRecords(database, scheduleTable, 'ORDER BY start_date');
}

export function saveSchedule(database: Database, schedule: Schedule): Promise<void> {
  return upsertRecords(database, scheduleTable, [schedule]);
}

export async function deleteSchedulesFrom(database: Database, startDate: LocalDate): Promise<void> {
  await database.runAsync('DELETE FROM schedules WHERE start_date >= ?', [startDate]);
}
