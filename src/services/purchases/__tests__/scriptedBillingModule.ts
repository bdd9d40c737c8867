import { PRODUCT_IDS } from '@/types/entitlement';
import { MS_PER_DAY } from '@/utils/timeUnits';

const PRICES = { [PRODUCT_IDS.weekly]: '$3.99', [PRODUCT_IDS.yearly]: '$39.99', [PRODUCT_IDS.lifetime]: '$89.99' };
const TRIAL_PHASE = { displayPrice: 'Free', isFree: true, period: 'P3D' };

/** Simulates modules/store-billing with the records of one store. `setSwitches` takes the fake's switches. */
export function createScriptedBillingModule(store: 'appStore' | 'googlePlay', clock) {
  const isGooglePlay = store === 'googlePlay';
  const switches = { trialEligible: true, ownedProductId: null, pendingProductId: null };
  const acknowledgedTokens = new Set();
  const listeners = new Set();

  function createCall(respond) {
    return jest.fn(async (...args) => {
      if (switches.offline) throw new Error('The scripted store is offline.');
      return respond(...args);
    });
  }

  function createProductRecord(productId) {
    const regularPhase = { displayPrice: PRICES[productId], isFree: false };
    const hasTokens = isGooglePlay && productId !== PRODUCT_IDS.lifetime;
    const offers = [{ phases: [regularPhase], ...(hasTokens && { token: 'regular-offer' }) }];
    if (productId === PRODUCT_IDS.yearly && switches.trialEligible) {
      offers.push({ phases: [TRIAL_PHASE, regularPhase], ...(hasTokens && { token: 'trial-offer' }) });
    }
    return { productId, offers };
  }

  function createPurchaseRecord(productId, state) {
    const token = `token:${productId}`;
    if (isGooglePlay) return { productId, state, unacknowledgedToken: acknowledgedTokens.has(token) ? null : token };
    if (productId === PRODUCT_IDS.lifetime) return { productId, state };
    return { productId, state, expiresAt: clock.getNow() + 3 * MS_PER_DAY };
  }

  function listPurchaseRecords() {
    const { ownedProductId, pendingProductId, expired } = switches;
    const isActive = ownedProductId && (ownedProductId === PRODUCT_IDS.lifetime || !expired);
    return [
      ...(isActive ? [createPurchaseRecord(ownedProductId, 'purchased')] : []),
      ...(isGooglePlay && pendingProductId ? [createPurchaseRecord(pendingProductId, 'pending')] : []),
    ];
  }

  function purchaseProduct(productId) {
    if (switches.cancellation) return { status: 'cancelled', purchases: [] };
    if (switches.refusal) return { status: 'refused', purchases: [] };
    if (switches.approvalRequired) switches.pendingProductId = productId;
    else Object.assign(switches, { ownedProductId: productId, expired: false, trialEligible: false });

    // StoreKit reports a pending purchase as an outcome, and Google Play as a purchase in the pending state.
    const status = switches.approvalRequired && !isGooglePlay ? 'pending' : 'completed';
    return { status, purchases: listPurchaseRecords() };
  }

  function setSwitches(changes) {
    Object.assign(switches, changes);
    if ('ownedProductId' in changes || 'expired' in changes) listeners.forEach((listener) => listener());
  }

  const nativeModule = {
    queryProducts: createCall((subscriptionIds, oneTimeIds) =>
      [...oneTimeIds, ...subscriptionIds].map(createProductRecord),
    ),
    queryPurchases: createCall(listPurchaseRecords),
    purchaseProduct: createCall(purchaseProduct),
    syncPurchases: createCall(() => 'completed'),
    openManagement: createCall(() => null),
    addListener(_eventName, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    ...(isGooglePlay && { acknowledgePurchase: createCall((token) => acknowledgedTokens.add(token)) }),
  };

  return {
    nativeModule,
    setSwitches,
    approvePendingPurchase: () => setSwitches({ ownedProductId: switches.pendingProductId, pendingProductId: null }),
  };
}
