import { listSchedules } from '@/db/repositories/scheduleRepository';

import { createTestDependencies, TEST_PREFERENCES } from '../../../../test/support/testDependencies';
import { enableReminder, loadReminderSettings, toggleReminderWeekday } from '../../reminders/reminderSettings';
import { savePreferences } from '../savePreferences';

async function listSchedulesAfter(dayChanges) {
  const dependencies = await createTestDependencies();
  dependencies.clock.setTime('2027-01-07T09:00');
  for (const preferredDays of dayChanges) await savePreferences(dependencies, { ...TEST_PREFERENCES, preferredDays });
  return listSchedules(dependencies.database);
}

test('new preferred days start a schedule and leave the earlier one', async () => {
  expect(await listSchedulesAfter([[2]])).toEqual([
    { startDate: '2027-01-04', preferredDays: [1, 3, 5] },
    { startDate: '2027-01-07', preferredDays: [2] },
  ]);
});

test('the same days in another order start no schedule', async () => {
  expect(await listSchedulesAfter([[5, 1, 3]])).toHaveLength(1);
});

test('a change that is undone on the same day leaves no schedule', async () => {
  expect(await listSchedulesAfter([[2], [1, 3, 5]])).toHaveLength(1);
});

test('saving another answer while the clock is set back keeps the schedules', async () => {
  const dependencies = await createTestDependencies();
  dependencies.clock.setTime('2020-01-01T09:00');
  await savePreferences(dependencies, { ...TEST_PREFERENCES, minutesPerDay: 10 });
  expect(await listSchedules(dependencies.database)).toMatchObject([{ startDate: '2027-01-04' }]);
});

test('only a reminder on exactly the preferred days moves with them', async () => {
  const dependencies = await createTestDependencies();
  await enableReminder(dependencies, 'movement');
  await toggleReminderWeekday(dependencies, 'program', 5);
  await savePreferences(dependencies, { ...TEST_PREFERENCES, preferredDays: [2, 4] });
  expect((await loadReminderSettings(dependencies)).reminders).toMatchObject({
    movement: { weekdays: [2, 4] },
    program: { weekdays: [1, 3] },
  });
});
