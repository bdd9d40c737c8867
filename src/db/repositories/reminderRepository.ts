import { type Reminder, reminderSchema } from '@/types/reminder';

import type { Database } from '../Database';
import { defineTable, selectRecords, upsertRecords } from '../table';

export const reminderTable = defineTable({
  name: 'reminders',
  schema: reminderSchema,
  jsonFields: ['weekdays', 'notificationIds'],
  booleanFields: ['enabled'],
});

export function listReminders(database: Database): Promise<Reminder[]> {
  return selectRecords(database, reminderTable, 'ORDER BY kind');
}

export function saveReminder(database: Database, reminder: Reminder): Promise<void> {
  return upsertRecords(database, reminderTable, [reminder]);
}

/** Writes one column, so it neither undoes a concurrent edit nor brings back a deleted reminder. */
export async function saveNotificationIds(database: Database, reminderId: string, ids: string[]): Promise<void> {
  await database.runAsync('UPDATE reminders SET notification_ids = ? WHERE id = ?', [JSON.stringify(ids), reminderId]);
}
