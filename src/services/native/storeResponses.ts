import { z } from 'zod';

export const storeProductSchema = z.object({
  productId: z.string(),
  displayPrice: z.string(),
  price: z.number(),
  currencyCode: z.string(),
});

export const storeSubscriptionSchema = z.object({
  productId: z.string(),
  /** Google Play lists a purchase before its payment completes. */
  isPending: z.boolean(),
  /** Refunded, or replaced by another plan. */
  isRevoked: z.boolean(),
  /** Epoch milliseconds. Google Play reports neither date. */
  expiresAt: z.number().optional(),
  gracePeriodExpiresAt: z.number().optional(),
});

export const storePurchaseSchema = z.object({
  status: z.enum(['completed', 'pending', 'cancelled']),
  subscriptions: z.array(storeSubscriptionSchema),
});

export type StoreSubscription = z.infer<typeof storeSubscriptionSchema>;
