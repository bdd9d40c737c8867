import { PRODUCT_IDS } from '@/types/entitlement';
import { MS_PER_DAY } from '@/utils/timeUnits';

import { createStorePurchaseService } from '../storePurchaseService';
import { createScriptedBillingModule } from './scriptedBillingModule';

jest.mock('@/utils/logFailure');

const NOW = Date.parse('2027-01-06T12:00:00Z');
const clock = { getNow: () => NOW };
const { weekly, yearly, lifetime } = PRODUCT_IDS;

function createSubject(storeName) {
  const store = createScriptedBillingModule(storeName, clock);
  return { ...store, service: createStorePurchaseService(clock, store.nativeModule) };
}

function getEntitlementFrom(records) {
  const { service, nativeModule } = createSubject('appStore');
  nativeModule.queryPurchases.mockResolvedValue(records);
  return service.getEntitlement();
}

function getProductsFrom(records) {
  const { service, nativeModule } = createSubject('googlePlay');
  nativeModule.queryProducts.mockResolvedValue(records);
  return service.getProducts();
}

describe('products', () => {
  const regularPhase = { displayPrice: '39,99 €', isFree: false };

  test('an empty listing counts as unreachable', async () => {
    await expect(getProductsFrom([])).rejects.toThrow('none of PRODUCT_IDS');
  });

  test.each([
    ['a discount', { displayPrice: '9,99 €', isFree: false, period: 'P3D' }],
    ['a trial of another length', { displayPrice: 'Gratis', isFree: true, period: 'P1W' }],
  ])('%s is not shown as the trial, and the price is the regular one', async (_description, firstPhase) => {
    const offers = [{ phases: [firstPhase, regularPhase] }, { phases: [regularPhase] }];
    expect(await getProductsFrom([{ productId: yearly, offers }])).toEqual({
      products: [{ id: yearly, displayPrice: '39,99 €' }],
      trialEligible: false,
    });
  });

  test.each([
    [yearly, true, [yearly, true, 'trial-offer']],
    [yearly, false, [yearly, true, 'regular-offer']],
    [weekly, true, [weekly, true, 'regular-offer']],
    [lifetime, true, [lifetime, false, null]],
  ])('buying %s with trialEligible %s passes %j to Google Play', async (productId, trialEligible, expectedArgs) => {
    const { service, nativeModule, setSwitches } = createSubject('googlePlay');
    setSwitches({ trialEligible });
    await service.purchase(productId);
    expect(nativeModule.purchaseProduct).toHaveBeenCalledWith(...expectedArgs);
  });
});

describe('entitlement', () => {
  const lapsedRecord = { productId: yearly, state: 'purchased', expiresAt: NOW - MS_PER_DAY };

  test('a subscription in grace expires at the end of the grace period', async () => {
    const gracePeriodExpiresAt = NOW + 15 * MS_PER_DAY;
    expect(await getEntitlementFrom([{ ...lapsedRecord, gracePeriodExpiresAt }])).toEqual({
      premiumActive: true,
      productId: yearly,
      expiresAt: gracePeriodExpiresAt,
    });
  });

  test.each([
    ['has no expiry', { productId: yearly, state: 'purchased' }],
    ['is in a grace period of unknown length', lapsedRecord],
  ])('a listed subscription that %s is valid for 7 days', async (_description, record) => {
    expect((await getEntitlementFrom([record])).expiresAt).toBe(NOW + 7 * MS_PER_DAY);
  });

  test('Lifetime takes priority over a subscription', async () => {
    const records = [weekly, lifetime].map((productId) => ({ productId, state: 'purchased' }));
    expect(await getEntitlementFrom(records)).toStrictEqual({ premiumActive: true, productId: lifetime });
  });

  test.each([
    { productId: lifetime, state: 'revoked' },
    { productId: lifetime, state: 'pending' },
    { productId: 'sorrel.other', state: 'purchased' },
  ])('%j grants nothing', async (record) => {
    expect(await getEntitlementFrom([record])).toEqual({ premiumActive: false });
  });

  test('an unverified purchase counts as unreachable, not as free', async () => {
    await expect(getEntitlementFrom([{ productId: yearly, state: 'unverified' }])).rejects.toThrow('verification');
  });

  test.each(
    [null, {}, [{ productId: yearly }], [{ productId: yearly, state: 'purchased', expiresAt: 'soon' }]].map(
      (records) => [records],
    ),
  )('the malformed answer %j counts as unreachable', async (records) => {
    await expect(getEntitlementFrom(records)).rejects.toThrow('Invalid');
  });
});

