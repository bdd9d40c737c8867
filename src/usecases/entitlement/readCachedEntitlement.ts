import { resolveEntitlement } from '@/engines/access';
import type { Services } from '@/services/Services';
import { readEntitlementCache } from '@/storage/entitlementStorage';
import type { EntitlementStatus } from '@/types/entitlement';

/** Returns the status that holds while the store is unreachable. */
export function readCachedEntitlement({ keyValueStore, clock }: Services): EntitlementStatus {
  const cache = readEntitlementCache(keyValueStore);
  const resolution = resolveEntitlement({ storeEntitlement: null, cache, now: clock.getNow() });
  const product = resolution.premiumActive ? { productId: cache?.productId, expiresAt: cache?.expiresAt } : {};
  return { ...resolution, ...product, checkPending: false };
}
