import { expect, test } from './support/fixtures';
import { completeProgramDays, openStarterProgram } from './support/programActions';

test('acceptance 7: a program paused on day 3 continues at day 3 after a relaunch', async ({ app }) => {
  await app.launchOnboarded();
  await openStarterProgram(app);
  await completeProgramDays(app, [1, 2]);
  await app.pressButton('Pause program');
  await expect(app.getText('Day 3 of 7 · Paused')).toBeVisible();

  await app.restart({ time: '2027-01-11T09:00' });
  await app.openTab('Programs');
  await app.pressButton('Continue');

  await expect(app.getButton('Pause program')).toBeVisible();
  await expect(app.getText('Day 3 of 7')).toBeVisible();
  await app.pressButton('Start day 3');
  await app.playToSummary();
  await expect(app.getText('3 of 7 days done')).toBeVisible();
});

test('a link to a Premium program leads a free user to the Paywall, and a purchase unlocks it', async ({ app }) => {
  await app.launchOnboarded();
  await app.restart({ path: '/programs/desk-posture-reset' });
  await app.pressButton('Unlock with Premium');
  await app.pressButton('Try free, then $39.99 a year');
  await expect(app.getButton('Start day 1')).toBeVisible();
});
