import { PRODUCT_IDS } from '@/types/entitlement';
import { createMMKV } from 'react-native-mmkv';

import { createFakePurchaseService } from '../fakePurchaseService';

// The PurchaseService contract covers the other switches.

afterEach(() => jest.useRealTimers());

test('latencyMs delays the answer', async () => {
  jest.useFakeTimers();
  const onAnswer = jest.fn();
  createFakePurchaseService({ switches: { latencyMs: 9_000 } })
    .getProducts()
    .then(onAnswer);

  await jest.advanceTimersByTimeAsync(8_999);
  expect(onAnswer).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onAnswer).toHaveBeenCalled();
});

test('the owned product survives a reload', async () => {
  const keyValueStore = createMMKV();
  await createFakePurchaseService({ keyValueStore }).purchase(PRODUCT_IDS.lifetime);

  const entitlement = await createFakePurchaseService({ keyValueStore }).getEntitlement();
  expect(entitlement).toEqual({ premiumActive: true, productId: PRODUCT_IDS.lifetime });
});
