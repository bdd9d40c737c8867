import { expect, test } from './support/fixtures';
import { setFakeSwitches } from './support/setFakeSwitches';

const REMINDERS_PATH = '/settings/reminders';

test.beforeEach(async ({ app, page }) => {
  await app.launchOnboarded();
  await app.pressButton('Settings');
  await page.getByRole('button', { name: 'Reminders' }).click();
  await page.getByRole('switch', { name: 'Movement reminder' }).click();
  await expect(page.getByRole('switch', { name: 'Movement reminder' })).toBeChecked();
});

test('acceptance check 10: with the permission denied, reminders show as off with a Settings link', async ({
  app,
  page,
}) => {
  await setFakeSwitches(app, 'fakeReminderScheduler', { permission: 'denied' });
  await app.restart({ path: REMINDERS_PATH });

  await app.pressButton('Open system settings');
  await expect(page.getByRole('switch', { checked: false })).toHaveCount(2);
});

for (const [locale, expectedTime] of [
  ['en-US', /7:45\sPM/],
  ['de-DE', /19:45/],
]) {
  test.describe(locale, () => {
    test.use({ locale });

    test('a chosen time survives a restart, in the clock format of the locale', async ({ app, page }) => {
      const timeButton = page.getByRole('button', { name: 'Movement reminder time' });
      await timeButton.click();
      await page.getByRole('combobox', { name: 'Hour' }).selectOption('19');
      await page.getByRole('combobox', { name: 'Minute' }).selectOption('45');
      await app.pressButton('Save');
      await expect(page.getByRole('dialog')).toBeHidden();

      await app.restart({ path: REMINDERS_PATH });
      await expect(timeButton).toHaveText(expectedTime);
    });
  });
}
