import type { SubscriptionRecord } from './subscriptionRepository';
import type { VerifiedTransaction } from './transactionVerifier';

export function getSubscriptionId(transaction: VerifiedTransaction): string {
  return `${transaction.environment}:${transaction.originalTransactionId}`;
}

function getLaterDate(left: Date | null, right: Date | null): Date | null {
  return left && (!right || left > right) ? left : right;
}

/** Returns the subscription's state after `transaction` arrives at `now`. */
export function applyTransaction(
  stored: SubscriptionRecord | null,
  transaction: VerifiedTransaction,
  now: Date,
): SubscriptionRecord {
  if (stored && transaction.purchasedAt < stored.purchasedAt) return stored;

  // The App Store and each device send their own copies of one purchase, in any order.
  const storedCopy =
    stored?.purchasedAt.getTime() === transaction.purchasedAt.getTime() ? stored : null;
  const { productId, purchasedAt, signedAt, expiresAt, revokedAt } =
    storedCopy && storedCopy.signedAt > transaction.signedAt ? storedCopy : transaction;
  const gracePeriodExpiresAt = getLaterDate(
    storedCopy?.gracePeriodExpiresAt ?? null,
    transaction.renewal?.gracePeriodExpiresAt ?? null,
  );
  const isInGracePeriod = gracePeriodExpiresAt !== null && now < gracePeriodExpiresAt;

  return {
    id: getSubscriptionId(transaction),
    productId,
    purchasedAt,
    signedAt,
    expiresAt,
    revokedAt,
    gracePeriodExpiresAt,
    isEntitled: !revokedAt && (now < expiresAt || isInGracePeriod),
  };
}
