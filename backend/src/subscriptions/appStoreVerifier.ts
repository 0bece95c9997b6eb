import assert from 'node:assert/strict';

import type { SignedPurchase } from '@dingdot/contract/schemas/subscription';
import { BILLING_PERIODS, getProductId } from '@dingdot/contract/tiers';

import { ApiError } from '../core/apiError';
import { verifyAppStoreJws } from './appStoreJws';
import {
  notificationSchema,
  renewalInfoSchema,
  transactionSchema,
  type AppStoreTransaction,
} from './appStoreSchemas';
import type { TransactionVerifier, VerifiedTransaction } from './transactionVerifier';

interface AppStoreVerifierOptions {
  bundleId: string;
  /** The hexadecimal SHA-256 fingerprint that the last `x5c` certificate must have. */
  rootSha256: string;
}

/** Verification is offline and depends only on its input, so every error means invalid input. */
function throwInvalidTransaction(cause: unknown): never {
  throw Object.assign(new ApiError('invalid_transaction'), { cause });
}

export function createAppStoreVerifier(options: AppStoreVerifierOptions): TransactionVerifier {
  const { bundleId, rootSha256 } = options;
  const productIds = BILLING_PERIODS.map((period) => getProductId(bundleId, period));

  async function verifyTransaction(jws: string): Promise<AppStoreTransaction> {
    const transaction = transactionSchema.parse(await verifyAppStoreJws(jws, rootSha256));
    assert(transaction.bundleId === bundleId, 'transaction: bundleId does not match');
    return transaction;
  }

  async function verifyRenewalInfo(jws: string, transaction: AppStoreTransaction) {
    const renewalInfo = renewalInfoSchema.parse(await verifyAppStoreJws(jws, rootSha256));
    assert(
      renewalInfo.originalTransactionId === transaction.originalTransactionId &&
        renewalInfo.environment === transaction.environment,
      'renewal info: originalTransactionId or environment differs from the transaction',
    );
    return { gracePeriodExpiresAt: renewalInfo.gracePeriodExpiresDate ?? null };
  }

  async function verifySubscription(
    transaction: AppStoreTransaction,
    signedRenewalInfo: string | undefined,
  ): Promise<VerifiedTransaction> {
    assert(productIds.includes(transaction.productId), 'transaction: productId is unknown');
    assert(transaction.expiresDate, 'transaction: expiresDate is missing');
    return {
      environment: transaction.environment,
      originalTransactionId: transaction.originalTransactionId,
      productId: transaction.productId,
      purchasedAt: transaction.purchaseDate,
      signedAt: transaction.signedDate,
      expiresAt: transaction.expiresDate,
      revokedAt: transaction.revocationDate ?? null,
      renewal:
        signedRenewalInfo === undefined
          ? null
          : await verifyRenewalInfo(signedRenewalInfo, transaction),
    };
  }

  async function verifyPurchase({ signedTransaction, signedRenewalInfo }: SignedPurchase) {
    return verifySubscription(await verifyTransaction(signedTransaction), signedRenewalInfo);
  }

  async function verifyNotification(signedPayload: string) {
    const { data } = notificationSchema.parse(await verifyAppStoreJws(signedPayload, rootSha256));
    if (!data) return null;
    assert(data.bundleId === bundleId, 'notification: bundleId does not match');
    if (data.signedTransactionInfo === undefined) return null;

    const transaction = await verifyTransaction(data.signedTransactionInfo);
    assert(
      transaction.environment === data.environment,
      'notification: environment differs from the transaction',
    );
    if (!productIds.includes(transaction.productId)) return null;
    return verifySubscription(transaction, data.signedRenewalInfo);
  }

  return {
    verifyPurchase: (purchase) => verifyPurchase(purchase).catch(throwInvalidTransaction),
    verifyNotification: (signedPayload) =>
      verifyNotification(signedPayload).catch(throwInvalidTransaction),
  };
}
