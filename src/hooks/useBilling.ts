import { useState } from 'react';

import type { ProductId } from '@/types/entitlement';
import type { PurchaseOutcome, RestoreOutcome } from '@/usecases/entitlement/entitlementMonitor';

import { useAppRuntime } from './useAppRuntime';
import { useBusyAction } from './useBusyAction';
import { useRunAction } from './useRunAction';

export const STORE_UNREACHABLE_MESSAGE = 'Couldn’t reach the store. Check your connection and try again.';
export const PREMIUM_ACTIVE_MESSAGE = 'Premium is active. Thank you.';

const PURCHASE_MESSAGES: Record<PurchaseOutcome, string> = {
  purchased: PREMIUM_ACTIVE_MESSAGE,
  pending: 'Your purchase is waiting for approval. Premium starts as soon as it goes through.',
  cancelled: 'Purchase canceled. You haven’t been charged.',
  refused: 'The store didn’t accept the purchase. Check your payment method and try again.',
  unreachable: 'Couldn’t confirm the purchase. Check your connection, and tap Restore if you were charged.',
};

const RESTORE_MESSAGES: Record<RestoreOutcome, string> = {
  restored: PREMIUM_ACTIVE_MESSAGE,
  not_found: 'No active purchase was found for this store account.',
  cancelled: 'Restore canceled. Nothing has changed.',
  unreachable: STORE_UNREACHABLE_MESSAGE,
};

type BillingRequest = 'purchase' | 'restore';

export interface Billing {
  /** The request that awaits the store. Further requests are ignored until it ends. */
  activeRequest: BillingRequest | null;
  purchaseProduct(productId: ProductId): void;
  restorePurchases(): void;
  openManagement(): void;
}

/** The user's billing actions. `showOutcome` gets a message for the user when a purchase or a restore ends. */
export function useBilling(showOutcome: (message: string) => void): Billing {
  const { entitlementMonitor } = useAppRuntime();
  const runAction = useRunAction();
  const { isBusy, runAction: runExclusiveAction } = useBusyAction();
  const [lastRequest, setLastRequest] = useState<BillingRequest | null>(null);

  function runRequest(request: BillingRequest, getMessage: () => Promise<string>): void {
    runExclusiveAction(async () => {
      setLastRequest(request);
      showOutcome(await getMessage());
    });
  }

  return {
    activeRequest: isBusy ? lastRequest : null,
    purchaseProduct: (productId) =>
      runRequest('purchase', async () => PURCHASE_MESSAGES[await entitlementMonitor.purchaseProduct(productId)]),
    restorePurchases: () =>
      runRequest('restore', async () => RESTORE_MESSAGES[await entitlementMonitor.restorePurchases()]),
    openManagement: () =>
      runAction(
        ({ purchaseService, getEntitlement }) => purchaseService.openManagement(getEntitlement().productId),
        'Couldn’t open your subscriptions. Check your connection.',
      ),
  };
}
