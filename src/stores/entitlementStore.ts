import { createStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';

import type { Services } from '@/services/Services';
import type { EntitlementStatus } from '@/types/entitlement';
import { readCachedEntitlement } from '@/usecases/entitlement/readCachedEntitlement';

export type EntitlementStore = StoreApi<EntitlementStatus>;

/** Starts from the cache, so that launch never waits for the store. */
export function createEntitlementStore(services: Services): EntitlementStore {
  return createStore<EntitlementStatus>(() => ({
    ...readCachedEntitlement(services),
    verificationFailed: false,
    checkPending: true,
  }));
}

/** Ignores an equal `status`, because each change reloads every open screen. */
export function setEntitlementStatus(store: EntitlementStore, status: EntitlementStatus): void {
  if (!shallow(store.getState(), status)) store.setState(status, true);
}
