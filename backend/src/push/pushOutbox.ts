import { getHistoryCutoff } from '@dingdot/contract/tiers';
import { HOUR_MS, MINUTE_MS, SECOND_MS, type Clock } from '@dingdot/contract/time';

import type { Logger } from '../core/logger';
import type { Store } from '../core/store';
import type { Owner } from '../owners/ownerRepository';
import { isMutedAt } from './muteSchedule';
import type { PendingPush } from './pushRepository';
import { PUSH_LEASE_MS, type PushSender } from './pushSender';

const PUSH_LIFETIME_MS = HOUR_MS;
const LEASE_BATCH_SIZE = 500;

export type Recipient = Pick<Owner, 'tier' | 'muteSchedule'>;

interface Dependencies {
  store: Store;
  pushSender: PushSender;
  clock: Clock;
  logger: Logger;
}

function getBackoffMs(attemptCount: number): number {
  return Math.min(SECOND_MS * 2 ** (attemptCount - 1), MINUTE_MS);
}

/**
 * Delivers stored pushes at least once. A push stays stored until the sender confirms it, so
 * after any failure its lease expires and some process retries it.
 */
export function createPushOutbox({ store, pushSender, clock, logger }: Dependencies) {
  const runningDeliveries = new Set<Promise<void>>();

  function logFailedAttempt(err: unknown): void {
    logger.warn({ err }, 'Push attempt failed; it is retried when its lease expires');
  }

  async function deliverPush(push: PendingPush, recipient: Recipient): Promise<void> {
    const now = clock.now();
    const result = await pushSender.send({
      ownerRef: push.ownerId,
      title: push.title,
      body: push.body,
      eventId: push.dotId ? push.id : null,
      dotId: push.dotId,
      badgeCount: await store.events.countUnread({
        ownerId: push.ownerId,
        createdFrom: getHistoryCutoff(recipient.tier, now),
      }),
      isMuted: isMutedAt(recipient.muteSchedule, now),
    });

    if (result.status === 'completed') return store.pushes.delete(push.id);
    const delayMs = Math.max(result.minDelayMs, getBackoffMs(push.attemptCount));
    await store.pushes.reschedule(push.id, new Date(clock.now().getTime() + delayMs));
  }

  async function retryPush(push: PendingPush): Promise<void> {
    if (clock.now().getTime() - push.createdAt.getTime() >= PUSH_LIFETIME_MS) {
      logger.error({ attemptCount: push.attemptCount - 1 }, 'Push failed; no further attempts');
      return store.pushes.delete(push.id);
    }
    const owner = await store.owners.findById(push.ownerId);
    if (owner) await deliverPush(push, owner);
  }

  return {
    /** Starts the first attempt of a push whose transaction has committed. */
    startDelivery(push: PendingPush, recipient: Recipient): void {
      const delivery = deliverPush(push, recipient)
        .catch(logFailedAttempt)
        .finally(() => runningDeliveries.delete(delivery));
      runningDeliveries.add(delivery);
    },

    async waitForDeliveries(): Promise<void> {
      await Promise.all(runningDeliveries);
    },

    async retryDuePushes(signal?: AbortSignal): Promise<void> {
      let pushes;
      do {
        const now = clock.now();
        const leaseUntil = new Date(now.getTime() + PUSH_LEASE_MS);
        pushes = await store.pushes.leaseDue({ now, leaseUntil, limit: LEASE_BATCH_SIZE });
        await Promise.all(pushes.map((push) => retryPush(push).catch(logFailedAttempt)));
      } while (pushes.length === LEASE_BATCH_SIZE && !signal?.aborted);
    },
  };
}

export type PushOutbox = ReturnType<typeof createPushOutbox>;
