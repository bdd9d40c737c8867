import { type Entitlement, PRODUCT_IDS } from '@/types/entitlement';
import { MS_PER_DAY } from '@/utils/timeUnits';

import type { PurchaseRecord } from './NativeBillingModule';

const PRODUCT_PRIORITY = [PRODUCT_IDS.lifetime, PRODUCT_IDS.yearly, PRODUCT_IDS.weekly];

// Google Play reports no expiry, and the App Store's end of grace can be unreadable offline.
const UNKNOWN_EXPIRY_VALIDITY_MS = 7 * MS_PER_DAY;

/**
 * `purchases` are those that the store lists as current.
 * Throws if only an unverified purchase could grant Premium, because that answer means neither Premium nor free.
 */
export function deriveEntitlement(purchases: PurchaseRecord[], now: number): Entitlement {
  for (const productId of PRODUCT_PRIORITY) {
    const purchase = purchases.find((record) => record.productId === productId && record.state === 'purchased');
    if (!purchase) continue;
    if (productId === PRODUCT_IDS.lifetime) return { premiumActive: true, productId };

    const knownExpiry = Math.max(purchase.expiresAt ?? 0, purchase.gracePeriodExpiresAt ?? 0);
    const expiresAt = knownExpiry > now ? knownExpiry : now + UNKNOWN_EXPIRY_VALIDITY_MS;
    return { premiumActive: true, productId, expiresAt };
  }

  const unverifiedPurchase = purchases.find(({ state }) => state === 'unverified');
  if (unverifiedPurchase) throw new Error(`The purchase of "${unverifiedPurchase.productId}" failed verification.`);
  return { premiumActive: false };
}
