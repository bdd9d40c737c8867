import { expect } from '@playwright/test';

export async function tourOnboarding(app, visitScreen) {
  await app.launch();
  await expect(app.getHeading('Welcome to Sorrel')).toBeVisible();
  await visitScreen('onboarding-welcome');
  await app.pressButton('Get started');
  await visitScreen('onboarding-safety');
  await app.pressButton('I understand');
  for (const questionId of ['goals', 'minutes', 'days', 'styles', 'level', 'cautions']) {
    await visitScreen(`onboarding-${questionId}`);
    await app.pressButton('Continue');
  }
}
