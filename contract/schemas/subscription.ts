import { z } from 'zod';

import type { Tier } from '../tiers';

export interface Subscription {
  tier: Tier;
  productId: string | null;
  expiresAt: string | null;
  /** When Premium last ended; null on Premium and for an owner who never subscribed. */
  downgradedAt: string | null;
}

const jwsSchema = z.string().min(1).max(32_768);

export const signedPurchaseSchema = z.object({
  signedTransaction: jwsSchema,
  signedRenewalInfo: jwsSchema.optional(),
});
export type SignedPurchase = z.infer<typeof signedPurchaseSchema>;

export const appStoreNotificationSchema = z.object({ signedPayload: z.string().min(1) });
