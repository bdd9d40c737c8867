import fc from 'fast-check';

import { PRODUCT_IDS } from '@/types/entitlement';

import { resolveEntitlement } from '..';

const NOW = Date.parse('2027-01-06T12:00:00Z');

const createCache = (productId, expiresAt) => ({ premiumActive: true, productId, expiresAt, checkedAt: 0 });

test.each([
  ['an active subscription', createCache(PRODUCT_IDS.yearly, NOW + 1), true, false],
  ['Lifetime', createCache(PRODUCT_IDS.lifetime, undefined), true, false],
  ['an expired subscription', createCache(PRODUCT_IDS.yearly, NOW - 1), false, true],
  ['a subscription that expires now', createCache(PRODUCT_IDS.weekly, NOW), false, true],
  ['a subscription without an expiry', createCache(PRODUCT_IDS.weekly, undefined), false, true],
  ['no purchase', { premiumActive: false, checkedAt: 0 }, false, false],
  ['nothing', null, false, true],
])('the store is unreachable and the cache holds %s', (_description, cache, premiumActive, verificationFailed) => {
  expect(resolveEntitlement({ storeEntitlement: null, cache, now: NOW })).toEqual({
    premiumActive,
    verificationFailed,
  });
});

test('an answer from the store overrides any cache', () => {
  const caches = fc.option(
    fc.record({ premiumActive: fc.boolean(), expiresAt: fc.nat(2 * NOW), checkedAt: fc.nat(NOW) }),
  );

  fc.assert(
    fc.property(fc.boolean(), caches, (premiumActive, cache) => {
      const result = resolveEntitlement({ storeEntitlement: { premiumActive }, cache, now: NOW });
      expect(result).toEqual({ premiumActive, verificationFailed: false });
    }),
  );
});
