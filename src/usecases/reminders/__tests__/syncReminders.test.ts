import { lightFormat } from 'date-fns/lightFormat';

import { PROGRAMS } from '@/catalog';
import { saveEnrollment } from '@/db/repositories/enrollmentRepository';
import { listReminders } from '@/db/repositories/reminderRepository';
import { deleteAllData } from '@/usecases/data/deleteAllData';

import { completeSession, createTestDependencies } from '../../../../test/support/testDependencies';
import { disableReminder, enableReminder, setReminderTime, toggleReminderWeekday } from '../reminderSettings';
import { syncReminders } from '../syncReminders';

const STARTER_PROGRAM = PROGRAMS.find(({ tier }) => tier === 'starter');
const PREMIUM_PROGRAM = PROGRAMS.find(({ tier }) => tier === 'premium');

let dependencies;
let scheduler;

/** Syncs, and returns the local times of the first `count` pending notifications. */
async function syncAndListTimes(count = 3) {
  await syncReminders(dependencies);
  return scheduler
    .listPendingNotifications()
    .slice(0, count)
    .map(({ timestamp }) => lightFormat(timestamp, 'MM-dd HH:mm'));
}

function enrollInProgram(program, changes = {}) {
  const enrollment = { programId: program.id, state: 'active', currentDay: 3, startedAt: 1, pausedAt: null };
  return saveEnrollment(dependencies.database, { ...enrollment, ...changes });
}

beforeEach(async () => {
  dependencies = await createTestDependencies({ time: '2027-01-04T07:30' });
  scheduler = dependencies.reminderScheduler;
});

test('a sync never requests the permission', async () => {
  await syncReminders(dependencies);
  expect(await scheduler.getPermission()).toBe('undetermined');
});

describe('a movement reminder on Monday, Wednesday and Friday at 18:00', () => {
  beforeEach(async () => {
    await enableReminder(dependencies, 'movement', '18:00');
    await syncReminders(dependencies);
  });

  test('is pending from today', async () => {
    expect(await syncAndListTimes()).toEqual(['01-04 18:00', '01-06 18:00', '01-08 18:00']);
  });

  test('stores the ids of its 48 notifications', async () => {
    const [{ notificationIds }] = await listReminders(dependencies.database);
    expect(notificationIds).toHaveLength(48);
    expect(notificationIds).toEqual(await scheduler.listPendingIds());
  });

  test('a session finished on Monday at 07:30 removes only that Monday', async () => {
    await completeSession(dependencies);
    expect(await syncAndListTimes()).toEqual(['01-06 18:00', '01-08 18:00', '01-11 18:00']);
  });

  test.each([
    [false, '01-11 18:00'],
    [true, '01-08 18:00'],
  ])('after 2 free sessions, with premiumActive %s, is next due on %s', async (premiumActive, expectedTime) => {
    await completeSession(dependencies);
    dependencies.clock.setTime('2027-01-06T07:30');
    await completeSession(dependencies);
    dependencies.setEntitlement({ premiumActive });
    expect(await syncAndListTimes(1)).toEqual([expectedTime]);
  });

  test('refills its window as time passes', async () => {
    dependencies.clock.setTime('2027-03-01T07:30');
    expect(await syncAndListTimes(Infinity)).toHaveLength(48);
  });

  test('moves to a new time', async () => {
    await setReminderTime(dependencies, 'movement', '20:15');
    expect(await syncAndListTimes(2)).toEqual(['01-04 20:15', '01-06 20:15']);
  });

  test('applies both of two concurrent weekday changes', async () => {
    await Promise.all([2, 3].map((weekday) => toggleReminderWeekday(dependencies, 'movement', weekday)));
    expect(await syncAndListTimes()).toEqual(['01-04 18:00', '01-05 18:00', '01-08 18:00']);
  });

  test('stays at 18:00 after travel', async () => {
    setTimeZone('Europe/Berlin');
    expect(await syncAndListTimes(2)).toEqual(['01-04 18:00', '01-06 18:00']);
  });

  test('is cancelled when it is turned off', async () => {
    await disableReminder(dependencies, 'movement');
    expect(await syncAndListTimes()).toEqual([]);
    expect(await listReminders(dependencies.database)).toMatchObject([{ notificationIds: [] }]);
  });

  test('is cancelled while the permission is denied, and returns with it', async () => {
    scheduler.setSwitches({ permission: 'denied' });
    expect(await syncAndListTimes()).toEqual([]);
    scheduler.setSwitches({ permission: 'granted' });
    expect(await syncAndListTimes(1)).toEqual(['01-04 18:00']);
  });

  test('is not scheduled again when nothing changed', async () => {
    const schedule = jest.spyOn(scheduler, 'schedule');
    await syncReminders(dependencies);
    expect(schedule).not.toHaveBeenCalled();
  });

  test('is scheduled again after the system dropped it', async () => {
    await scheduler.cancelAll();
    expect(await syncAndListTimes(1)).toEqual(['01-04 18:00']);
  });

  test('is repaired by the sync after a failed one', async () => {
    await setReminderTime(dependencies, 'movement', '20:15');
    jest.spyOn(scheduler, 'schedule').mockRejectedValueOnce(new Error('The scheduler failed.'));
    await expect(syncReminders(dependencies)).rejects.toThrow('The scheduler failed.');
    expect(await syncAndListTimes(1)).toEqual(['01-04 20:15']);
  });

  test('is cancelled at once by Delete all data', async () => {
    await deleteAllData(dependencies);
    expect(await scheduler.listPendingIds()).toEqual([]);
    expect(await syncAndListTimes()).toEqual([]);
  });
});

describe('a program reminder', () => {
  beforeEach(() => enableReminder(dependencies, 'program', '18:00'));

  test('names the current day and opens the program', async () => {
    await enrollInProgram(STARTER_PROGRAM);
    await syncReminders(dependencies);
    expect(scheduler.listPendingNotifications()[0]).toMatchObject({
      title: STARTER_PROGRAM.name,
      body: 'Day 3 is ready whenever you are.',
      route: `/programs/${STARTER_PROGRAM.id}`,
    });
  });

  test.each([
    ['paused', STARTER_PROGRAM, 'paused'],
    ['completed', STARTER_PROGRAM, 'completed'],
    ['locked', PREMIUM_PROGRAM, 'active'],
  ])('is not scheduled for a %s program', async (_description, program, state) => {
    await enrollInProgram(program, { state });
    expect(await syncAndListTimes()).toEqual([]);
  });

  test('is for the most recently started of two programs', async () => {
    dependencies.setEntitlement({ premiumActive: true });
    await enrollInProgram(STARTER_PROGRAM, { startedAt: 1 });
    await enrollInProgram(PREMIUM_PROGRAM, { startedAt: 2 });
    await syncReminders(dependencies);
    expect(scheduler.listPendingNotifications()[0].title).toBe(PREMIUM_PROGRAM.name);
  });

  test.each([
    [{ kind: 'daily' }, '01-04 18:00'],
    [{ kind: 'program', programId: STARTER_PROGRAM.id, dayNumber: 3 }, '01-06 18:00'],
  ])('after the session %j, is next due on %s', async (source, expectedTime) => {
    await enrollInProgram(STARTER_PROGRAM);
    await completeSession(dependencies, source);
    expect(await syncAndListTimes(1)).toEqual([expectedTime]);
  });
});
