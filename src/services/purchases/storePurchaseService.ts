import { requireNativeModule } from 'expo';

import { type Entitlement, isSubscription, PRODUCT_IDS, type ProductId } from '@/types/entitlement';
import { logFailure } from '@/utils/logFailure';
import { withTimeout } from '@/utils/withTimeout';

import { deriveEntitlement } from './deriveEntitlement';
import {
  type NativeBillingModule,
  productRecordsSchema,
  purchaseOutcomeSchema,
  type PurchaseRecord,
  purchaseRecordsSchema,
  syncOutcomeSchema,
} from './NativeBillingModule';
import {
  type ProductListing,
  type PurchaseResult,
  type PurchaseService,
  STORE_QUERY_TIMEOUT_MS,
} from './PurchaseService';
import { type SelectedOffer, selectOffers } from './selectOffers';
import type { Clock } from '../clock/Clock';

const SUBSCRIPTION_IDS = Object.values(PRODUCT_IDS).filter(isSubscription);
const ONE_TIME_IDS = [PRODUCT_IDS.lifetime];

/** Implements `PurchaseService` on StoreKit 2 and Google Play Billing. */
export function createStorePurchaseService(
  clock: Clock,
  nativeModule = requireNativeModule<NativeBillingModule>('StoreBilling'),
): PurchaseService {
  // A purchase uses the offer that the Paywall last showed, so that the user gets the terms that she read.
  let listedOffers: SelectedOffer[] = [];

  async function getProducts(): Promise<ProductListing> {
    const records = productRecordsSchema.parse(await nativeModule.queryProducts(SUBSCRIPTION_IDS, ONE_TIME_IDS));
    const offers = selectOffers(records);
    if (offers.length === 0) throw new Error('The store lists none of PRODUCT_IDS.');

    listedOffers = offers;
    return {
      products: offers.map(({ id, displayPrice }) => ({ id, displayPrice })),
      trialEligible: offers.some(({ includesTrial }) => includesTrial),
    };
  }

  /** Google Play refunds a purchase that stays unacknowledged for 3 days, so every query retries this. */
  function acknowledgeInBackground(purchases: PurchaseRecord[]): void {
    for (const { productId, state, unacknowledgedToken } of purchases) {
      if (state !== 'purchased' || !unacknowledgedToken) continue;
      nativeModule
        .acknowledgePurchase?.(unacknowledgedToken)
        .catch((error: unknown) => logFailure(`Acknowledging "${productId}"`, error));
    }
  }

  async function queryAndAcknowledgePurchases(): Promise<PurchaseRecord[]> {
    const purchases = purchaseRecordsSchema.parse(await nativeModule.queryPurchases());
    acknowledgeInBackground(purchases);
    return purchases;
  }

  /** The callers of `purchase` and `restore` cannot apply this timeout: they do not know when a sheet is open. */
  function queryPurchases(): Promise<PurchaseRecord[]> {
    return withTimeout(queryAndAcknowledgePurchases(), STORE_QUERY_TIMEOUT_MS);
  }

  async function getEntitlement(): Promise<Entitlement> {
    return deriveEntitlement(await queryPurchases(), clock.getNow());
  }

  async function purchase(productId: ProductId): Promise<PurchaseResult> {
    // A subscriber sees the offer after a failed check, and Google Play would bill her for both plans.
    const ownedPurchases = (await queryPurchases()).filter(({ state }) => state === 'purchased');
    const entitlement = deriveEntitlement(ownedPurchases, clock.getNow());
    if (entitlement.premiumActive) return { status: 'purchased', entitlement };

    if (listedOffers.length === 0) await withTimeout(getProducts(), STORE_QUERY_TIMEOUT_MS);
    const offer = listedOffers.find(({ id }) => id === productId);
    if (!offer) return { status: 'refused' };

    const outcome = purchaseOutcomeSchema.parse(
      await nativeModule.purchaseProduct(productId, isSubscription(productId), offer.token),
    );
    return outcome.status === 'completed' ? settlePurchase(outcome.purchases) : { status: outcome.status };
  }

  async function settlePurchase(reportedPurchases: PurchaseRecord[]): Promise<PurchaseResult> {
    acknowledgeInBackground(reportedPurchases);
    // StoreKit can answer with an old, expired transaction. A query then decides, as it does for an owned product.
    const newPurchases = reportedPurchases.filter(({ expiresAt }) => !expiresAt || expiresAt > clock.getNow());
    const purchases = newPurchases.length > 0 ? newPurchases : await queryPurchases();

    const entitlement = deriveEntitlement(purchases, clock.getNow());
    if (entitlement.premiumActive) return { status: 'purchased', entitlement };
    return { status: purchases.some(({ state }) => state === 'pending') ? 'pending' : 'refused' };
  }

  return {
    getProducts,
    getEntitlement,
    purchase,
    async restore() {
      const status = syncOutcomeSchema.parse(await nativeModule.syncPurchases());
      return status === 'cancelled' ? { status } : { status, entitlement: await getEntitlement() };
    },
    async openManagement(productId) {
      await nativeModule.openManagement(productId && isSubscription(productId) ? productId : null);
    },
    subscribeToChanges(listener) {
      const subscription = nativeModule.addListener('onPurchasesChanged', listener);
      return () => subscription.remove();
    },
  };
}
