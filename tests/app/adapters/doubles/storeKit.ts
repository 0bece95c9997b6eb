import type {
  StoreRenewalInfo,
  StoreTransaction,
} from '@dingdot/frontend/modules/billing/billingModule';

import { createNativeError, installNativeModule } from './nativeModule';

function createState() {
  return {
    products: [
      { id: 'app.dingdot.premium.yearly', price: 14.99, displayPrice: '$14.99' },
      { id: 'app.dingdot.premium.monthly', price: 1.99, displayPrice: '$1.99' },
    ],
    /** The device's transaction history, oldest first. */
    history: [] as StoreTransaction[],
    statuses: [] as { transaction: StoreTransaction; renewalInfo: StoreRenewalInfo }[],
    isReachable: true,
    /** Stands for the system's payment sheet. */
    confirmPurchase: jest.fn(async (_productId: string) => 'cancelled'),
    syncResult: 'completed',
    isManagementSheetShown: false,
  };
}

export const storeKit = createState();

beforeEach(() => {
  Object.assign(storeKit, createState());
});

function checkReachability() {
  if (!storeKit.isReachable) throw createNativeError('ERR_UNEXPECTED');
}

const emitter = installNativeModule('Billing', {
  async getProducts(productIds: string[]) {
    checkReachability();
    return storeKit.products.filter(({ id }) => productIds.includes(id));
  },
  async purchase(productId: string) {
    checkReachability();
    return storeKit.confirmPurchase(productId);
  },
  syncTransactions: async () => storeKit.syncResult,
  getLatestTransaction: async (productId: string) =>
    storeKit.history.findLast((transaction) => transaction.productId === productId) ?? null,
  async getSubscriptionStatuses(groupId: string) {
    checkReachability();
    return storeKit.statuses.filter(
      ({ transaction }) => transaction.subscriptionGroupId === groupId,
    );
  },
  async showManageSubscriptions() {
    storeKit.isManagementSheetShown = true;
  },
});

export function emitTransactionUpdate() {
  emitter.emit('onTransactionUpdate', {});
}
