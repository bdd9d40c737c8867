import { expect } from '@playwright/test';

import { completeProgramDays, openStarterProgram } from '../support/programActions';

export async function tourProgramProgress(app, visitScreen) {
  await app.launchOnboarded({ premium: true });
  await openStarterProgram(app);
  await completeProgramDays(app, [1, 2, 3], 'Too easy');
  await expect(app.getButton('Start day 4')).toBeVisible();
  await visitScreen('program-active');

  await app.pressButton('Back');
  await visitScreen('programs-active');
  await app.openTab('Today');
  await visitScreen('today-level-offer');
  await app.pressButton('Not yet');
  await app.getButton(/^Start day 4/).scrollIntoViewIfNeeded();
  await visitScreen('today-program');

  await app.pressButton(/^First steps on the mat/);
  await app.pressButton('Pause program');
  await expect(app.getButton('Continue')).toBeVisible();
  await visitScreen('program-paused');
  await app.pressButton('Restart');
  await visitScreen('program-restart');
  await app.pressButton('Cancel');
  await app.pressButton('Continue');

  await completeProgramDays(app, [4, 5, 6]);
  await app.pressButton('Start day 7');
  await app.playToSummary();
  await expect(app.getText('Program complete')).toBeVisible();
  await visitScreen('summary-program-complete');
  await app.pressButton('Done');
  await visitScreen('program-complete');
}

export async function tourProgramStart(app, visitScreen) {
  await app.launchOnboarded({ premium: true });
  await app.openTab('Programs');
  await app.pressButton(/Deep core/);
  await app.pressButton('Start day 1');
  await visitScreen('program-above-level');
  await app.pressButton('Not now');
  await app.pressButton(/^Meet the hundred/);
  await visitScreen('program-day-preview');
  await app.closeSheet();
  await visitScreen('program-days');
}
