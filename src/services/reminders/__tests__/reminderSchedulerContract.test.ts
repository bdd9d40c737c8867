import { createScriptedNotifee } from './scriptedNotifee';
import { createFakeReminderScheduler } from '../../../../dev/fakeReminderScheduler';

const toTimestamp = (localTime) => new Date(`2027-01-${localTime}`).getTime();

function createRequest(localTimes, changes = {}) {
  const timestamps = localTimes.map(toTimestamp);
  return { reminderId: 'movement', title: 'Title', body: 'Body', route: '/', timestamps, ...changes };
}

function createFakeSubject() {
  const scheduler = createFakeReminderScheduler();
  return { scheduler, device: scheduler };
}

beforeEach(() => jest.useFakeTimers({ now: toTimestamp('04T12:00') }));
afterEach(() => jest.useRealTimers());

describe.each([
  ['the fake', createFakeSubject],
  ['Notifee over scripted iOS', () => createScriptedNotifee('ios')],
  ['Notifee over scripted Android', () => createScriptedNotifee('android')],
])('ReminderScheduler contract: %s', (_name, createSubject) => {
  let scheduler;
  let device;

  beforeEach(() => {
    ({ scheduler, device } = createSubject());
  });

  test('the permission is undetermined until it is requested', async () => {
    expect(await scheduler.getPermission()).toBe('undetermined');
    expect(await scheduler.requestPermission()).toBe('granted');
    expect(await scheduler.getPermission()).toBe('granted');
  });

  test('a refused prompt denies the permission', async () => {
    device.setSwitches({ refusal: true });
    expect(await scheduler.requestPermission()).toBe('denied');
    expect(await scheduler.getPermission()).toBe('denied');
  });

  test('the permission follows the system settings', async () => {
    await scheduler.requestPermission();
    device.setSwitches({ permission: 'denied' });
    expect(await scheduler.requestPermission()).toBe('denied');
    device.setSwitches({ permission: 'granted' });
    expect(await scheduler.getPermission()).toBe('granted');
  });

  test('schedules one notification for each timestamp', async () => {
    const ids = await scheduler.schedule(createRequest(['04T18:00', '06T18:00']));

    expect(ids).toEqual(['movement:2027-01-04', 'movement:2027-01-06']);
    expect(await scheduler.listPendingIds()).toEqual(ids);
    expect(device.listPendingNotifications()).toMatchObject([
      { id: ids[0], title: 'Title', body: 'Body', route: '/', timestamp: toTimestamp('04T18:00') },
      { id: ids[1], timestamp: toTimestamp('06T18:00') },
    ]);
  });

  test('skips a timestamp that is not in the future', async () => {
    expect(await scheduler.schedule(createRequest(['04T12:00', '05T12:00']))).toEqual(['movement:2027-01-05']);
  });

  test('replaces the notification of the same reminder and date', async () => {
    await scheduler.schedule(createRequest(['06T18:00']));
    await scheduler.schedule(createRequest(['06T07:00']));
    expect(device.listPendingNotifications()).toMatchObject([{ timestamp: toTimestamp('06T07:00') }]);
  });

  test('keeps the notifications of two reminders on one date', async () => {
    await scheduler.schedule(createRequest(['06T18:00']));
    await scheduler.schedule(createRequest(['06T18:00'], { reminderId: 'program' }));
    expect(await scheduler.listPendingIds()).toHaveLength(2);
  });

  test('cancel removes only the given ids, and ignores an unknown one', async () => {
    const [firstId, secondId] = await scheduler.schedule(createRequest(['05T18:00', '06T18:00']));
    await scheduler.cancel([firstId, 'unknown']);
    expect(await scheduler.listPendingIds()).toEqual([secondId]);
  });

  test('cancel with no ids removes nothing', async () => {
    await scheduler.schedule(createRequest(['05T18:00']));
    await scheduler.cancel([]);
    expect(await scheduler.listPendingIds()).toHaveLength(1);
  });

  test('cancelAll removes everything', async () => {
    await scheduler.schedule(createRequest(['05T18:00', '06T18:00']));
    await scheduler.cancelAll();
    expect(await scheduler.listPendingIds()).toEqual([]);
  });

  test('a press reports the route', async () => {
    const listener = jest.fn();
    const [id] = await scheduler.schedule(createRequest(['05T18:00'], { route: '/programs/first' }));
    scheduler.subscribeToPresses(listener);
    device.pressNotification(id);
    expect(listener.mock.calls).toEqual([['/programs/first']]);
  });

  test('a reminder that moves to a later time of the same date reports both presses', async () => {
    const listener = jest.fn();
    scheduler.subscribeToPresses(listener);
    for (const time of ['05T08:00', '05T18:00']) {
      const [id] = await scheduler.schedule(createRequest([time]));
      device.pressNotification(id);
    }
    expect(listener).toHaveBeenCalledTimes(2);
  });

  test('a press before the first subscription is reported once', async () => {
    const listener = jest.fn();
    const [id] = await scheduler.schedule(createRequest(['05T18:00']));
    device.pressNotification(id);

    const unsubscribe = scheduler.subscribeToPresses(listener);
    unsubscribe();
    scheduler.subscribeToPresses(listener);
    expect(listener.mock.calls).toEqual([['/']]);
  });
});
