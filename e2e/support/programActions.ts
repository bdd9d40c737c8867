import { expect } from '@playwright/test';

/** Opens the program that the Programs tab recommends to a new beginner. */
export async function openStarterProgram(app) {
  await app.openTab('Programs');
  await app.pressButton('See the program');
  await expect(app.getHeading('Day by day')).toBeVisible();
}

/** Plays the given days from a program's screen, and returns to it after each. */
export async function completeProgramDays(app, dayNumbers, feedbackLabel = '') {
  for (const dayNumber of dayNumbers) {
    await app.pressButton(`Start day ${dayNumber}`);
    await app.playToSummary();
    if (feedbackLabel) {
      const option = app.page.getByRole('radio', { name: feedbackLabel });
      await option.click();
      await expect(option).toBeChecked();
    }
    await app.pressButton('Done');
  }
}
