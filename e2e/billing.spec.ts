import { MOVEMENTS } from '@/catalog';

import { expect, test } from './support/fixtures';
import { draftRoutine } from './support/routines';
import { setFakeSwitches } from './support/setFakeSwitches';

const PREMIUM_MOVEMENT = MOVEMENTS.find(({ tier }) => tier === 'premium');
const VERIFICATION_MESSAGE = 'Couldn’t verify purchase; try Restore';

/** Caches a Yearly plan on 2027-01-04, and opens the app at `time` with the store unreachable. */
async function relaunchPremiumOffline(app, time) {
  await app.launchOnboarded({ premium: true });
  await setFakeSwitches(app, 'fakePurchaseService', { offline: true });
  await app.restart({ time });
}

async function openPremiumMovement(app) {
  await app.openTab('Explore');
  await app.page.getByRole('textbox', { name: 'Search movements' }).fill(PREMIUM_MOVEMENT.name);
  await app.pressButton(new RegExp(`^${PREMIUM_MOVEMENT.name},`));
}

test('acceptance check 9: with a valid cache and no connection, the full library is unlocked', async ({ app }) => {
  await relaunchPremiumOffline(app, '2027-02-01T09:00');

  await openPremiumMovement(app);
  await expect(app.getText(PREMIUM_MOVEMENT.instructions[0])).toBeVisible();
});

test('with an expired cache and no connection, Today says so and the library is locked', async ({ app }) => {
  await relaunchPremiumOffline(app, '2028-02-07T09:00');
  await expect(app.getText(VERIFICATION_MESSAGE)).toBeInViewport();

  await openPremiumMovement(app);
  await expect(app.getButton(/^Unlock/)).toBeVisible();
});

test('acceptance check 11: buying Yearly activates Premium, and the routine plays', async ({ app, page }) => {
  await app.launchOnboarded();
  await draftRoutine(app, 'Evening', ['Glute bridge']);
  await app.pressButton('Save');
  await app.pressButton('Play Evening');

  await page.getByRole('radio', { name: 'Yearly' }).click();
  await app.pressButton('Try free, then $39.99 a year');

  await expect(app.getButton('Pause')).toBeVisible();
  await expect(app.getHeading('Glute bridge')).toBeVisible();
  const cache = await page.evaluate(() => JSON.parse(localStorage['mmkv.default\\entitlementCache']));
  expect(cache).toMatchObject({ premiumActive: true, productId: 'sorrel.premium.yearly' });
});
