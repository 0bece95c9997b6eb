import { BILLING_PERIODS, getProductId } from '@dingdot/contract/tiers';
import type { Clock } from '@dingdot/contract/time';

import {
  billingModule,
  type StoreRenewalInfo,
  type StoreTransaction,
} from '../../modules/billing/billingModule';
import type { Billing, Entitlement } from '../ports';

const FREE_ENTITLEMENT: Entitlement = {
  tier: 'free',
  productId: null,
  expiresAt: null,
  willRenew: false,
  latestPurchase: null,
};

function buildEntitlement(
  transaction: StoreTransaction,
  renewalInfo: StoreRenewalInfo | undefined,
  now: Date,
): Entitlement {
  const endTimeMs = Math.max(transaction.expirationTimeMs, renewalInfo?.gracePeriodEndTimeMs ?? 0);
  const latestPurchase = {
    signedTransaction: transaction.jws,
    signedRenewalInfo: renewalInfo?.jws,
  };
  if (transaction.isRevoked || now.getTime() >= endTimeMs) {
    return { ...FREE_ENTITLEMENT, latestPurchase };
  }
  return {
    tier: 'premium',
    productId: transaction.productId,
    expiresAt: new Date(endTimeMs).toISOString(),
    // Only a purchase that was just made lacks renewal info, and it renews by default.
    willRenew: renewalInfo?.willAutoRenew ?? true,
    latestPurchase,
  };
}

async function findLatestTransaction(productIds: string[]): Promise<StoreTransaction | undefined> {
  const transactions = await Promise.all(
    productIds.map((productId) => billingModule.getLatestTransaction(productId)),
  );
  return transactions
    .filter((transaction) => transaction !== null)
    .sort((first, second) => second.purchaseTimeMs - first.purchaseTimeMs)[0];
}

export function createStoreKitBilling(bundleId: string, clock: Clock): Billing {
  const productIds = BILLING_PERIODS.map((period) => getProductId(bundleId, period));

  return {
    async products() {
      const storeProducts = await billingModule.getProducts(productIds);
      return BILLING_PERIODS.flatMap((period) => {
        const product = storeProducts.find(({ id }) => id === getProductId(bundleId, period));
        return product ? [{ ...product, period }] : [];
      });
    },

    async entitlement() {
      const latestTransaction = await findLatestTransaction(productIds);
      if (!latestTransaction) return FREE_ENTITLEMENT;

      // The device's history can lack a renewal, and the status can lack a new purchase, so the
      // later one counts. A failed lookup rejects: outdated history would downgrade a subscriber.
      const statuses = await billingModule.getSubscriptionStatuses(
        latestTransaction.subscriptionGroupId,
      );
      const status = statuses.find(
        ({ transaction }) => transaction.purchaseTimeMs >= latestTransaction.purchaseTimeMs,
      );
      return buildEntitlement(
        status?.transaction ?? latestTransaction,
        status?.renewalInfo,
        clock.now(),
      );
    },

    purchase: (productId) => billingModule.purchase(productId),
    restore: () => billingModule.syncTransactions(),
    manageSubscription: () => billingModule.showManageSubscriptions(),

    subscribeToTransactions(listener) {
      const subscription = billingModule.addListener('onTransactionUpdate', () => listener());
      return () => subscription.remove();
    },
  };
}
