import { resolveEntitlement } from '@/engines/access';
import { type PurchaseResult, STORE_QUERY_TIMEOUT_MS } from '@/services/purchases/PurchaseService';
import type { Services } from '@/services/Services';
import { writeEntitlementCache } from '@/storage/entitlementStorage';
import type { Entitlement, EntitlementStatus, ProductId } from '@/types/entitlement';
import { logFailure, runIgnoringFailure } from '@/utils/logFailure';
import { withTimeout } from '@/utils/withTimeout';

import { readCachedEntitlement } from './readCachedEntitlement';

/** A longer delay overflows `setTimeout`, which then fires at once. */
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

export type PurchaseOutcome = PurchaseResult['status'] | 'unreachable';
export type RestoreOutcome = 'restored' | 'not_found' | 'cancelled' | 'unreachable';

/** The only writer of the entitlement and its cache. No method rejects. */
export interface EntitlementMonitor {
  checkStore(): Promise<void>;
  purchaseProduct(productId: ProductId): Promise<PurchaseOutcome>;
  restorePurchases(): Promise<RestoreOutcome>;
  stop(): void;
}

/** Checks the store now, at each store event, and when the known expiry passes. */
export function startEntitlementMonitor(
  services: Services,
  onStatus: (status: EntitlementStatus) => void,
): EntitlementMonitor {
  const { purchaseService, keyValueStore, clock } = services;
  // Answers arrive out of order. A check is numbered when it starts and a purchase or restore when it ends,
  // so a check that overlapped a purchase cannot undo it.
  let lastSequenceNumber = 0;
  let appliedSequenceNumber = 0;
  let expiryTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function publishStatus(status: EntitlementStatus): void {
    if (isStopped) return;
    clearTimeout(expiryTimer);
    const remainingMs = (status.expiresAt ?? 0) - clock.getNow();
    if (remainingMs > 0) expiryTimer = setTimeout(checkStore, Math.min(remainingMs, MAX_TIMER_DELAY_MS));
    onStatus(status);
  }

  function applyAnswer(entitlement: Entitlement, sequenceNumber: number): void {
    if (sequenceNumber < appliedSequenceNumber) return;
    appliedSequenceNumber = sequenceNumber;

    const now = clock.getNow();
    const cache = { ...entitlement, checkedAt: now };
    runIgnoringFailure('writeEntitlementCache', () => writeEntitlementCache(keyValueStore, cache));
    const resolution = resolveEntitlement({ storeEntitlement: entitlement, cache, now });
    publishStatus({ ...entitlement, ...resolution, checkPending: false });
  }

  async function checkStore(): Promise<void> {
    const sequenceNumber = ++lastSequenceNumber;
    try {
      applyAnswer(await withTimeout(purchaseService.getEntitlement(), STORE_QUERY_TIMEOUT_MS), sequenceNumber);
    } catch (error) {
      logFailure('getEntitlement', error);
      if (sequenceNumber > appliedSequenceNumber) publishStatus(readCachedEntitlement(services));
    }
  }

  async function purchaseProduct(productId: ProductId): Promise<PurchaseOutcome> {
    try {
      const result = await purchaseService.purchase(productId);
      if (result.status === 'purchased') applyAnswer(result.entitlement, ++lastSequenceNumber);
      return result.status;
    } catch (error) {
      logFailure(`Purchasing "${productId}"`, error);
      return 'unreachable';
    }
  }

  async function restorePurchases(): Promise<RestoreOutcome> {
    try {
      const result = await purchaseService.restore();
      if (result.status === 'cancelled') return 'cancelled';
      applyAnswer(result.entitlement, ++lastSequenceNumber);
      return result.entitlement.premiumActive ? 'restored' : 'not_found';
    } catch (error) {
      logFailure('Restoring purchases', error);
      return 'unreachable';
    }
  }

  const unsubscribeFromStore = purchaseService.subscribeToChanges(checkStore);
  checkStore();

  return {
    checkStore,
    purchaseProduct,
    restorePurchases,
    stop() {
      isStopped = true;
      unsubscribeFromStore();
      clearTimeout(expiryTimer);
    },
  };
}
