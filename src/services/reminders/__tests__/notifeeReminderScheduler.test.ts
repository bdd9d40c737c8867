import { createScriptedNotifee, EVENT_TYPES } from './scriptedNotifee';

const INEXACT_IDLE_ALARM_TYPE = 1;
const NO_REPEAT = -1;

async function createSubject(platform) {
  const subject = createScriptedNotifee(platform);
  const request = {
    reminderId: 'movement',
    title: 'Title',
    body: 'Body',
    route: '/',
    timestamps: [Date.now() + 3_600_000],
  };
  const [id] = await subject.scheduler.schedule(request);
  return { ...subject, id, ...subject.triggersById.get(id) };
}

function flushPromises() {
  return new Promise(setImmediate);
}

test('Android gets a one-time inexact alarm', async () => {
  const { trigger } = await createSubject('android');
  expect(trigger).toMatchObject({ repeatFrequency: NO_REPEAT, alarmManager: { type: INEXACT_IDLE_ALARM_TYPE } });
});

test('an Android notification has an audible channel and the icon, and opens the app', async () => {
  const { notification, nativeModule } = await createSubject('android');
  const { channelId, smallIcon, pressAction } = notification.android;

  expect(nativeModule.createChannel).toHaveBeenCalledWith(expect.objectContaining({ id: channelId, sound: 'default' }));
  expect(smallIcon).toBe('ic_notification');
  expect(pressAction).toMatchObject({ id: 'default', launchActivity: 'default' });
});

test('a blocked Android channel counts as denied', async () => {
  const { scheduler, device } = await createSubject('android');
  device.setSwitches({ permission: 'granted', channelBlocked: true });
  expect(await scheduler.getPermission()).toBe('denied');
});

test('Android opens the notification settings of the app', async () => {
  const { scheduler, nativeModule } = await createSubject('android');
  await scheduler.openSystemSettings();
  expect(nativeModule.openNotificationSettings).toHaveBeenCalled();
});

test('iOS opens the settings of the app', async () => {
  const { scheduler, Linking } = await createSubject('ios');
  await scheduler.openSystemSettings();
  expect(Linking.openSettings).toHaveBeenCalled();
});

test.each(['ios', 'android'])('%s reports a press that arrives in the background', async (platform) => {
  const { scheduler, device, id } = await createSubject(platform);
  const listener = jest.fn();
  device.emitBackgroundEvent(EVENT_TYPES.press, id);
  scheduler.subscribeToPresses(listener);
  expect(listener.mock.calls).toEqual([['/']]);
});

test.each([
  ['alone', false],
  ['together with an event', true],
])('an Android cold start reports the initial notification once when it arrives %s', async (_description, hasEvent) => {
  const { scheduler, device, nativeModule, notification, id } = await createSubject('android');
  const listener = jest.fn();
  nativeModule.getInitialNotification.mockResolvedValue({ notification });
  if (hasEvent) device.emitBackgroundEvent(EVENT_TYPES.press, id);

  scheduler.subscribeToPresses(listener);
  await flushPromises();
  expect(listener.mock.calls).toEqual([['/']]);
});

test.each(['delivered', 'dismissed'])('a %s notification is not a press', async (eventName) => {
  const { scheduler, device, id } = await createSubject('ios');
  const listener = jest.fn();
  scheduler.subscribeToPresses(listener);
  device.emitForegroundEvent(EVENT_TYPES[eventName], id);
  expect(listener).not.toHaveBeenCalled();
});
