import { expect, test } from './support/fixtures';

function getSuggestion(app) {
  return app.page.getByRole('dialog').getByRole('button', { name: / min · / });
}

test('a free user gets three other options, which a relaunch does not reset', async ({ app }) => {
  await app.launchOnboarded();
  await app.pressButton(/Ask Fern/);
  for (const remainingText of ['3 more options', '2 more options', '1 more option']) {
    await expect(app.getText(remainingText)).toBeVisible();
    await app.pressButton('Another option');
  }
  await expect(app.getText('More options tomorrow')).toBeVisible();
  const suggestionText = await getSuggestion(app).textContent();

  await app.restart();
  await app.pressButton(/Ask Fern/);
  await expect(getSuggestion(app)).toHaveText(suggestionText);
  await app.pressButton('Another option');
  await expect(app.getHeading('Move without limits')).toBeVisible();
});

test('a saved suggestion plays from Today days later', async ({ app }) => {
  await app.launchOnboarded();
  await app.pressButton(/Ask Fern/);
  await app.pressButton('Save for later');
  await expect(app.getButton('Saved for later')).toBeVisible();

  await app.restart({ time: '2027-01-08T09:00' });
  await app.pressButton(/Saved for later/);
  await app.pressButton(/^Start ./);
  await app.playToSummary();
  await expect(app.getText('First session')).toBeVisible();
});

test('a double tap leaves the coach sheet open', async ({ app }) => {
  await app.launchOnboarded();
  await app.getButton(/Ask Fern/).dblclick({ delay: 100 });
  await expect(app.getButton('Another option')).toBeVisible();
});
