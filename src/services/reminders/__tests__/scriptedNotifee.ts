const FOREGROUND_EVENT = 'app.notifee.notification-event';
const IOS_BACKGROUND_EVENT = 'app.notifee.notification-event-background';
export const EVENT_TYPES = { dismissed: 0, press: 1, delivered: 3 };

/** Loads the real scheduler and Notifee's own JavaScript, with its validation, over a scripted native module. */
export function createScriptedNotifee(platform: 'ios' | 'android') {
  jest.resetModules();
  const scriptedModule = installScriptedNotifeeModule(platform);
  const keyValueStore = require('react-native-mmkv').createMMKV();
  const scheduler = require('../notifeeReminderScheduler').createNotifeeReminderScheduler(keyValueStore);
  return { ...scriptedModule, scheduler };
}

/** Call it before Notifee is imported. `device.setSwitches` takes the fake's switches. */
export function installScriptedNotifeeModule(platform: 'ios' | 'android') {
  const { AppRegistry, DeviceEventEmitter, Linking, NativeModules, Platform } = require('react-native');
  const switches = { permission: 'undetermined', refusal: false, channelBlocked: false };
  const triggersById = new Map();

  function getSettings() {
    // Android has no status for a permission that was never requested.
    const statuses = { undetermined: platform === 'ios' ? -1 : 0, denied: 0, granted: 1 };
    return { authorizationStatus: statuses[switches.permission] };
  }

  const cancelIds = async (ids) => ids.forEach((id) => triggersById.delete(id));
  const nativeModule = {
    ANDROID_API_LEVEL: 36,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getNotificationSettings: async () => getSettings(),
    async requestPermission() {
      if (switches.permission === 'undetermined') switches.permission = switches.refusal ? 'denied' : 'granted';
      return getSettings();
    },
    createChannel: jest.fn(async () => undefined),
    isChannelBlocked: async () => switches.channelBlocked,
    async createTriggerNotification(notification, trigger) {
      triggersById.set(notification.id, { notification, trigger });
    },
    getTriggerNotificationIds: async () => [...triggersById.keys()],
    ...(platform === 'ios'
      ? { cancelTriggerNotificationsWithIds: cancelIds }
      : { cancelAllNotificationsWithIds: cancelIds }),
    cancelAllNotifications: async () => triggersById.clear(),
    getInitialNotification: jest.fn(async () => null),
    openNotificationSettings: jest.fn(async () => undefined),
  };

  Platform.OS = platform;
  NativeModules.NotifeeApiModule = nativeModule;
  const headlessTasks = new Map();
  jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation((name, getTask) => headlessTasks.set(name, getTask));

  const createEvent = (type, id) => ({ type, detail: { notification: triggersById.get(id).notification } });
  const emitForegroundEvent = (type, id) => DeviceEventEmitter.emit(FOREGROUND_EVENT, createEvent(type, id));

  const device = {
    setSwitches: (changes) => Object.assign(switches, changes),
    listPendingNotifications: () =>
      [...triggersById.values()].map(({ notification: { id, title, body, data }, trigger: { timestamp } }) => {
        return { id, title, body, route: data.route, timestamp };
      }),
    pressNotification: (id) => emitForegroundEvent(EVENT_TYPES.press, id),
    emitForegroundEvent,
    emitBackgroundEvent(type, id) {
      if (platform === 'ios') DeviceEventEmitter.emit(IOS_BACKGROUND_EVENT, createEvent(type, id));
      else headlessTasks.get(FOREGROUND_EVENT)()(createEvent(type, id));
    },
  };

  return { device, nativeModule, triggersById, headlessTasks, Linking };
}
