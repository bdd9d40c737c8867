import { type Clock, systemClock } from '@/services/clock/Clock';
import type { PurchaseService, StoreProduct } from '@/services/purchases/PurchaseService';
import type { KeyValueStore } from '@/storage/KeyValueStore';
import { type Entitlement, PRODUCT_IDS, type ProductId } from '@/types/entitlement';
import { MS_PER_DAY } from '@/utils/timeUnits';
import { z } from 'zod';

import { createPersistedState } from './persistedState';

const STATE_KEY = 'fakePurchaseService';

const PRODUCTS: StoreProduct[] = [
  { id: PRODUCT_IDS.weekly, displayPrice: '$3.99' },
  { id: PRODUCT_IDS.yearly, displayPrice: '$39.99' },
  { id: PRODUCT_IDS.lifetime, displayPrice: '$89.99' },
];

const PERIOD_DAY_COUNTS = { [PRODUCT_IDS.weekly]: 7, [PRODUCT_IDS.yearly]: 365 };

const switchesSchema = z.object({
  /** Delays every call. */
  latencyMs: z.number().min(0).default(0),
  offline: z.boolean().default(false),
  /** The store declines the payment. */
  refusal: z.boolean().default(false),
  /** The user closes the payment sheet or the sign-in prompt. */
  cancellation: z.boolean().default(false),
  /** A purchase stays pending until `approvePendingPurchase`. */
  approvalRequired: z.boolean().default(false),
  trialEligible: z.boolean().default(true),
  /** An owned subscription has lapsed. While this is false, it renews forever. */
  expired: z.boolean().default(false),
  ownedProductId: z.enum(PRODUCT_IDS).nullable().default(null),
  pendingProductId: z.enum(PRODUCT_IDS).nullable().default(null),
});
export type PurchaseSwitches = z.infer<typeof switchesSchema>;

export interface FakePurchaseService extends PurchaseService {
  getSwitches(): PurchaseSwitches;
  /** Emits a store event if the change affects the entitlement, as a renewal or a refund does. */
  setSwitches(changes: Partial<PurchaseSwitches>): void;
  approvePendingPurchase(): void;
  getManagementOpenCount(): number;
}

interface FakePurchaseOptions {
  clock?: Clock;
  /** Simulates the store account. Use another instance than the app's, which Delete all data clears. */
  keyValueStore?: KeyValueStore;
  /** Initial values, used when `keyValueStore` holds none. */
  switches?: Partial<PurchaseSwitches>;
}

export function createFakePurchaseService(options: FakePurchaseOptions = {}): FakePurchaseService {
  const { clock = systemClock, keyValueStore } = options;
  const switches = createPersistedState(STATE_KEY, switchesSchema, keyValueStore, options.switches);
  const changeListeners = new Set<() => void>();
  let managementOpenCount = 0;

  async function simulateRequest(): Promise<void> {
    const { latencyMs, offline } = switches.get();
    if (latencyMs > 0) await new Promise((resolve) => setTimeout(resolve, latencyMs));
    if (offline) throw new Error('The fake store is unreachable, because its "offline" switch is on.');
  }

  function readEntitlement(): Entitlement {
    const { ownedProductId: productId, expired } = switches.get();
    if (productId === PRODUCT_IDS.lifetime) return { premiumActive: true, productId };
    if (productId === null || expired) return { premiumActive: false };
    return { premiumActive: true, productId, expiresAt: clock.getNow() + PERIOD_DAY_COUNTS[productId] * MS_PER_DAY };
  }

  function grantProduct(productId: ProductId): void {
    const trialEligible = switches.get().trialEligible && productId === PRODUCT_IDS.lifetime;
    switches.update({ ownedProductId: productId, pendingProductId: null, expired: false, trialEligible });
  }

  function emitChange(): void {
    changeListeners.forEach((listener) => listener());
  }

  return {
    async getProducts() {
      await simulateRequest();
      return { products: PRODUCTS, trialEligible: switches.get().trialEligible };
    },
    async purchase(productId) {
      await simulateRequest();
      const entitlement = readEntitlement();
      if (entitlement.premiumActive) return { status: 'purchased', entitlement };

      const { cancellation, refusal, approvalRequired } = switches.get();
      if (cancellation) return { status: 'cancelled' };
      if (refusal) return { status: 'refused' };
      if (approvalRequired) {
        switches.update({ pendingProductId: productId });
        return { status: 'pending' };
      }
      grantProduct(productId);
      return { status: 'purchased', entitlement: readEntitlement() };
    },
    async restore() {
      await simulateRequest();
      if (switches.get().cancellation) return { status: 'cancelled' };
      return { status: 'completed', entitlement: readEntitlement() };
    },
    async getEntitlement() {
      // Read before the delay: a slow answer describes the account at the time of the request.
      const entitlement = readEntitlement();
      await simulateRequest();
      return entitlement;
    },
    async openManagement() {
      await simulateRequest();
      managementOpenCount += 1;
    },
    subscribeToChanges(listener) {
      changeListeners.add(listener);
      return () => void changeListeners.delete(listener);
    },

    getSwitches: switches.get,
    setSwitches(changes) {
      switches.update(changes);
      if ('ownedProductId' in changes || 'expired' in changes) emitChange();
    },
    approvePendingPurchase() {
      const { pendingProductId } = switches.get();
      if (pendingProductId === null) return;
      grantProduct(pendingProductId);
      emitChange();
    },
    getManagementOpenCount: () => managementOpenCount,
  };
}
