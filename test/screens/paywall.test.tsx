import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { readEntitlementCache } from '@/storage/entitlementStorage';
import { PRODUCT_IDS } from '@/types/entitlement';

import { advanceTime, pressControl, renderApp } from '../support/renderApp';
import { silenceHandledFailures } from '../support/silenceHandledFailures';
import { completeSession, createTestDependencies } from '../support/testDependencies';

let device;
let store;

async function openPaywall(switches = {}, reason = 'upgrade') {
  store.setSwitches(switches);
  await renderApp(device, `/paywall?reason=${reason}`);
}

async function pressStartWithoutQuota() {
  await completeSession(device);
  device.clock.setTime('2027-01-06T09:00');
  await completeSession(device);
  device.clock.setTime('2027-01-08T09:00');
  await renderApp(device);
  await pressControl('Start');
}

silenceHandledFailures();

beforeEach(async () => {
  device = await createTestDependencies();
  store = device.purchaseService;
});

describe('the offer', () => {
  test.each([
    ['routine', /Playing your own routines/],
    ['constructor', /Premium opens up all of Sorrel/],
  ])('explains the reason "%s"', async (reason, expectedText) => {
    await openPaywall({}, reason);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('preselects Yearly with the trial and its terms', async () => {
    await openPaywall();
    expect(screen.getByRole('radio', { name: 'Yearly, 3 days free, $39.99 a year' })).toBeChecked();
    expect(screen.getByText(/^Sorrel Premium is free for 3 days, then \$39\.99 a year\. It renews/)).toBeOnTheScreen();
  });

  test('mentions no trial to an account that is not eligible', async () => {
    await openPaywall({ trialEligible: false });
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
    expect(screen.queryByText(/free/i)).toBeNull();
  });

  test.each([
    [/Weekly/, 'Subscribe', /^Sorrel Premium is \$3\.99 a week\. It renews/, PRODUCT_IDS.weekly],
    [/Lifetime/, 'Buy Lifetime', /^One payment of \$89\.99/, PRODUCT_IDS.lifetime],
  ])('sells %s on its own terms', async (planName, buttonName, expectedTerms, productId) => {
    await openPaywall();
    await pressControl(planName, 'radio');
    expect(screen.getByText(expectedTerms)).toBeOnTheScreen();
    await pressControl(buttonName);
    expect(readEntitlementCache(device.keyValueStore)).toMatchObject({ premiumActive: true, productId });
  });

  test.each([
    ['Terms', 'Terms of use'],
    ['Privacy', 'Privacy'],
  ])('links to %s', async (linkName, expectedHeading) => {
    await openPaywall();
    await pressControl(linkName);
    expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });

  test('offers a retry after 8 s of a slow store', async () => {
    await openPaywall({ latencyMs: 10_000 });
    await advanceTime(7900);
    expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();

    await advanceTime(100);
    store.setSwitches({ latencyMs: 0 });
    await pressControl('Try again');
    expect(screen.getAllByRole('radio')).toHaveLength(3);
  });

  test('is replaced by the plan for a subscriber', async () => {
    await openPaywall({ ownedProductId: PRODUCT_IDS.weekly });
    expect(screen.getByText('Weekly plan')).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).toBeNull();
  });
});

describe('outcomes', () => {
  test.each([
    ['cancellation', /Purchase canceled/],
    ['refusal', /didn’t accept the purchase/],
    ['approvalRequired', /waiting for approval/],
    ['offline', /Couldn’t confirm the purchase/],
  ])('with the switch %s, the Paywall stays and says why', async (switchName, expectedMessage) => {
    await openPaywall();
    store.setSwitches({ [switchName]: true });
    await pressControl('Try free, then $39.99 a year');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(screen).toHavePathname('/paywall');
  });

  test('a double tap opens one payment sheet', async () => {
    await openPaywall();
    const purchase = jest.spyOn(store, 'purchase');
    const button = screen.getByRole('button', { name: 'Try free, then $39.99 a year' });
    act(() => [button, button].forEach((element) => fireEvent.press(element)));
    await advanceTime(0);
    expect(purchase).toHaveBeenCalledTimes(1);
  });

  test('Restore says when it finds nothing', async () => {
    await openPaywall();
    await pressControl('Restore');
    expect(screen.getByRole('alert')).toHaveTextContent(/No active purchase/);
  });
});

describe('the action that opened the Paywall', () => {
  beforeEach(pressStartWithoutQuota);

  test('continues after a purchase that takes longer than 8 s', async () => {
    store.setSwitches({ latencyMs: 20_000 });
    await pressControl('Try free, then $39.99 a year');
    await advanceTime(20_000);
    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });

  test('waits for the user to leave the Terms when an approval arrives there', async () => {
    store.setSwitches({ approvalRequired: true });
    await pressControl('Try free, then $39.99 a year');
    await pressControl('Terms');
    store.approvePendingPurchase();
    await advanceTime(0);
    expect(screen).toHavePathname('/terms');

    await pressControl('Back');
    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });

  test('is dropped on Close, although a late purchase still grants Premium', async () => {
    store.setSwitches({ latencyMs: 5000 });
    await pressControl('Try free, then $39.99 a year');
    await pressControl('Close');
    await advanceTime(5000);

    expect(screen).toHavePathname('/');
    expect(screen.queryByText(/free sessions left/)).toBeNull();
  });

  test('does not run after a later visit through a link', async () => {
    await pressControl('Close');
    act(() => router.navigate('/paywall'));
    await advanceTime(0);
    await pressControl('Try free, then $39.99 a year');
    expect(screen).toHavePathname('/');
  });
});
