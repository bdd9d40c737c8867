import { expect } from '@playwright/test';

import { setFakeSwitches } from '../support/setFakeSwitches';

async function openPaywall(app, reason, switches) {
  await setFakeSwitches(app, 'fakePurchaseService', switches);
  await app.restart({ path: `/paywall?reason=${reason}` });
}

export async function tourPaywall(app, visitScreen) {
  await app.launchOnboarded();
  await openPaywall(app, 'quota', { refusal: true });
  await expect(app.getButton('Try free, then $39.99 a year')).toBeVisible();
  await visitScreen('paywall');

  await app.page.getByRole('radio', { name: 'Lifetime' }).click();
  await app.pressButton('Buy Lifetime');
  await expect(app.getText('didn’t accept the purchase')).toBeVisible();
  await visitScreen('paywall-refused');

  await app.pressButton('Terms');
  await expect(app.getHeading('Terms of use')).toBeVisible();
  await visitScreen('paywall-terms');

  await openPaywall(app, 'routine', { offline: true });
  await expect(app.getButton('Try again')).toBeVisible();
  await visitScreen('paywall-unreachable');
}

export async function tourSubscriber(app, visitScreen) {
  await app.launchOnboarded({ premium: true });
  await openPaywall(app, 'upgrade', { offline: true });
  await expect(app.getHeading('You have Premium')).toBeVisible();
  await visitScreen('paywall-subscriber');

  await app.restart({ time: '2028-02-07T09:00' });
  await expect(app.getButton('Restore')).toBeVisible();
  await visitScreen('today-unverified-purchase');
}
