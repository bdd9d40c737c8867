import { PRODUCT_IDS } from '@/types/entitlement';

import { createFakePurchaseService } from '../../../../dev/fakePurchaseService';
import { createStorePurchaseService } from '../storePurchaseService';
import { createScriptedBillingModule } from './scriptedBillingModule';

const NOW = Date.parse('2027-01-06T12:00:00Z');
const clock = { getNow: () => NOW };
const FREE = { premiumActive: false };

function createFakeSubject() {
  const service = createFakePurchaseService({ clock });
  return { service, store: service };
}

function createRealSubject(storeName) {
  const store = createScriptedBillingModule(storeName, clock);
  return { service: createStorePurchaseService(clock, store.nativeModule), store };
}

describe.each([
  ['the fake', createFakeSubject],
  ['the real service over scripted StoreKit', () => createRealSubject('appStore')],
  ['the real service over scripted Google Play', () => createRealSubject('googlePlay')],
])('PurchaseService contract: %s', (_name, createSubject) => {
  let service;
  let store;

  beforeEach(() => {
    ({ service, store } = createSubject());
  });

  test('lists the three products with their prices', async () => {
    expect(await service.getProducts()).toEqual({
      products: [
        { id: PRODUCT_IDS.weekly, displayPrice: '$3.99' },
        { id: PRODUCT_IDS.yearly, displayPrice: '$39.99' },
        { id: PRODUCT_IDS.lifetime, displayPrice: '$89.99' },
      ],
      trialEligible: true,
    });
  });

  test('reports an account that is not eligible for the trial', async () => {
    store.setSwitches({ trialEligible: false });
    expect((await service.getProducts()).trialEligible).toBe(false);
  });

  test('offers the trial only once', async () => {
    await service.purchase(PRODUCT_IDS.yearly);
    store.setSwitches({ expired: true });
    expect((await service.getProducts()).trialEligible).toBe(false);
  });

  test('a new account is free', async () => {
    expect(await service.getEntitlement()).toEqual(FREE);
  });

  test.each([PRODUCT_IDS.weekly, PRODUCT_IDS.yearly])('%s grants Premium with a future expiry', async (productId) => {
    const { status, entitlement } = await service.purchase(productId);

    expect(status).toBe('purchased');
    expect(entitlement).toMatchObject({ premiumActive: true, productId });
    expect(entitlement.expiresAt).toBeGreaterThan(NOW);
    expect(await service.getEntitlement()).toEqual(entitlement);
  });

  test('Lifetime grants Premium that never expires', async () => {
    await service.purchase(PRODUCT_IDS.lifetime);
    store.setSwitches({ expired: true });
    expect(await service.getEntitlement()).toStrictEqual({ premiumActive: true, productId: PRODUCT_IDS.lifetime });
  });

  test('an account that already has a plan gets that plan, and is not sold a second one', async () => {
    store.setSwitches({ ownedProductId: PRODUCT_IDS.weekly });
    expect(await service.purchase(PRODUCT_IDS.yearly)).toMatchObject({
      status: 'purchased',
      entitlement: { premiumActive: true, productId: PRODUCT_IDS.weekly },
    });
  });

  test.each([
    ['cancellation', 'cancelled'],
    ['refusal', 'refused'],
    ['approvalRequired', 'pending'],
  ])('with the switch %s, a purchase is %s and grants nothing', async (switchName, status) => {
    store.setSwitches({ [switchName]: true });

    expect(await service.purchase(PRODUCT_IDS.yearly)).toEqual({ status });
    expect(await service.getEntitlement()).toEqual(FREE);
  });

  test('an approved purchase emits a change and grants Premium', async () => {
    const listener = jest.fn();
    store.setSwitches({ approvalRequired: true });
    await service.purchase(PRODUCT_IDS.weekly);
    service.subscribeToChanges(listener);

    store.approvePendingPurchase();

    expect(listener).toHaveBeenCalledTimes(1);
    expect(await service.getEntitlement()).toMatchObject({ premiumActive: true, productId: PRODUCT_IDS.weekly });
  });

  test('an unsubscribed listener gets no change', () => {
    const listener = jest.fn();
    const unsubscribe = service.subscribeToChanges(listener);
    unsubscribe();
    store.setSwitches({ ownedProductId: PRODUCT_IDS.weekly });
    expect(listener).not.toHaveBeenCalled();
  });

  test.each([
    ['an expired', { expired: true }],
    ['a refunded', { ownedProductId: null }],
  ])('%s subscription is free', async (_description, switches) => {
    await service.purchase(PRODUCT_IDS.weekly);
    store.setSwitches(switches);
    expect(await service.getEntitlement()).toEqual(FREE);
  });

  test('restore finds a purchase from another device', async () => {
    store.setSwitches({ ownedProductId: PRODUCT_IDS.lifetime });
    expect(await service.restore()).toEqual({
      status: 'completed',
      entitlement: { premiumActive: true, productId: PRODUCT_IDS.lifetime },
    });
  });

  test('restore answers free for an account without purchases', async () => {
    expect(await service.restore()).toEqual({ status: 'completed', entitlement: FREE });
  });

  test.each(['getProducts', 'getEntitlement', 'purchase', 'restore', 'openManagement'])(
    '%s rejects while the store is unreachable',
    async (methodName) => {
      store.setSwitches({ offline: true });
      await expect(service[methodName](PRODUCT_IDS.yearly)).rejects.toThrow('offline');
    },
  );
});
