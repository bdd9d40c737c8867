import { expect } from '@playwright/test';

import { setFakeSwitches } from '../support/setFakeSwitches';

export async function tourReminders(app, visitScreen) {
  await app.launchOnboarded();
  await app.pressButton('Settings');
  await app.page.getByRole('button', { name: 'Reminders' }).click();
  await app.page.getByRole('switch', { name: 'Movement reminder' }).click();
  const timeButton = app.page.getByRole('button', { name: 'Movement reminder time' });
  await expect(timeButton).toBeVisible();
  await visitScreen('reminders');

  await timeButton.click();
  await expect(app.getButton('Save')).toBeVisible();
  await visitScreen('reminders-time');

  await setFakeSwitches(app, 'fakeReminderScheduler', { permission: 'denied' });
  await app.restart({ path: '/settings/reminders' });
  await expect(app.getButton('Open system settings')).toBeVisible();
  await visitScreen('reminders-denied');
}
