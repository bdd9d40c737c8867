import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import type { KeyValueStore } from '@/storage/KeyValueStore';
import { hasRequestedPermission, markPermissionRequested } from '@/storage/reminderStorage';
import { logFailure } from '@/utils/logFailure';

import { createNotificationId } from './notificationId';
import { createPressQueue } from './pressQueue';
import type { NotificationPermission, ReminderRequest, ReminderScheduler } from './ReminderScheduler';

// Android fixes a channel's sound and importance at creation, so a change to them needs a new id.
const CHANNEL = { id: 'reminders', name: 'Reminders', importance: AndroidImportance.DEFAULT, sound: 'default' };
// plugins/withNotifee.js writes this drawable.
const SMALL_ICON_NAME = 'ic_notification';

/** Call this once, from the entry file: Notifee delivers a press only to handlers that are registered by then. */
export function createNotifeeReminderScheduler(keyValueStore: KeyValueStore): ReminderScheduler {
  async function getPermission(): Promise<NotificationPermission> {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
    if (authorizationStatus === AuthorizationStatus.DENIED) {
      // Android also reports DENIED before the first prompt.
      return Platform.OS === 'android' && !hasRequestedPermission(keyValueStore) ? 'undetermined' : 'denied';
    }
    return (await notifee.isChannelBlocked(CHANNEL.id)) ? 'denied' : 'granted';
  }

  return {
    getPermission,
    async requestPermission() {
      await notifee.requestPermission({ alert: true, sound: true, badge: false, carPlay: false });
      markPermissionRequested(keyValueStore);
      return getPermission();
    },
    schedule: scheduleNotifications,
    listPendingIds: () => notifee.getTriggerNotificationIds(),
    cancel: (notificationIds) => notifee.cancelTriggerNotifications(notificationIds),
    cancelAll: () => notifee.cancelAllNotifications(),
    openSystemSettings: () => (Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings()),
    subscribeToPresses: registerPressHandlers(),
  };
}

async function scheduleNotifications({
  reminderId,
  title,
  body,
  route,
  timestamps,
}: ReminderRequest): Promise<string[]> {
  await notifee.createChannel(CHANNEL);

  const notificationIds: string[] = [];
  for (const timestamp of timestamps) {
    // Notifee throws unless `timestamp` is after Date.now(), and time passes during this loop.
    if (timestamp <= Date.now()) continue;
    const notificationId = await notifee.createTriggerNotification(
      {
        id: createNotificationId(reminderId, timestamp),
        title,
        body,
        data: { route, timestamp: String(timestamp) },
        android: { channelId: CHANNEL.id, smallIcon: SMALL_ICON_NAME, pressAction: { id: 'default' } },
        ios: { sound: 'default' },
      },
      // Without an explicit `type`, Notifee sets an exact alarm, which needs the blocked SCHEDULE_EXACT_ALARM.
      { type: TriggerType.TIMESTAMP, timestamp, alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE } },
    );
    notificationIds.push(notificationId);
  }
  return notificationIds;
}

function registerPressHandlers(): ReminderScheduler['subscribeToPresses'] {
  const pressQueue = createPressQueue();
  // One press can arrive both as an event and as the initial notification.
  const handledPressKeys = new Set<string>();

  function handlePress(notification: Notification | undefined): void {
    const { route, timestamp } = notification?.data ?? {};
    // The id alone repeats when a reminder that has fired moves to a later time of the same date.
    const pressKey = `${notification?.id}@${timestamp}`;
    if (typeof route !== 'string' || handledPressKeys.has(pressKey)) return;
    handledPressKeys.add(pressKey);
    pressQueue.emit(route);
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) handlePress(detail.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async (event) => handleEvent(event));

  return (listener) => {
    // iOS sends the press that launched the app as an event. Android needs this call, once an activity exists.
    if (Platform.OS === 'android') {
      notifee
        .getInitialNotification()
        .then((initial) => handlePress(initial?.notification))
        .catch((error: unknown) => logFailure('Reading the initial notification', error));
    }
    return pressQueue.subscribe(listener);
  };
}
