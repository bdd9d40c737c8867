import { z } from 'zod';

import { timestampSchema } from './common';

export const PRODUCT_IDS = {
  weekly: 'sorrel.premium.weekly',
  yearly: 'sorrel.premium.yearly',
  lifetime: 'sorrel.premium.lifetime',
} as const;
export type ProductId = (typeof PRODUCT_IDS)[keyof typeof PRODUCT_IDS];

export function isSubscription(productId: ProductId | undefined): boolean {
  return productId === PRODUCT_IDS.weekly || productId === PRODUCT_IDS.yearly;
}

const entitlementSchema = z.object({
  premiumActive: z.boolean(),
  productId: z.enum(PRODUCT_IDS).optional(),
  /** Absent for Lifetime. */
  expiresAt: timestampSchema.optional(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const entitlementCacheSchema = entitlementSchema.extend({ checkedAt: timestampSchema });
export type EntitlementCache = z.infer<typeof entitlementCacheSchema>;

/** The entitlement on which the app acts. */
export interface EntitlementStatus extends Entitlement {
  verificationFailed: boolean;
  /** True from launch until the first store check has answered or failed. */
  checkPending: boolean;
}

/** What the user was doing when the Paywall opened. */
export const PAYWALL_REASONS = [
  'quota',
  'movement',
  'program',
  'routine',
  'coach',
  'controls',
  'insights',
  'upgrade',
] as const;
export type PaywallReason = (typeof PAYWALL_REASONS)[number];
