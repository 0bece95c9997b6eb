import type { SignedPurchase } from '@dingdot/contract/schemas/subscription';

export interface VerifiedTransaction {
  environment: 'Production' | 'Sandbox';
  originalTransactionId: string;
  productId: string;
  purchasedAt: Date;
  signedAt: Date;
  expiresAt: Date;
  revokedAt: Date | null;
  /** Null if the renewal info was not supplied. */
  renewal: { gracePeriodExpiresAt: Date | null } | null;
}

/** Both methods reject with `new ApiError('invalid_transaction')` if verification fails. */
export interface TransactionVerifier {
  verifyPurchase(purchase: SignedPurchase): Promise<VerifiedTransaction>;
  /** Resolves with null for a valid notification without a transaction, such as TEST. */
  verifyNotification(signedPayload: string): Promise<VerifiedTransaction | null>;
}
