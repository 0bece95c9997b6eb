import { getProductId, type BillingPeriod } from '@dingdot/contract/tiers';
import type { Billing, Product, PurchaseResult } from '@dingdot/frontend/services/ports';
import { createStore } from 'zustand/vanilla';

import { createEmitter } from './emitter';
import type { FakeNetworkMonitor } from './fakeNetworkMonitor';
import { DEV_BUNDLE_ID, type FakeStoreAccount } from './fakeStoreAccount';
import { createFaultInjector } from './faultInjector';

type PurchaseOutcome = PurchaseResult | 'refused';
type RestoreOutcome = Awaited<ReturnType<Billing['restore']>>;

interface BillingState {
  products: Product[];
  purchaseOutcome: PurchaseOutcome;
  restoreOutcome: RestoreOutcome;
  /** The plan of a purchase that awaits approval. */
  pendingPeriod: BillingPeriod | null;
}

function createProduct(period: BillingPeriod, price: number): Product {
  return { id: getProductId(DEV_BUNDLE_ID, period), period, price, displayPrice: `$${price}` };
}

export const FAKE_PRODUCTS = [createProduct('monthly', 1.99), createProduct('yearly', 14.99)];

export function createFakeBilling(account: FakeStoreAccount, networkMonitor: FakeNetworkMonitor) {
  const state = createStore<BillingState>(() => ({
    products: FAKE_PRODUCTS,
    purchaseOutcome: 'purchased',
    restoreOutcome: 'completed',
    pendingPeriod: null,
  }));
  const faults = createFaultInjector<keyof Billing>();
  const transactionUpdates = createEmitter();

  async function beginRequest(operation: keyof Billing) {
    await faults.intercept(operation);
    if (!networkMonitor.isConnected()) throw new Error(`${operation} needs a network connection`);
  }

  const port: Billing = {
    async products() {
      await beginRequest('products');
      return state.getState().products;
    },
    async purchase(productId) {
      await beginRequest('purchase');
      const { products, purchaseOutcome } = state.getState();
      const product = products.find(({ id }) => id === productId);
      if (!product) throw new Error(`Unknown productId "${productId}"`);
      if (purchaseOutcome === 'refused') throw new Error('The store refused the purchase');

      if (purchaseOutcome === 'purchased') account.startSubscription(product.period);
      if (purchaseOutcome === 'pending') state.setState({ pendingPeriod: product.period });
      return purchaseOutcome;
    },
    async restore() {
      await beginRequest('restore');
      return state.getState().restoreOutcome;
    },
    async entitlement() {
      await faults.intercept('entitlement');
      return account.getEntitlement();
    },
    manageSubscription: () => beginRequest('manageSubscription'),
    subscribeToTransactions: transactionUpdates.subscribe,
  };

  return {
    ...port,
    state,
    faults,
    /** A change to the account reaches the app at its next lookup or `emitTransactionUpdate`. */
    account,
    emitTransactionUpdate: () => transactionUpdates.emit(),
    setProducts: (products: Product[]) => state.setState({ products }),
    setPurchaseOutcome: (purchaseOutcome: PurchaseOutcome) => state.setState({ purchaseOutcome }),
    setRestoreOutcome: (restoreOutcome: RestoreOutcome) => state.setState({ restoreOutcome }),
    approvePendingPurchase: () => {
      const { pendingPeriod } = state.getState();
      if (!pendingPeriod) throw new Error('No purchase is pending');
      account.startSubscription(pendingPeriod);
      state.setState({ pendingPeriod: null });
      transactionUpdates.emit();
    },
  };
}
