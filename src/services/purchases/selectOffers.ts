import { PRODUCT_IDS } from '@/types/entitlement';

import type { OfferRecord, ProductRecord } from './NativeBillingModule';
import { type StoreProduct, TRIAL_DAY_COUNT } from './PurchaseService';

const TRIAL_PERIOD = `P${TRIAL_DAY_COUNT}D`;

export interface SelectedOffer extends StoreProduct {
  token: string | null;
  includesTrial: boolean;
}

/**
 * Returns the offer at which each known product is sold: the trial for an eligible Yearly, or else the regular price.
 * Any other offer is ignored, because the Paywall does not state its terms.
 */
export function selectOffers(records: ProductRecord[]): SelectedOffer[] {
  return Object.values(PRODUCT_IDS).flatMap((id) => {
    const offers = records.find(({ productId }) => productId === id)?.offers ?? [];
    const trialOffer = id === PRODUCT_IDS.yearly ? offers.find(isTrialOffer) : undefined;
    const offer = trialOffer ?? offers.find(({ phases }) => phases.length === 1);
    if (!offer) return [];

    const { displayPrice } = offer.phases[offer.phases.length - 1];
    return [{ id, displayPrice, token: offer.token ?? null, includesTrial: offer === trialOffer }];
  });
}

function isTrialOffer({ phases }: OfferRecord): boolean {
  return phases.length === 2 && phases[0].isFree && phases[0].period === TRIAL_PERIOD;
}
