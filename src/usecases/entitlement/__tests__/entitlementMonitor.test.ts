import fc from 'fast-check';

import { readEntitlementCache, writeEntitlementCache } from '@/storage/entitlementStorage';
import { PRODUCT_IDS } from '@/types/entitlement';
import { MS_PER_DAY } from '@/utils/timeUnits';

import { silenceHandledFailures } from '../../../../test/support/silenceHandledFailures';
import { createTestServices } from '../../../../test/support/testServices';
import { startEntitlementMonitor } from '../entitlementMonitor';

const FREE = { premiumActive: false, verificationFailed: false, checkPending: false };
const UNVERIFIED = { ...FREE, verificationFailed: true };

let services;
let store;
let onStatus;

const getStatus = () => onStatus.mock.lastCall?.[0];
const readCache = () => readEntitlementCache(services.keyValueStore);

async function startMonitor(switches = {}) {
  store.setSwitches(switches);
  const monitor = startEntitlementMonitor(services, onStatus);
  await jest.advanceTimersByTimeAsync(0);
  return monitor;
}

function cacheSubscription(remainingMs) {
  const cache = {
    premiumActive: true,
    productId: PRODUCT_IDS.weekly,
    expiresAt: Date.now() + remainingMs,
    checkedAt: 1,
  };
  writeEntitlementCache(services.keyValueStore, cache);
  return cache;
}

silenceHandledFailures();

beforeEach(() => {
  jest.useFakeTimers();
  services = createTestServices();
  services.clock.getNow = Date.now;
  store = services.purchaseService;
  onStatus = jest.fn();
});

afterEach(() => jest.useRealTimers());

describe('checks', () => {
  test('the answer at launch is written to the cache', async () => {
    await startMonitor({ ownedProductId: PRODUCT_IDS.lifetime });
    expect(readCache()).toEqual({ premiumActive: true, productId: PRODUCT_IDS.lifetime, checkedAt: Date.now() });
  });

  test('a refund made while the app was closed ends a cached Premium', async () => {
    cacheSubscription(MS_PER_DAY);
    await startMonitor();
    expect(getStatus()).toEqual(FREE);
  });

  test('a renewal made while the app was closed replaces an expired cache', async () => {
    cacheSubscription(-MS_PER_DAY);
    await startMonitor({ ownedProductId: PRODUCT_IDS.weekly });
    expect(getStatus()).toMatchObject({ premiumActive: true, verificationFailed: false });
  });

  test('an unreachable store leaves a valid cache in force and unchanged', async () => {
    const cache = cacheSubscription(MS_PER_DAY);
    await startMonitor({ offline: true });

    expect(getStatus()).toMatchObject({ premiumActive: true, productId: PRODUCT_IDS.weekly, checkPending: false });
    expect(readCache()).toEqual(cache);
  });

  test('a query counts as unreachable after 8 s, and its late answer changes nothing', async () => {
    await startMonitor({ latencyMs: 20_000 });

    await jest.advanceTimersByTimeAsync(7999);
    expect(onStatus).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(getStatus()).toEqual(UNVERIFIED);
    await jest.advanceTimersByTimeAsync(20_000);
    expect(readCache()).toBeNull();
  });

  test('a store event starts a check', async () => {
    await startMonitor({ ownedProductId: PRODUCT_IDS.yearly });
    store.setSwitches({ expired: true });
    await jest.advanceTimersByTimeAsync(0);
    expect(getStatus()).toEqual(FREE);
  });

  test('a stopped monitor reports nothing', async () => {
    const monitor = await startMonitor({ latencyMs: 1000, ownedProductId: PRODUCT_IDS.weekly });
    monitor.stop();
    await jest.advanceTimersByTimeAsync(30 * MS_PER_DAY);
    expect(onStatus).not.toHaveBeenCalled();
  });
});

describe('an expiry while the app is open', () => {
  test('ends Premium when the store is unreachable', async () => {
    cacheSubscription(60_000);
    await startMonitor({ offline: true });

    await jest.advanceTimersByTimeAsync(59_999);
    expect(getStatus().premiumActive).toBe(true);
    await jest.advanceTimersByTimeAsync(1);
    expect(getStatus()).toEqual(UNVERIFIED);
  });

  test('never interrupts a subscription that renews', async () => {
    await startMonitor({ ownedProductId: PRODUCT_IDS.weekly, latencyMs: 2000 });
    await jest.advanceTimersByTimeAsync(8 * MS_PER_DAY);
    expect(onStatus.mock.calls.map(([status]) => status.premiumActive)).toEqual([true, true]);
  });

  test('starts no check while it is beyond the range of a timer', async () => {
    await startMonitor({ ownedProductId: PRODUCT_IDS.yearly });
    await jest.advanceTimersByTimeAsync(1000);
    expect(onStatus).toHaveBeenCalledTimes(1);
  });
});

describe('purchases', () => {
  test.each([
    ['refusal', 'refused'],
    ['cancellation', 'cancelled'],
    ['approvalRequired', 'pending'],
    ['offline', 'unreachable'],
  ])('with the switch %s, the outcome is %s and nothing changes', async (switchName, expectedOutcome) => {
    const monitor = await startMonitor();
    const cacheBefore = readCache();
    await jest.advanceTimersByTimeAsync(1000);
    store.setSwitches({ [switchName]: true });

    expect(await monitor.purchaseProduct(PRODUCT_IDS.yearly)).toBe(expectedOutcome);
    expect(getStatus()).toEqual(FREE);
    expect(readCache()).toEqual(cacheBefore);
  });

  test('a purchase that takes minutes grants Premium', async () => {
    const monitor = await startMonitor({ latencyMs: 180_000 });
    monitor.purchaseProduct(PRODUCT_IDS.yearly);
    await jest.advanceTimersByTimeAsync(180_000);
    expect(getStatus()).toMatchObject({ premiumActive: true, verificationFailed: false });
  });

  test('a purchase grants Premium although the cache cannot be written', async () => {
    const monitor = await startMonitor();
    services.keyValueStore.set = () => {
      throw new Error('The disk is full.');
    };
    await monitor.purchaseProduct(PRODUCT_IDS.yearly);
    expect(getStatus().premiumActive).toBe(true);
  });

  test('no order of stale or failed checks undoes a purchase', async () => {
    const purchaseResult = {
      status: 'purchased',
      entitlement: { premiumActive: true, productId: PRODUCT_IDS.lifetime },
    };

    await fc.assert(
      fc.asyncProperty(fc.scheduler(), fc.infiniteStream(fc.boolean()), async (scheduler, failures) => {
        services.keyValueStore.clearAll();
        store.purchase = scheduler.scheduleFunction(async () => purchaseResult);
        store.getEntitlement = async () => {
          await scheduler.schedule(Promise.resolve());
          if (failures.next().value) throw new Error('offline');
          return { premiumActive: false };
        };

        const monitor = startEntitlementMonitor(services, onStatus);
        monitor.purchaseProduct(PRODUCT_IDS.lifetime);
        monitor.checkStore();
        monitor.checkStore();
        await scheduler.waitIdle();

        expect([getStatus().premiumActive, readCache().premiumActive]).toEqual([true, true]);
      }),
    );
  });
});

test.each([
  [{ ownedProductId: PRODUCT_IDS.lifetime }, 'restored'],
  [{}, 'not_found'],
  [{ cancellation: true }, 'cancelled'],
  [{ offline: true }, 'unreachable'],
])('with the switches %j, a restore is %s', async (switches, expectedOutcome) => {
  const monitor = await startMonitor(switches);
  expect(await monitor.restorePurchases()).toBe(expectedOutcome);
});
