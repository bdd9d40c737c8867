import { expect, test } from './support/fixtures';

test('a session marked done on the watch finishes the day, also after a restart', async ({ app }) => {
  await app.launchOnboarded();

  await app.pressButton('Dev panel');
  await app.pressButton('Mark done on the watch');
  await expect(app.getText('Done for today · Next: Wednesday · 1-day streak')).toBeVisible();
  await app.restart();

  await expect(app.getText('Done for today')).toBeVisible();
  await expect(app.getText('2 of 2 free sessions left')).toBeVisible();
});
