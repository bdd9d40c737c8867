import { screen } from 'expo-router/testing-library';

import { PRODUCT_IDS } from '@/types/entitlement';

import { advanceTime, pressControl, renderApp, setAppState } from '../support/renderApp';
import { silenceHandledFailures } from '../support/silenceHandledFailures';
import { createTestDependencies } from '../support/testDependencies';

const VERIFICATION_MESSAGE = 'Couldn’t verify purchase; try Restore';
const QUOTA_TEXT = /free sessions left/;

let device;
let store;

function launchApp(switches, path = '/') {
  store.setSwitches(switches);
  return renderApp(device, path);
}

silenceHandledFailures();

beforeEach(async () => {
  device = await createTestDependencies();
  store = device.purchaseService;
});

describe('Today', () => {
  test('opens without waiting for the store, and without a message', async () => {
    await launchApp({ latencyMs: 5000 });
    expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
    expect(screen.queryByText(VERIFICATION_MESSAGE)).toBeNull();
  });

  test('reflects an expiry at once', async () => {
    await launchApp({ ownedProductId: PRODUCT_IDS.weekly });
    expect(screen.queryByText(QUOTA_TEXT)).toBeNull();
    store.setSwitches({ expired: true });
    await advanceTime(0);
    expect(screen.getByText(QUOTA_TEXT)).toBeOnTheScreen();
  });

  test.each([
    ['a return to the foreground', () => setAppState('active')],
    ['Restore', () => pressControl('Restore')],
  ])('%s verifies a purchase once the store is reachable', async (_description, triggerCheck) => {
    await launchApp({ offline: true, ownedProductId: PRODUCT_IDS.yearly });
    expect(screen.getByText(VERIFICATION_MESSAGE)).toBeOnTheScreen();

    store.setSwitches({ offline: false });
    await triggerCheck();
    expect(screen.queryByText(VERIFICATION_MESSAGE)).toBeNull();
    expect(screen.queryByText(QUOTA_TEXT)).toBeNull();
  });

  test('a dismissed message stays away after a restart', async () => {
    await launchApp({ offline: true });
    await pressControl('Dismiss');
    expect(screen.queryByText(VERIFICATION_MESSAGE)).toBeNull();

    screen.unmount();
    await renderApp(device);
    expect(screen.queryByText(VERIFICATION_MESSAGE)).toBeNull();
  });

  test('a dismissed message returns when a later subscription cannot be verified', async () => {
    await launchApp({ offline: true });
    await pressControl('Dismiss');
    store.setSwitches({ offline: false, ownedProductId: PRODUCT_IDS.weekly });
    await advanceTime(0);

    store.setSwitches({ offline: true });
    device.clock.setTime('2027-01-18T09:00');
    await setAppState('active');
    expect(screen.getByText(VERIFICATION_MESSAGE)).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  test('shows the plan after a purchase made from it', async () => {
    await launchApp({}, '/settings');
    await pressControl(/Get Premium/);
    await pressControl('Try free, then $39.99 a year');
    expect(screen).toHavePathname('/settings');
    expect(screen.getByText('Yearly plan')).toBeOnTheScreen();
  });

  test('Restore purchases says that the store is unreachable', async () => {
    await launchApp({ offline: true }, '/settings');
    await pressControl('Restore purchases');
    expect(screen.getByText(/Couldn’t reach the store/)).toBeOnTheScreen();
  });

  test('Manage subscription opens the store page', async () => {
    await launchApp({ ownedProductId: PRODUCT_IDS.weekly }, '/settings');
    await pressControl('Manage subscription');
    expect(store.getManagementOpenCount()).toBe(1);
  });
});
