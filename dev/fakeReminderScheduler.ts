import { type Clock, systemClock } from '@/services/clock/Clock';
import { createNotificationId } from '@/services/reminders/notificationId';
import { createPressQueue } from '@/services/reminders/pressQueue';
import {
  NOTIFICATION_PERMISSIONS,
  type ReminderRequest,
  type ReminderScheduler,
} from '@/services/reminders/ReminderScheduler';
import type { KeyValueStore } from '@/storage/KeyValueStore';
import { z } from 'zod';

import { createPersistedState } from './persistedState';

const STATE_KEY = 'fakeReminderScheduler';

const switchesSchema = z.object({
  /** The value in the system's settings. */
  permission: z.enum(NOTIFICATION_PERMISSIONS).default('undetermined'),
  /** The user refuses the permission prompt. */
  refusal: z.boolean().default(false),
});
export type ReminderSwitches = z.infer<typeof switchesSchema>;

export interface PendingNotification extends Omit<ReminderRequest, 'timestamps'> {
  id: string;
  timestamp: number;
}

export interface FakeReminderScheduler extends ReminderScheduler {
  getSwitches(): ReminderSwitches;
  setSwitches(changes: Partial<ReminderSwitches>): void;
  /** Returns the notifications whose time has not come, earliest first. */
  listPendingNotifications(): PendingNotification[];
  pressNotification(notificationId: string): void;
  getSettingsOpenCount(): number;
}

interface FakeReminderOptions {
  clock?: Clock;
  /** Simulates the system's settings. Use another instance than the app's, which Delete all data clears. */
  keyValueStore?: KeyValueStore;
  /** Initial values, used when `keyValueStore` holds none. */
  switches?: Partial<ReminderSwitches>;
}

export function createFakeReminderScheduler(options: FakeReminderOptions = {}): FakeReminderScheduler {
  const { clock = systemClock, keyValueStore } = options;
  const switches = createPersistedState(STATE_KEY, switchesSchema, keyValueStore, options.switches);
  const notificationsById = new Map<string, PendingNotification>();
  const pressQueue = createPressQueue();
  let settingsOpenCount = 0;

  function listPendingNotifications(): PendingNotification[] {
    return [...notificationsById.values()]
      .filter(({ timestamp }) => timestamp > clock.getNow())
      .sort((first, second) => first.timestamp - second.timestamp);
  }

  return {
    getPermission: async () => switches.get().permission,
    async requestPermission() {
      const { permission, refusal } = switches.get();
      if (permission === 'undetermined') switches.update({ permission: refusal ? 'denied' : 'granted' });
      return switches.get().permission;
    },
    async schedule({ timestamps, ...content }) {
      const notifications = timestamps
        .filter((timestamp) => timestamp > clock.getNow())
        .map((timestamp) => ({ ...content, id: createNotificationId(content.reminderId, timestamp), timestamp }));
      for (const notification of notifications) notificationsById.set(notification.id, notification);
      return notifications.map(({ id }) => id);
    },
    listPendingIds: async () => listPendingNotifications().map(({ id }) => id),
    cancel: async (notificationIds) => notificationIds.forEach((id) => notificationsById.delete(id)),
    cancelAll: async () => notificationsById.clear(),
    async openSystemSettings() {
      settingsOpenCount += 1;
    },
    subscribeToPresses: pressQueue.subscribe,

    getSwitches: switches.get,
    setSwitches: switches.update,
    listPendingNotifications,
    pressNotification(notificationId) {
      const notification = notificationsById.get(notificationId);
      if (!notification) throw new Error(`No notification has the notificationId "${notificationId}".`);
      notificationsById.delete(notificationId);
      pressQueue.emit(notification.route);
    },
    getSettingsOpenCount: () => settingsOpenCount,
  };
}
