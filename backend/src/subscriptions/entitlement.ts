import type { SubscriptionRecord } from './subscriptionRepository';
import type { VerifiedTransaction } from './transactionVerifier';

export function getSubscriptionId(transaction: VerifiedTransaction): string {
  return `${transaction.environment}:${transaction.originalTransactionId}`;
}

/** Returns the subscription's state after `transaction` arrives at `now`. */
export function applyTransaction(
  stored: SubscriptionRecord | null,
  transaction: VerifiedTransaction,
  now: Date,
): SubscriptionRecord {
  const { productId, purchasedAt, signedAt, expiresAt, revokedAt, renewal } = transaction;
  const isSamePurchase = stored?.purchasedAt.getTime() === purchasedAt.getTime();
  if (stored && (isSamePurchase ? signedAt < stored.signedAt : purchasedAt < stored.purchasedAt)) {
    return stored;
  }

  // Only renewal info carries the grace period, so a transaction without it does not end one.
  const knownGracePeriod = isSamePurchase ? stored.gracePeriodExpiresAt : null;
  const gracePeriodExpiresAt = renewal ? renewal.gracePeriodExpiresAt : knownGracePeriod;
  const isInGracePeriod = gracePeriodExpiresAt !== null && now < gracePeriodExpiresAt;

  return {
    id: getSubscriptionId(transaction),
    productId,
    purchasedAt,
    signedAt,
    expiresAt,
    gracePeriodExpiresAt,
    isEntitled: !revokedAt && (now < expiresAt || isInGracePeriod),
  };
}
