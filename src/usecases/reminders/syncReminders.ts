import { listReminders, saveNotificationIds } from '@/db/repositories/reminderRepository';
import { createNotificationId } from '@/services/reminders/notificationId';
import type { ReminderRequest, ReminderScheduler } from '@/services/reminders/ReminderScheduler';

import { createRequestContext, type Dependencies } from '../Dependencies';
import { loadReminderRequests } from './loadReminderRequests';

// Spares 48 native calls after a change that affects no reminder. It is kept in memory, so each launch schedules
// everything again: a force stop on Android drops the alarms, but Notifee still lists them as pending.
const appliedRequestsJson = new WeakMap<ReminderScheduler, string>();

/** Makes the pending notifications match the stored data. Calls must not overlap. */
export async function syncReminders(dependencies: Dependencies): Promise<void> {
  const { databaseQueue, reminderScheduler: scheduler } = dependencies;
  const isPermitted = (await scheduler.getPermission()) === 'granted';
  const context = createRequestContext(dependencies);
  const reminders = await databaseQueue.read(listReminders);
  const requests = isPermitted
    ? await databaseQueue.read((database) => loadReminderRequests(database, reminders, context))
    : [];

  const expectedIds = requests.flatMap(listNotificationIds);
  const pendingIds = await scheduler.listPendingIds();
  const obsoleteIds = pendingIds.filter((id) => !expectedIds.includes(id));
  const requestsJson = JSON.stringify(requests);
  const areIdsEqual = obsoleteIds.length === 0 && pendingIds.length === expectedIds.length;
  if (areIdsEqual && appliedRequestsJson.get(scheduler) === requestsJson) return;

  appliedRequestsJson.delete(scheduler);
  // Only obsolete ids are cancelled. Notifee resolves a cancellation before its write, which could erase a new one.
  await scheduler.cancel(obsoleteIds);
  for (const { id, notificationIds: storedIds } of reminders) {
    const request = requests.find(({ reminderId }) => reminderId === id);
    const scheduledIds = request ? await scheduler.schedule(request) : [];
    if (scheduledIds.join() === storedIds.join()) continue;
    await databaseQueue.write((database) => saveNotificationIds(database, id, scheduledIds));
  }
  appliedRequestsJson.set(scheduler, requestsJson);
}

function listNotificationIds({ reminderId, timestamps }: ReminderRequest): string[] {
  return timestamps.map((timestamp) => createNotificationId(reminderId, timestamp));
}
