import { emitTransactionUpdate, storeKit } from './doubles/storeKit';

import { DAY_MS } from '@dingdot/contract/time';
import { createStoreKitBilling } from '@dingdot/frontend/services/adapters/storeKitBilling';

const NOW_MS = Date.parse('2027-03-15T12:00:00Z');
const MONTHLY_ID = 'app.dingdot.premium.monthly';
const YEARLY_ID = 'app.dingdot.premium.yearly';

const CURRENT = {
  jws: 'current-transaction',
  productId: MONTHLY_ID,
  subscriptionGroupId: 'premium',
  purchaseTimeMs: NOW_MS - 20 * DAY_MS,
  expirationTimeMs: NOW_MS + 10 * DAY_MS,
  isRevoked: false,
};
const EXPIRED = {
  ...CURRENT,
  jws: 'expired-transaction',
  purchaseTimeMs: NOW_MS - 30 * DAY_MS,
  expirationTimeMs: NOW_MS,
};
const RENEWAL_INFO = { jws: 'renewal-info', willAutoRenew: true, gracePeriodEndTimeMs: null };

const billing = createStoreKitBilling('app.dingdot', { now: () => new Date(NOW_MS) });

function arrangeSubscription(transaction, renewalInfo = {}) {
  storeKit.history = [transaction];
  storeKit.statuses = [{ transaction, renewalInfo: { ...RENEWAL_INFO, ...renewalInfo } }];
}

describe('products', () => {
  test('have their periods, monthly first', async () => {
    expect(await billing.products()).toEqual([
      { id: MONTHLY_ID, period: 'monthly', price: 1.99, displayPrice: '$1.99' },
      { id: YEARLY_ID, period: 'yearly', price: 14.99, displayPrice: '$14.99' },
    ]);
  });

  test('omit one that the store does not offer', async () => {
    storeKit.products = storeKit.products.filter(({ id }) => id === YEARLY_ID);

    expect(await billing.products()).toMatchObject([{ id: YEARLY_ID }]);
  });
});

describe('the entitlement', () => {
  test('is free without a purchase for an account that never subscribed', async () => {
    expect(await billing.entitlement()).toMatchObject({ tier: 'free', latestPurchase: null });
  });

  test('is Premium with both signed values during a subscription', async () => {
    arrangeSubscription(CURRENT);

    expect(await billing.entitlement()).toEqual({
      tier: 'premium',
      productId: MONTHLY_ID,
      expiresAt: '2027-03-25T12:00:00.000Z',
      willRenew: true,
      latestPurchase: { signedTransaction: CURRENT.jws, signedRenewalInfo: RENEWAL_INFO.jws },
    });
  });

  test('stays Premium after renewal is turned off', async () => {
    arrangeSubscription(CURRENT, { willAutoRenew: false });

    expect(await billing.entitlement()).toMatchObject({ tier: 'premium', willRenew: false });
  });

  test('is free from the expiration time, and includes the expired transaction', async () => {
    arrangeSubscription(EXPIRED);

    expect(await billing.entitlement()).toMatchObject({
      tier: 'free',
      latestPurchase: { signedTransaction: EXPIRED.jws },
    });
  });

  test('is Premium until the end of a grace period', async () => {
    arrangeSubscription(EXPIRED, { gracePeriodEndTimeMs: NOW_MS + DAY_MS });

    expect(await billing.entitlement()).toMatchObject({
      tier: 'premium',
      expiresAt: '2027-03-16T12:00:00.000Z',
    });
  });

  test('is free after a refund', async () => {
    arrangeSubscription({ ...CURRENT, isRevoked: true });

    expect(await billing.entitlement()).toMatchObject({ tier: 'free' });
  });

  test('follows the later product after a change of plan', async () => {
    storeKit.history = [EXPIRED, { ...CURRENT, productId: YEARLY_ID }];

    expect(await billing.entitlement()).toMatchObject({ productId: YEARLY_ID });
  });

  test("follows a renewal that the device's history lacks", async () => {
    arrangeSubscription(CURRENT);
    storeKit.history = [EXPIRED];

    expect(await billing.entitlement()).toMatchObject({ tier: 'premium' });
  });

  test('follows a new purchase that the subscription status lacks', async () => {
    arrangeSubscription(EXPIRED, { willAutoRenew: false });
    storeKit.history.push(CURRENT);

    expect(await billing.entitlement()).toMatchObject({ tier: 'premium', willRenew: true });
  });

  test('rejects instead of reporting an expiry that the store cannot confirm', async () => {
    arrangeSubscription(EXPIRED);
    storeKit.isReachable = false;

    await expect(billing.entitlement()).rejects.toThrow();
  });
});

test('a purchase presents the payment sheet for the product', async () => {
  await billing.purchase(YEARLY_ID);

  expect(storeKit.confirmPurchase).toHaveBeenCalledWith(YEARLY_ID);
});

test.each(['purchased', 'pending', 'cancelled'])(
  'a purchase can resolve with %s',
  async (result) => {
    storeKit.confirmPurchase.mockResolvedValue(result);

    expect(await billing.purchase(YEARLY_ID)).toBe(result);
  },
);

test('a restore whose sign-in is dismissed resolves with cancelled', async () => {
  storeKit.syncResult = 'cancelled';

  expect(await billing.restore()).toBe('cancelled');
});

test("managing the subscription shows the system's sheet", async () => {
  await billing.manageSubscription();

  expect(storeKit.isManagementSheetShown).toBe(true);
});

test('a listener receives transaction updates until it unsubscribes', () => {
  const listener = jest.fn();
  const unsubscribe = billing.subscribeToTransactions(listener);

  emitTransactionUpdate();
  unsubscribe();
  emitTransactionUpdate();

  expect(listener).toHaveBeenCalledTimes(1);
});
