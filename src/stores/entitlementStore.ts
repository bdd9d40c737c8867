import { createStore, type StoreApi } from 'zustand';

import { resolveEntitlement } from '@/engines/access';
import type { Services } from '@/services/Services';
import { readEntitlementCache } from '@/storage/entitlementStorage';
import type { EntitlementStatus } from '@/types/entitlement';

export type EntitlementStore = StoreApi<EntitlementStatus>;

/** Starts from the cache, so that launch never waits for the store. */
export function createEntitlementStore({ keyValueStore, clock }: Services): EntitlementStore {
  const cache = readEntitlementCache(keyValueStore);
  const { premiumActive } = resolveEntitlement({ storeEntitlement: null, cache, now: clock.getNow() });
  return createStore<EntitlementStatus>(() => ({
    ...cache,
    premiumActive,
    verificationFailed: false,
    checkPending: true,
  }));
}
