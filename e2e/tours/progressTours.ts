import { expect } from '@playwright/test';

import { addWeight, loadSampleHistory, pickBackupFile } from '../support/userData';

const SATURDAY = '2027-01-23T09:00';

function scrollToHeading(app, name) {
  return app.getHeading(name).evaluate((element) => {
    element.style.scrollMarginTop = '40px';
    element.scrollIntoView();
  });
}

export async function tourProgressEmpty(app, visitScreen) {
  await app.launchOnboarded({ premium: true });
  await app.openTab('Progress');
  await visitScreen('progress-empty');
  await addWeight(app, '14');
  await visitScreen('weight-form-error');
  await app.page.getByRole('textbox', { name: 'Weight' }).fill('143');
  await app.pressButton('Date: Today');
  await visitScreen('weight-form-date');
  await app.pressButton('Save');
  await expect(app.page.getByRole('img', { name: /Weight trend/ })).toBeVisible();
  await scrollToHeading(app, 'Weight');
  await visitScreen('weight-one-entry');
}

export async function tourProgressFree(app, visitScreen) {
  await app.launch({ time: SATURDAY });
  await loadSampleHistory(app, '7 weeks');
  await app.openTab('Progress');
  await visitScreen('progress-free');
  await app.pressButton('Rest days never break your streak');
  await visitScreen('progress-streak');
  await app.closeSheet();
  await app.page.getByRole('radio', { name: 'Friday, Jan 15, 1 session' }).click();
  await scrollToHeading(app, 'January 2027');
  await visitScreen('progress-calendar');
  await scrollToHeading(app, 'See your weeks unfold');
  await visitScreen('progress-free-offer');
  await app.pressButton('All history');
  await visitScreen('history');
  await app.pressButton(/Yesterday/);
  await visitScreen('history-entry');
}

export async function tourProgressPremium(app, visitScreen) {
  await app.launch({ premium: true, time: SATURDAY });
  await loadSampleHistory(app, '7 weeks');
  await app.openTab('Progress');
  await visitScreen('progress-premium');
  await app.pressButton('Share summary');
  await visitScreen('progress-share');
  await app.closeSheet();
  await scrollToHeading(app, 'Weight');
  await visitScreen('weight-trend');
  await app.pressButton('All entries');
  await visitScreen('weight-entries');
  await app.pressButton('Back');

  await loadSampleHistory(app, '10 years');
  await scrollToHeading(app, 'Progress');
  await visitScreen('progress-ten-years');
  await app.page.getByRole('radio', { name: 'All', exact: true }).click();
  await expect(app.page.getByRole('img', { name: /3,650 entries/ })).toBeVisible();
  await scrollToHeading(app, 'Weight');
  await visitScreen('weight-ten-years');
}

export async function tourSettings(app, visitScreen) {
  await app.launchOnboarded();
  await app.pressButton('Settings');
  await visitScreen('settings');
  for (const [rowName, screenName] of [
    [/^Days/, 'settings-days'],
    [/^Hidden movements/, 'settings-hidden-empty'],
    ['Privacy', 'privacy'],
  ]) {
    await app.pressButton(rowName);
    await visitScreen(screenName);
    await app.pressButton('Back');
  }
  await scrollToHeading(app, 'General');
  await visitScreen('settings-general');
  await app.pressButton(/^Appearance/);
  await visitScreen('settings-appearance');
  await app.closeSheet();
  await app.pressButton(/^Units/);
  await visitScreen('settings-units');
  await app.closeSheet();
  await app.pressButton('Delete all data');
  await visitScreen('settings-delete');
  await app.closeSheet();

  await app.pressButton(/^Backup and restore/);
  await visitScreen('backup');
  await pickBackupFile(app, 'package.json');
  await visitScreen('backup-refused');
  await app.closeSheet();
  await pickBackupFile(app, 'test/fixtures/backupVersion1.json');
  await visitScreen('backup-preview');
}
