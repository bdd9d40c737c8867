import { MOVEMENTS } from '@/catalog';
import { FREE_RUNS_PER_WEEK } from '@/engines/access';
import { type ProductListing, type StoreProduct, TRIAL_DAY_COUNT } from '@/services/purchases/PurchaseService';
import { type PaywallReason, PRODUCT_IDS, type ProductId } from '@/types/entitlement';

export const REASON_MESSAGES: Record<PaywallReason, string> = {
  quota: `You’ve used this week’s ${FREE_RUNS_PER_WEEK} free sessions. More arrive on Monday, or keep going with Premium.`,
  movement: 'The full movement library is part of Premium.',
  program: 'This program is part of Premium.',
  routine: 'Playing your own routines is part of Premium.',
  coach: 'Unlimited suggestions and coach filters are part of Premium.',
  controls: 'Adjusting, repeating and reordering steps is part of Premium.',
  insights: 'Weekly insights and weight trends are part of Premium.',
  upgrade: 'Premium opens up all of Sorrel.',
};

export const PREMIUM_BENEFITS = [
  `Unlimited sessions and all ${MOVEMENTS.length} movements`,
  'Every program, and your own routines',
  'Insights, coach filters and session controls',
];

export const PLAN_NAMES: Record<ProductId, string> = {
  [PRODUCT_IDS.weekly]: 'Weekly',
  [PRODUCT_IDS.yearly]: 'Yearly',
  [PRODUCT_IDS.lifetime]: 'Lifetime',
};

const DISPLAY_ORDER = [PRODUCT_IDS.yearly, PRODUCT_IDS.weekly, PRODUCT_IDS.lifetime];

/** All that the Paywall says about one product. */
export interface PlanOffer {
  productId: ProductId;
  name: string;
  price: string;
  badge?: string;
  buttonLabel: string;
  terms: string;
}

export function listPlanOffers({ products, trialEligible }: ProductListing): PlanOffer[] {
  return DISPLAY_ORDER.flatMap((productId) => products.filter(({ id }) => id === productId)).map((product) =>
    createPlanOffer(product, trialEligible),
  );
}

export function describeOwnedPlan(productId: ProductId | undefined): string {
  return productId ? `${PLAN_NAMES[productId]} plan` : 'Active';
}

function createPlanOffer({ id: productId, displayPrice }: StoreProduct, trialEligible: boolean): PlanOffer {
  const name = PLAN_NAMES[productId];
  if (productId === PRODUCT_IDS.lifetime) {
    const terms = `One payment of ${displayPrice}. This is not a subscription, so there is nothing to renew or cancel.`;
    return { productId, name, price: `${displayPrice} once`, buttonLabel: 'Buy Lifetime', terms };
  }

  const price = `${displayPrice} a ${productId === PRODUCT_IDS.yearly ? 'year' : 'week'}`;
  const renewalTerms =
    'It renews automatically unless you cancel in your store account at least 24 hours before it’s due.';
  if (productId === PRODUCT_IDS.yearly && trialEligible) {
    const terms = `Sorrel Premium is free for ${TRIAL_DAY_COUNT} days, then ${price}. ${renewalTerms}`;
    // App Review rejects a paywall on which the trial is more prominent than the billed amount.
    const buttonLabel = `Try free, then ${price}`;
    return { productId, name, price, badge: `${TRIAL_DAY_COUNT} days free`, buttonLabel, terms };
  }
  return { productId, name, price, buttonLabel: 'Subscribe', terms: `Sorrel Premium is ${price}. ${renewalTerms}` };
}
