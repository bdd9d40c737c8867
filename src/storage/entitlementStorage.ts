import { type EntitlementCache, entitlementCacheSchema } from '@/types/entitlement';

import { type KeyValueStore, readStoredValue, writeStoredValue } from './KeyValueStore';

export const ENTITLEMENT_CACHE_KEY = 'entitlementCache';

export function readEntitlementCache(store: KeyValueStore): EntitlementCache | null {
  return readStoredValue(store, ENTITLEMENT_CACHE_KEY, entitlementCacheSchema);
}

export function writeEntitlementCache(store: KeyValueStore, cache: EntitlementCache): void {
  writeStoredValue(store, ENTITLEMENT_CACHE_KEY, cache);
}
