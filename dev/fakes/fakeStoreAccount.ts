import { getProductId, type BillingPeriod } from '@dingdot/contract/tiers';
import { DAY_MS, MINUTE_MS, type Clock } from '@dingdot/contract/time';
import type { Entitlement } from '@dingdot/frontend/services/ports';
import { createStore } from 'zustand/vanilla';

import { encodeFakeTransaction, type FakeTransaction } from './fakeTransaction';
import { createRandomHex } from './randomHex';

export const DEV_BUNDLE_ID = 'app.dingdot';

const PERIOD_DURATIONS_MS: Record<BillingPeriod, number> = {
  monthly: 30 * DAY_MS,
  yearly: 365 * DAY_MS,
};

export type FakeStoreAccount = ReturnType<typeof createFakeStoreAccount>;

/** An App Store account with at most one subscription. Several devices can share it. */
export function createFakeStoreAccount(clock: Clock) {
  const state = createStore(() => ({
    transaction: null as FakeTransaction | null,
    willRenew: false,
  }));

  /** Increases with each transaction, also while the clock is stopped. */
  function getNextSignedDate() {
    const previousSignedDate = state.getState().transaction?.signedDate ?? 0;
    return Math.max(clock.now().getTime(), previousSignedDate + 1);
  }

  function startSubscription(period: BillingPeriod = 'yearly') {
    const signedDate = getNextSignedDate();
    const transaction: FakeTransaction = {
      originalTransactionId:
        state.getState().transaction?.originalTransactionId ?? createRandomHex(16),
      productId: getProductId(DEV_BUNDLE_ID, period),
      purchaseDate: signedDate,
      signedDate,
      expiresDate: signedDate + PERIOD_DURATIONS_MS[period],
      revocationDate: null,
    };
    state.setState({ transaction, willRenew: true });
  }

  function endSubscription(endField: 'expiresDate' | 'revocationDate') {
    const { transaction } = state.getState();
    if (!transaction) throw new Error('The store account has no subscription to end');

    // The margin keeps the end in the past for a backend whose clock is slightly behind.
    const endDate = clock.now().getTime() - MINUTE_MS;
    const ended = { ...transaction, [endField]: endDate, signedDate: getNextSignedDate() };
    state.setState({ transaction: ended, willRenew: false });
    return encodeFakeTransaction(ended);
  }

  function getEntitlement(): Entitlement {
    const { transaction, willRenew } = state.getState();
    const latestPurchase = transaction && encodeFakeTransaction(transaction);

    if (transaction?.revocationDate !== null || transaction.expiresDate <= clock.now().getTime()) {
      return { tier: 'free', productId: null, expiresAt: null, willRenew: false, latestPurchase };
    }
    const expiresAt = new Date(transaction.expiresDate).toISOString();
    return {
      tier: 'premium',
      productId: transaction.productId,
      expiresAt,
      willRenew,
      latestPurchase,
    };
  }

  return {
    state,
    getEntitlement,
    startSubscription,
    expireSubscription: () => endSubscription('expiresDate'),
    refundSubscription: () => endSubscription('revocationDate'),
    /** Premium continues until the end of the period. */
    cancelRenewal: () => state.setState({ willRenew: false }),
  };
}
