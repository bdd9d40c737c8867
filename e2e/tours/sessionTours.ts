import { expect } from '@playwright/test';

export async function tourToday(app, visitScreen) {
  await app.launchOnboarded();
  await visitScreen('today');
  await app.pressButton('Wed 6, planned');
  await visitScreen('today-day-sheet');
  await app.closeSheet();
  await app.pressButton(/^Preview/);
  await visitScreen('preview');
  await app
    .getButton(/^Swap /)
    .first()
    .click();
  await visitScreen('preview-swap');
  await app.restart({ time: '2027-01-05T18:00' });
  await expect(app.getHeading('Rest day')).toBeVisible();
  await visitScreen('today-rest');
  await app.restart({ path: '/unknown' });
  await expect(app.getHeading('Not found')).toBeVisible();
  await visitScreen('not-found');
}

export async function tourPlayer(app, visitScreen) {
  await app.launchOnboarded();
  await app.pressButton('Start');
  await app.pressButton('Skip');
  await app.pressButton('Skip');
  await app.pressButton('Begin now');
  await visitScreen('player');
  await app.pressButton('Skip');
  await visitScreen('player-get-ready');
  for (const [buttonName, screenName] of [
    ['How to do it', 'player-guidance'],
    ['Safety notice', 'player-safety'],
    ['Adjust session', 'player-adjust-locked'],
  ]) {
    await app.pressButton(buttonName);
    await visitScreen(screenName);
    await app.closeSheet();
  }
  await app.pressButton('Exit');
  await expect(app.getButton('Resume')).toBeVisible();
  await visitScreen('today-resume');
  await app.pressButton('Resume');
  await app.playToSummary();
  await visitScreen('summary');
  await app.pressButton('Done');
  await visitScreen('today-done');
}

export async function tourAdvancedControls(app, visitScreen) {
  await app.launchOnboarded({ premium: true });
  await app.pressButton('Start');
  await app.pressButton('Adjust session');
  await visitScreen('player-adjust');
}
