import type { Database } from '@/db/Database';
import { findProfile } from '@/db/repositories/profileRepository';
import { listReminders, saveReminder } from '@/db/repositories/reminderRepository';
import type { NotificationPermission } from '@/services/reminders/ReminderScheduler';
import type { Reminder, ReminderKind } from '@/types/reminder';
import { toggleItem } from '@/utils/toggleItem';

import { commitChange, type Dependencies } from '../Dependencies';
import { findRemindedProgram } from './findRemindedProgram';

const DEFAULT_TIMES: Record<ReminderKind, string> = { movement: '08:00', program: '18:00' };

export interface ReminderSettings {
  permission: NotificationPermission;
  /** `enabled` is the user's choice. It outlasts a denied permission, so a reminder resumes once that is granted. */
  reminders: Record<ReminderKind, Reminder>;
  /** Null while no program is under way. */
  programName: string | null;
}

export async function loadReminderSettings(dependencies: Dependencies): Promise<ReminderSettings> {
  const permission = await dependencies.reminderScheduler.getPermission();
  const { premiumActive } = dependencies.getEntitlement();

  return dependencies.databaseQueue.read(async (database) => ({
    permission,
    reminders: { movement: await loadReminder(database, 'movement'), program: await loadReminder(database, 'program') },
    programName: (await findRemindedProgram(database, premiumActive))?.program.name ?? null,
  }));
}

/** This is the only place that requests the permission. Returns the permission after the request. */
export async function enableReminder(
  dependencies: Dependencies,
  kind: ReminderKind,
  time?: string,
): Promise<NotificationPermission> {
  const permission = await dependencies.reminderScheduler.requestPermission();
  await applyReminderChanges(dependencies, kind, (reminder) => ({ enabled: true, time: time ?? reminder.time }));
  return permission;
}

export function disableReminder(dependencies: Dependencies, kind: ReminderKind): Promise<void> {
  return applyReminderChanges(dependencies, kind, () => ({ enabled: false }));
}

export function setReminderTime(dependencies: Dependencies, kind: ReminderKind, time: string): Promise<void> {
  return applyReminderChanges(dependencies, kind, () => ({ time }));
}

export function toggleReminderWeekday(
  dependencies: Dependencies,
  kind: ReminderKind,
  weekday: number,
): Promise<'saved' | 'last_weekday'> {
  return commitChange(dependencies, async (database) => {
    const reminder = await loadReminder(database, kind);
    const weekdays = toggleItem(reminder.weekdays, weekday);
    if (weekdays.length === 0) return 'last_weekday';
    await saveReminder(database, { ...reminder, weekdays });
    return 'saved';
  });
}

function applyReminderChanges(
  dependencies: Dependencies,
  kind: ReminderKind,
  getChanges: (reminder: Reminder) => Partial<Reminder>,
): Promise<void> {
  return commitChange(dependencies, async (database) => {
    const reminder = await loadReminder(database, kind);
    await saveReminder(database, { ...reminder, ...getChanges(reminder) });
  });
}

/** A reminder that was never saved is off, on the preferred days. */
async function loadReminder(database: Database, kind: ReminderKind): Promise<Reminder> {
  const storedReminder = (await listReminders(database)).find((reminder) => reminder.kind === kind);
  if (storedReminder) return storedReminder;

  const weekdays = (await findProfile(database))?.preferredDays ?? [];
  return { id: kind, kind, time: DEFAULT_TIMES[kind], weekdays, enabled: false, notificationIds: [] };
}
