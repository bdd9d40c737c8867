import { lightFormat } from 'date-fns/lightFormat';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { PROGRAMS } from '@/catalog';
import { enableReminder } from '@/usecases/reminders/reminderSettings';
import { syncReminders } from '@/usecases/reminders/syncReminders';

import { advanceTime, pressControl, renderApp, setAppState, waitForBackgroundSyncs } from '../support/renderApp';
import { silenceHandledFailures } from '../support/silenceHandledFailures';
import { completeSession, createTestDependencies } from '../support/testDependencies';
import { saveTestRoutine } from '../support/testRoutine';

const STARTER_PROGRAM = PROGRAMS.find(({ tier }) => tier === 'starter');

let device;
let scheduler;

const getMovementSwitch = () => screen.getByRole('switch', { name: 'Movement reminder' });

async function turnOnMovementReminder() {
  await renderApp(device, '/settings/reminders');
  fireEvent(getMovementSwitch(), 'valueChange', true);
  await advanceTime(0);
}

async function listNextTimes() {
  await waitForBackgroundSyncs();
  const notifications = scheduler.listPendingNotifications().slice(0, 2);
  return notifications.map(({ timestamp }) => lightFormat(timestamp, 'MM-dd HH:mm'));
}

async function scheduleNotification(kind) {
  await enableReminder(device, kind);
  await syncReminders(device);
  return scheduler.listPendingNotifications()[0].id;
}

beforeEach(async () => {
  device = await createTestDependencies({ time: '2027-01-04T09:20' });
  scheduler = device.reminderScheduler;
});

describe('the Reminders screen', () => {
  test('requests no permission until a reminder is turned on', async () => {
    await renderApp(device, '/settings/reminders');
    await waitForBackgroundSyncs();
    expect(await scheduler.getPermission()).toBe('undetermined');
  });

  test('a new reminder is scheduled on the preferred days', async () => {
    await turnOnMovementReminder();
    expect(await listNextTimes()).toEqual(['01-06 08:00', '01-08 08:00']);
  });

  test('the chosen time and weekday are scheduled', async () => {
    await turnOnMovementReminder();
    await pressControl('Tuesday', 'checkbox');
    await pressControl(/Movement reminder time/);
    fireEvent(screen.getByLabelText('Hour'), 'valueChange', 19, 19);
    fireEvent(screen.getByLabelText('Minute'), 'valueChange', 5, 5);
    await pressControl('Save');
    expect(await listNextTimes()).toEqual(['01-04 19:05', '01-05 19:05']);
  });

  test('the last weekday stays, with the reason', async () => {
    await turnOnMovementReminder();
    for (const weekdayName of ['Monday', 'Wednesday', 'Friday']) await pressControl(weekdayName, 'checkbox');
    expect(screen.getByRole('checkbox', { name: 'Friday' })).toBeChecked();
    expect(screen.getByRole('alert')).toHaveTextContent(/at least one day/);
  });

  test('a refused prompt leaves the reminder off, with a link to the system settings', async () => {
    scheduler.setSwitches({ refusal: true });
    await turnOnMovementReminder();
    await pressControl('Open system settings');

    expect(getMovementSwitch()).not.toBeChecked();
    expect(scheduler.getSettingsOpenCount()).toBe(1);
    expect(await listNextTimes()).toEqual([]);
  });

  test('the reminder is on when the user returns with the permission granted', async () => {
    scheduler.setSwitches({ refusal: true });
    await turnOnMovementReminder();
    scheduler.setSwitches({ permission: 'granted' });
    await setAppState('active');

    expect(getMovementSwitch()).toBeChecked();
    expect(await listNextTimes()).toHaveLength(2);
  });
});

describe('a reminder that fails to schedule', () => {
  const queryWarning = () => screen.queryByText('Your reminder couldn’t be set');

  silenceHandledFailures();

  beforeEach(async () => {
    jest.spyOn(scheduler, 'schedule').mockRejectedValue(new Error('Injected failure'));
    await turnOnMovementReminder();
    await waitForBackgroundSyncs();
  });

  test('is reported', () => {
    expect(queryWarning()).toBeOnTheScreen();
  });

  test('is reported again when the retry fails', async () => {
    await pressControl('Try again');
    expect(queryWarning()).toBeOnTheScreen();
  });

  test('is scheduled by a retry that succeeds', async () => {
    scheduler.schedule.mockRestore();
    await pressControl('Try again');
    expect(await listNextTimes()).toEqual(['01-06 08:00', '01-08 08:00']);
    expect(queryWarning()).toBeNull();
  });

  test('is not reported once it is turned off', async () => {
    fireEvent(getMovementSwitch(), 'valueChange', false);
    await advanceTime(0);
    expect(queryWarning()).toBeNull();
  });
});

describe('the offer on the Summary', () => {
  const openSummary = async () => renderApp(device, `/summary/${await completeSession(device)}`);
  const queryOffer = () => screen.queryByText('Want a reminder?');

  test('sets a reminder at about the time of the session', async () => {
    await openSummary();
    await pressControl('Remind me');
    expect(await listNextTimes()).toEqual(['01-06 09:15', '01-08 09:15']);
  });

  test('requests no permission when declined', async () => {
    await openSummary();
    await pressControl('No thanks');
    expect(queryOffer()).toBeNull();
    expect(await scheduler.getPermission()).toBe('undetermined');
  });

  test('appears only once, even if it was ignored', async () => {
    await openSummary();
    expect(queryOffer()).toBeOnTheScreen();

    screen.unmount();
    device.clock.setTime('2027-01-06T09:00');
    await openSummary();
    expect(queryOffer()).toBeNull();
  });

  test.each([
    ['a reminder is already on', () => enableReminder(device, 'movement')],
    ['the permission is denied', () => scheduler.setSwitches({ permission: 'denied' })],
  ])('does not appear when %s', async (_description, arrangeState) => {
    await arrangeState();
    await openSummary();
    expect(screen.getByText('Nicely done')).toBeOnTheScreen();
    expect(queryOffer()).toBeNull();
  });
});

describe('a tap on a notification', () => {
  test('opens Today from a screen above another tab', async () => {
    const notificationId = await scheduleNotification('movement');
    await renderApp(device, '/progress');
    await pressControl('Settings');

    act(() => scheduler.pressNotification(notificationId));
    await advanceTime(0);
    expect(screen).toHavePathname('/');
  });

  test('leaves a running session ready to resume', async () => {
    const notificationId = await scheduleNotification('movement');
    await renderApp(device);
    await pressControl('Start');

    act(() => scheduler.pressNotification(notificationId));
    await advanceTime(0);
    expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
    expect(screen).toHavePathname('/');
  });

  test('asks before it leaves an unsaved routine', async () => {
    const notificationId = await scheduleNotification('movement');
    await saveTestRoutine(device);
    await renderApp(device, '/routines');
    await pressControl('Edit Evening');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Morning');

    act(() => scheduler.pressNotification(notificationId));
    await advanceTime(0);
    await pressControl('Discard changes');
    expect(screen).toHavePathname('/');
  });

  test('opens the program from a cold start, above Today', async () => {
    await completeSession(device, { kind: 'program', programId: STARTER_PROGRAM.id, dayNumber: 1 });
    scheduler.pressNotification(await scheduleNotification('program'));

    await renderApp(device);
    expect(screen).toHavePathname(`/programs/${STARTER_PROGRAM.id}`);
    await pressControl('Back');
    expect(screen).toHavePathname('/');
  });
});
