import { z } from 'zod';

/** The App Store's timestamps are epoch milliseconds. */
const dateSchema = z
  .number()
  .min(0)
  .max(Date.UTC(9999, 11, 31))
  .transform((epochMs) => new Date(epochMs));

/** App Review buys in Sandbox. The App Store does not sign Xcode and LocalTesting purchases. */
const environmentSchema = z.enum(['Production', 'Sandbox']);

export const signedDataSchema = z.object({ signedDate: dateSchema });

/** The fields that a transaction has for every product type. */
export const transactionSchema = signedDataSchema.extend({
  bundleId: z.string(),
  environment: environmentSchema,
  originalTransactionId: z.string().min(1),
  productId: z.string(),
  purchaseDate: dateSchema,
  /** Present for subscriptions only. */
  expiresDate: dateSchema.optional(),
  revocationDate: dateSchema.optional(),
});
export type AppStoreTransaction = z.infer<typeof transactionSchema>;

export const renewalInfoSchema = z.object({
  environment: environmentSchema,
  originalTransactionId: z.string(),
  gracePeriodExpiresDate: dateSchema.optional(),
});

export const notificationSchema = z.object({
  notificationType: z.string(),
  /** Absent from notifications that concern no single purchase, such as a summary. */
  data: z
    .object({
      bundleId: z.string(),
      environment: environmentSchema,
      signedTransactionInfo: z.string().optional(),
      signedRenewalInfo: z.string().optional(),
    })
    .optional(),
});
