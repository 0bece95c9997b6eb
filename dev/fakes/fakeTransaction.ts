import type { SignedPurchase } from '@dingdot/contract/schemas/subscription';
import { z } from 'zod';

/** Times are epoch milliseconds, as in the App Store's transactions. */
const fakeTransactionSchema = z.object({
  originalTransactionId: z.string(),
  productId: z.string(),
  purchaseDate: z.number(),
  signedDate: z.number(),
  expiresDate: z.number(),
  revocationDate: z.number().nullable(),
});
export type FakeTransaction = z.infer<typeof fakeTransactionSchema>;

/** A fake transaction is plain JSON, which only the fake `TransactionVerifier` accepts. */
export function encodeFakeTransaction(transaction: FakeTransaction): SignedPurchase {
  return { signedTransaction: JSON.stringify(transaction) };
}

/** Throws if `signedTransaction` did not come from `encodeFakeTransaction`. */
export function decodeFakeTransaction(signedTransaction: string): FakeTransaction {
  return fakeTransactionSchema.parse(JSON.parse(signedTransaction));
}
