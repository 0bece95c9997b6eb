import { ApiError } from '@dingdot/backend/core/apiError';
import type {
  TransactionVerifier,
  VerifiedTransaction,
} from '@dingdot/backend/subscriptions/transactionVerifier';

import { decodeFakeTransaction } from '../fakes/fakeTransaction';

function verifyTransaction(signedTransaction: string): Promise<VerifiedTransaction> {
  try {
    const transaction = decodeFakeTransaction(signedTransaction);
    return Promise.resolve({
      environment: 'Sandbox',
      originalTransactionId: transaction.originalTransactionId,
      productId: transaction.productId,
      purchasedAt: new Date(transaction.purchaseDate),
      signedAt: new Date(transaction.signedDate),
      expiresAt: new Date(transaction.expiresDate),
      revokedAt: transaction.revocationDate === null ? null : new Date(transaction.revocationDate),
      renewal: null,
    });
  } catch {
    return Promise.reject(new ApiError('invalid_transaction'));
  }
}

/** Accepts the fake `Billing`'s transactions. A notification's payload is such a transaction. */
export const fakeTransactionVerifier: TransactionVerifier = {
  verifyPurchase: ({ signedTransaction }) => verifyTransaction(signedTransaction),
  verifyNotification: verifyTransaction,
};