describe('purchase', () => {
  test('a paid purchase grants Premium although the store then stops answering queries', async () => {
    const { service, nativeModule } = createSubject('appStore');
    nativeModule.queryPurchases.mockResolvedValueOnce([]).mockRejectedValue(new Error('offline'));
    expect((await service.purchase(yearly)).status).toBe('purchased');
  });

  test('a product that only the payment sheet knows to be owned is found by a second query', async () => {
    const { service, nativeModule, setSwitches } = createSubject('googlePlay');
    setSwitches({ ownedProductId: lifetime });
    nativeModule.queryPurchases.mockResolvedValueOnce([]);
    nativeModule.purchaseProduct.mockResolvedValue({ status: 'completed', purchases: [] });
    expect(await service.purchase(lifetime)).toMatchObject({ entitlement: { productId: lifetime } });
  });

  test('an old, expired transaction grants nothing', async () => {
    const { service, nativeModule } = createSubject('appStore');
    const purchases = [{ productId: weekly, state: 'purchased', expiresAt: NOW - 1 }];
    nativeModule.purchaseProduct.mockResolvedValue({ status: 'completed', purchases });
    expect(await service.purchase(weekly)).toEqual({ status: 'refused' });
  });

  test('an earlier purchase that fails verification does not prevent a new one', async () => {
    const { service, nativeModule } = createSubject('appStore');
    nativeModule.queryPurchases.mockResolvedValue([{ productId: weekly, state: 'unverified' }]);
    expect(await service.purchase(lifetime)).toMatchObject({ entitlement: { productId: lifetime } });
  });
});

describe('the 8 s timeout', () => {
  const SHEET_DURATION_MS = 60_000;

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test.each([
    ['purchase', 'queryProducts'],
    ['purchase', 'queryPurchases'],
    ['restore', 'queryPurchases'],
  ])('ends a %s whose %s gives no answer', async (methodName, queryName) => {
    const { service, nativeModule } = createSubject('googlePlay');
    nativeModule[queryName].mockReturnValue(new Promise(() => {}));

    const result = service[methodName](yearly);
    await Promise.all([expect(result).rejects.toThrow('Timed out'), jest.advanceTimersByTimeAsync(8000)]);
    expect(nativeModule.purchaseProduct).not.toHaveBeenCalled();
  });

  test('does not prevent the acknowledgement of an answer that arrives later', async () => {
    const { service, nativeModule } = createSubject('googlePlay');
    const records = [{ productId: lifetime, state: 'purchased', unacknowledgedToken: 'token' }];
    nativeModule.queryPurchases.mockReturnValue(new Promise((resolve) => setTimeout(resolve, 9000, records)));

    const result = service.getEntitlement();
    await Promise.all([expect(result).rejects.toThrow('Timed out'), jest.advanceTimersByTimeAsync(9000)]);
    expect(nativeModule.acknowledgePurchase).toHaveBeenCalledWith('token');
  });

  test.each([
    ['purchase', 'purchaseProduct', 'purchased'],
    ['restore', 'syncPurchases', 'completed'],
  ])('does not cover the store sheet of a %s', async (methodName, sheetCallName, expectedStatus) => {
    const { service, nativeModule } = createSubject('appStore');
    const closeSheet = nativeModule[sheetCallName].getMockImplementation();
    nativeModule[sheetCallName].mockImplementation(
      (...args) => new Promise((resolve) => setTimeout(() => resolve(closeSheet(...args)), SHEET_DURATION_MS)),
    );

    const result = service[methodName](yearly);
    await jest.advanceTimersByTimeAsync(SHEET_DURATION_MS);
    expect((await result).status).toBe(expectedStatus);
  });
});

describe('acknowledgement on Google Play', () => {
  test('a purchase is acknowledged once', async () => {
    const { service, nativeModule } = createSubject('googlePlay');
    await service.purchase(yearly);
    await service.getEntitlement();
    expect(nativeModule.acknowledgePurchase.mock.calls).toEqual([[`token:${yearly}`]]);
  });

  test('a purchase made while the app was closed is acknowledged by the next query', async () => {
    const { service, nativeModule, setSwitches } = createSubject('googlePlay');
    setSwitches({ ownedProductId: lifetime });
    await service.getEntitlement();
    expect(nativeModule.acknowledgePurchase).toHaveBeenCalledWith(`token:${lifetime}`);
  });

  test('a pending purchase is not acknowledged', async () => {
    const { service, nativeModule, setSwitches } = createSubject('googlePlay');
    setSwitches({ approvalRequired: true });
    await service.purchase(lifetime);
    await service.getEntitlement();
    expect(nativeModule.acknowledgePurchase).not.toHaveBeenCalled();
  });

  test('a failed acknowledgement still grants Premium, and the next query retries it', async () => {
    const { service, nativeModule } = createSubject('googlePlay');
    nativeModule.acknowledgePurchase.mockRejectedValueOnce(new Error('offline'));

    expect((await service.purchase(yearly)).status).toBe('purchased');
    await service.getEntitlement();
    expect(nativeModule.acknowledgePurchase).toHaveBeenCalledTimes(2);
  });
});

describe('restore and management', () => {
  test('a check never shows the sign-in prompt', async () => {
    const { service, nativeModule } = createSubject('appStore');
    await service.getEntitlement();
    expect(nativeModule.syncPurchases).not.toHaveBeenCalled();
  });

  test('closing the sign-in prompt cancels the restore', async () => {
    const { service, nativeModule } = createSubject('appStore');
    nativeModule.syncPurchases.mockResolvedValue('cancelled');
    expect(await service.restore()).toEqual({ status: 'cancelled' });
  });

  test.each([
    [weekly, weekly],
    [lifetime, null],
    [undefined, null],
  ])('the management page for %s opens at %s', async (productId, expectedArgument) => {
    const { service, nativeModule } = createSubject('googlePlay');
    await service.openManagement(productId);
    expect(nativeModule.openManagement).toHaveBeenCalledWith(expectedArgument);
  });
});
