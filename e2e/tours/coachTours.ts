import { expect } from '@playwright/test';

async function chooseFilter(app, filterName, optionName) {
  await app.pressButton(`${filterName}, Any`);
  await app.page.getByRole('radio', { name: optionName, exact: true }).click();
  await expect(app.getButton(`${filterName}, ${optionName}`)).toBeVisible();
}

export async function tourFreeCoachAndPrograms(app, visitScreen) {
  await app.launchOnboarded();
  await app.pressButton(/Ask Fern/);
  await expect(app.getText('3 more options today')).toBeVisible();
  await visitScreen('coach-free');

  for (const remainingText of ['2 more options', '1 more option', 'More options tomorrow']) {
    await app.pressButton('Save for later');
    await expect(app.getButton('Saved for later')).toBeVisible();
    await app.pressButton('Another option');
    await expect(app.getText(remainingText)).toBeVisible();
  }
  await visitScreen('coach-no-options-left');
  await app.closeSheet();

  await app.pressButton(/Saved for later/);
  const removeButtons = app.getButton(/^Remove /);
  await expect(removeButtons).toHaveCount(3);
  await visitScreen('saved-sessions');
  for (const remainingCount of [2, 1, 0]) {
    await removeButtons.first().click();
    await expect(removeButtons).toHaveCount(remainingCount);
    await app.pressButton(/^Dismiss/);
  }
  await visitScreen('saved-sessions-empty');

  await app.restart({ path: '/programs' });
  await expect(app.getButton('See the program')).toBeVisible();
  await visitScreen('programs-free');
  await app.pressButton(/Open hips/);
  await expect(app.getButton('Unlock with Premium')).toBeVisible();
  await visitScreen('program-locked');
}

export async function tourCoachFilters(app, visitScreen) {
  await app.launchOnboarded({ premium: true });
  await app.pressButton(/Ask Fern/);
  await chooseFilter(app, 'Length', '30 min');
  await app.pressButton('Focus, Any');
  await visitScreen('coach-filters');

  await app.pressButton('Focus, Any');
  await chooseFilter(app, 'Focus', 'Arms');
  await chooseFilter(app, 'Intensity', 'Energetic');
  await expect(app.getHeading('Nothing fits those filters')).toBeVisible();
  await visitScreen('coach-no-match');
}
