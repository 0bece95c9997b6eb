import type { SignedPurchase, Subscription } from '@dingdot/contract/schemas/subscription';
import type { Clock } from '@dingdot/contract/time';

import { ApiError } from '../core/apiError';
import { ignoreMissingOwner, OwnerNotFoundError, type Store } from '../core/store';
import type { PushOutbox } from '../push/pushOutbox';
import { applyTransaction, getSubscriptionId } from './entitlement';
import { downgradeOwner, upgradeOwner } from './tierChanges';
import type { TransactionVerifier, VerifiedTransaction } from './transactionVerifier';

/** Members of a household can share one store account. */
const MAX_OWNERS_PER_SUBSCRIPTION = 5;

interface Dependencies {
  store: Store;
  transactionVerifier: TransactionVerifier;
  outbox: PushOutbox;
  clock: Clock;
}

export function createSubscriptionService({
  store,
  transactionVerifier,
  outbox,
  clock,
}: Dependencies) {
  /** Resolves with the ids of all owners that the subscription serves. */
  function storeTransaction(transaction: VerifiedTransaction, senderId: string | null) {
    const subscriptionId = getSubscriptionId(transaction);
    return store.withSubscriptionLock(subscriptionId, async ({ subscriptions }) => {
      const ownerIds = await subscriptions.listOwnerIds(subscriptionId);
      // Storing a notification that concerns no owner would restore erased data.
      if (senderId === null && ownerIds.length === 0) return [];

      const isNewOwner = senderId !== null && !ownerIds.includes(senderId);
      if (isNewOwner && ownerIds.length >= MAX_OWNERS_PER_SUBSCRIPTION) {
        const detail = `subscription already serves ${MAX_OWNERS_PER_SUBSCRIPTION} owners`;
        throw new ApiError('invalid_transaction', detail);
      }

      const stored = await subscriptions.find(subscriptionId);
      await subscriptions.save(applyTransaction(stored, transaction, clock.now()));
      if (!isNewOwner) return ownerIds;
      await subscriptions.linkOwner(subscriptionId, senderId);
      return [...ownerIds, senderId];
    });
  }

  async function reconcileTier(ownerId: string): Promise<void> {
    const downgrade = await store.withOwnerLock(ownerId, async (transaction, owner) => {
      const subscriptions = await transaction.subscriptions.listByOwner(ownerId);
      const tier = subscriptions.some(({ isEntitled }) => isEntitled) ? 'premium' : 'free';
      if (tier === owner.tier) return null;
      if (tier === 'premium') {
        await upgradeOwner(transaction, ownerId);
        return null;
      }
      const push = await downgradeOwner(transaction, ownerId, clock.now());
      return push && { push, muteSchedule: owner.muteSchedule };
    });
    if (downgrade) {
      outbox.startDelivery(downgrade.push, { tier: 'free', muteSchedule: downgrade.muteSchedule });
    }
  }

  async function processTransaction(transaction: VerifiedTransaction, senderId: string | null) {
    // Also for a transaction that is already stored, so that a retry completes an interrupted run.
    for (const ownerId of await storeTransaction(transaction, senderId)) {
      await reconcileTier(ownerId).catch(ignoreMissingOwner);
    }
  }

  async function getSubscription(ownerId: string): Promise<Subscription> {
    const owner = await store.owners.findById(ownerId);
    if (!owner) throw new OwnerNotFoundError();
    const [subscription] = await store.subscriptions.listByOwner(ownerId);
    return {
      tier: owner.tier,
      productId: subscription?.productId ?? null,
      expiresAt: subscription?.expiresAt.toISOString() ?? null,
      downgradedAt: owner.downgradedAt?.toISOString() ?? null,
    };
  }

  return {
    getSubscription,

    async submitPurchase(ownerId: string, purchase: SignedPurchase): Promise<Subscription> {
      await processTransaction(await transactionVerifier.verifyPurchase(purchase), ownerId);
      return getSubscription(ownerId);
    },

    async handleNotification(signedPayload: string): Promise<void> {
      const transaction = await transactionVerifier.verifyNotification(signedPayload);
      if (transaction) await processTransaction(transaction, null);
    },
  };
}

export type SubscriptionService = ReturnType<typeof createSubscriptionService>;
