import type { Unsubscribe } from '@/types/common';
import type { Entitlement, ProductId } from '@/types/entitlement';

/** The length of Yearly's free trial, as configured in both stores. */
export const TRIAL_DAY_COUNT = 3;

/** Applies to queries only, never to a store sheet in which the user pays or signs in. */
export const STORE_QUERY_TIMEOUT_MS = 8000;

export interface StoreProduct {
  id: ProductId;
  /** The billed amount, formatted by the store in the user's currency. */
  displayPrice: string;
}

export interface ProductListing {
  /** A product that the store does not know is omitted. Never empty. */
  products: StoreProduct[];
  /** True if buying Yearly starts with the free trial. */
  trialEligible: boolean;
}

/** `pending` awaits an approval or a payment outside the app, and completes through `subscribeToChanges`. */
export type PurchaseResult =
  { status: 'purchased'; entitlement: Entitlement } | { status: 'pending' | 'cancelled' | 'refused' };

export type RestoreResult = { status: 'completed'; entitlement: Entitlement } | { status: 'cancelled' };

/** The app stores' billing. Every call rejects when the store is unreachable. Callers time out the two queries. */
export interface PurchaseService {
  getProducts(): Promise<ProductListing>;
  /** Shows the store's payment sheet. An account that already has Premium gets its entitlement with no sheet. */
  purchase(productId: ProductId): Promise<PurchaseResult>;
  /** May show the store's sign-in prompt, so only a tap on Restore may call it. */
  restore(): Promise<RestoreResult>;
  getEntitlement(): Promise<Entitlement>;
  /** Opens the store's subscription page, at `productId` where the store supports that. */
  openManagement(productId?: ProductId): Promise<void>;
  /** Calls `listener` when the store reports a renewal, a refund or a purchase that completed late. */
  subscribeToChanges(listener: () => void): Unsubscribe;
}
