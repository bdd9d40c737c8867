import { registerRootComponent } from 'expo';
import { screen } from 'expo-router/testing-library';
import { openDatabaseAsync } from 'expo-sqlite';

import { PROGRAMS } from '@/catalog';
import { systemClock } from '@/services/clock/Clock';
import { createScriptedBillingModule } from '@/services/purchases/__tests__/scriptedBillingModule';
import { installScriptedNotifeeModule } from '@/services/reminders/__tests__/scriptedNotifee';
import { readEntitlementCache } from '@/storage/entitlementStorage';
import { PRODUCT_IDS } from '@/types/entitlement';
import { enableReminder } from '@/usecases/reminders/reminderSettings';

import { renderApp, waitForBackgroundSyncs } from '../support/renderApp';
import { completeSession, createTestDependencies } from '../support/testDependencies';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
// App finds the routes with Metro's require.context, so renderApp takes its place.
jest.mock('@/App', () => ({ App: () => null }));

const PROGRAM_ID = PROGRAMS[0].id;

const notifee = installScriptedNotifeeModule('ios');
const store = createScriptedBillingModule('appStore', systemClock);
const extensionStorage = { setString: jest.fn(), reloadWidget: jest.fn() };
Object.assign(globalThis.expo.modules, { StoreBilling: store.nativeModule, ExtensionStorage: extensionStorage });

require('../../index');
const [renderRoot] = registerRootComponent.mock.lastCall;
const { services } = renderRoot().props;

beforeEach(async () => {
  const previousLaunch = await createTestDependencies({ time: Date.now(), premium: true });
  await completeSession(previousLaunch, { kind: 'program', programId: PROGRAM_ID, dayNumber: 1 });
  await enableReminder(previousLaunch, 'program');
  openDatabaseAsync.mockResolvedValue(previousLaunch.database);
  services.keyValueStore.clearAll();
  extensionStorage.setString.mockClear();
  notifee.device.setSwitches({ permission: 'granted' });
  store.setSwitches({ ownedProductId: PRODUCT_IDS.lifetime });

  await renderApp(services);
  await waitForBackgroundSyncs();
});

test('the entitlement comes from StoreKit', () => {
  expect(readEntitlementCache(services.keyValueStore)).toMatchObject({ productId: PRODUCT_IDS.lifetime });
});

test('the snapshot reaches the App Group', () => {
  expect(extensionStorage.setString).toHaveBeenCalledWith('snapshot', expect.any(String), 'group.app.sorrel.coach');
});

test('a press that precedes the router opens the program of the reminder', async () => {
  screen.unmount();
  notifee.device.pressNotification(notifee.device.listPendingNotifications()[0].id);

  await renderApp(services);
  expect(screen).toHavePathname(`/programs/${PROGRAM_ID}`);
});
