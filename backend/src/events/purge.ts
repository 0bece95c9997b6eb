import { FREE_RETENTION_MS, getPurgeStart } from '@dingdot/contract/tiers';
import type { Clock } from '@dingdot/contract/time';

import { ignoreMissingOwner, type Store } from '../core/store';
import type { Owner } from '../owners/ownerRepository';
import { changeEventsInBatches } from './bulkChanges';

const OWNER_PAGE_SIZE = 100;

function isPurgeAllowed({ tier, downgradedAt }: Owner, now: Date): boolean {
  return tier === 'free' && (!downgradedAt || getPurgeStart(downgradedAt) <= now);
}

/** Deletes the events that the free tier no longer retains. Processes may run it concurrently. */
export async function purgeExpiredEvents(
  dependencies: { store: Store; clock: Clock },
  signal?: AbortSignal,
): Promise<void> {
  const now = dependencies.clock.now();
  const createdUntil = new Date(now.getTime() - FREE_RETENTION_MS);
  let ownerIds: string[] = [];
  do {
    ownerIds = await dependencies.store.owners.listFreeIdsWithOldEvents({
      createdUntil,
      afterId: ownerIds.at(-1),
      limit: OWNER_PAGE_SIZE,
    });
    for (const ownerId of ownerIds) {
      if (signal?.aborted) return;
      await changeEventsInBatches(dependencies, {
        ownerId,
        filter: { createdUntil },
        shouldContinue: (owner) => isPurgeAllowed(owner, now) && !signal?.aborted,
        applyBatch: (events, tombstones) => events.replaceWithTombstones(ownerId, tombstones),
      }).catch(ignoreMissingOwner);
    }
  } while (ownerIds.length === OWNER_PAGE_SIZE);
}
