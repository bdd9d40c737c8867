import { z } from 'zod';

/**
 * The JavaScript side of modules/store-billing. A call rejects when the store gives no answer.
 * Results are `unknown` until a schema of this file has parsed them.
 */
export interface NativeBillingModule {
  queryProducts(subscriptionIds: string[], oneTimeIds: string[]): Promise<unknown>;
  queryPurchases(): Promise<unknown>;
  purchaseProduct(productId: string, isSubscription: boolean, offerToken: string | null): Promise<unknown>;
  /** Absent on iOS, where the module finishes each verified transaction itself. */
  acknowledgePurchase?(purchaseToken: string): Promise<unknown>;
  syncPurchases(): Promise<unknown>;
  openManagement(productId: string | null): Promise<unknown>;
  addListener(eventName: 'onPurchasesChanged', listener: () => void): { remove(): void };
}

const pricingPhaseSchema = z.object({
  displayPrice: z.string().min(1),
  isFree: z.boolean(),
  /** An ISO 8601 duration, such as "P3D". */
  period: z.string().nullish(),
});

const offerRecordSchema = z.object({
  /** Selects a subscription offer on Google Play. */
  token: z.string().nullish(),
  /** In billing order. The last phase has the regular price. */
  phases: z.array(pricingPhaseSchema).min(1),
});
export type OfferRecord = z.infer<typeof offerRecordSchema>;

/** `offers` has only those that the user can redeem. */
export const productRecordsSchema = z.array(z.object({ productId: z.string(), offers: z.array(offerRecordSchema) }));
export type ProductRecord = z.infer<typeof productRecordsSchema>[number];

export const purchaseRecordsSchema = z.array(
  z.object({
    productId: z.string(),
    state: z.enum(['purchased', 'pending', 'revoked', 'unverified']),
    /** Epoch milliseconds, from the App Store only. It is in the past during a grace period. */
    expiresAt: z.int().nullish(),
    gracePeriodExpiresAt: z.int().nullish(),
    /** Present while Google Play awaits the acknowledgement. */
    unacknowledgedToken: z.string().nullish(),
  }),
);
export type PurchaseRecord = z.infer<typeof purchaseRecordsSchema>[number];

/** A `completed` outcome has no `purchases` if the user already owned the product. */
export const purchaseOutcomeSchema = z.object({
  status: z.enum(['completed', 'pending', 'cancelled', 'refused']),
  purchases: purchaseRecordsSchema,
});

export const syncOutcomeSchema = z.enum(['completed', 'cancelled']);
