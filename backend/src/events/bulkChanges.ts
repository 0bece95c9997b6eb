import type { Clock } from '@dingdot/contract/time';

import type { Store } from '../core/store';
import type { Owner } from '../owners/ownerRepository';
import type { EventFilter, EventRepository, EventVersion } from './eventRepository';
import { allocateVersions } from './eventVersions';

/** The owner's rings wait for one batch at most. */
const BATCH_SIZE = 250;

interface BulkChange {
  ownerId: string;
  filter: EventFilter;
  /** Checked under the lock before each batch. */
  shouldContinue?: (owner: Owner) => boolean;
  /** Must make the events stop matching `filter`. */
  applyBatch: (events: EventRepository, versions: EventVersion[]) => Promise<void>;
}

/** Changes all events that match a filter, in one transaction per batch. */
export async function changeEventsInBatches(
  { store, clock }: { store: Store; clock: Clock },
  { ownerId, filter, shouldContinue = () => true, applyBatch }: BulkChange,
): Promise<void> {
  let changedCount;
  do {
    changedCount = await store.withOwnerLock(ownerId, async (transaction, owner) => {
      if (!shouldContinue(owner)) return 0;
      const eventIds = await transaction.events.listIds(ownerId, filter, BATCH_SIZE);
      const versions = await allocateVersions(transaction, owner, eventIds, clock.now());
      await applyBatch(transaction.events, versions);
      return eventIds.length;
    });
  } while (changedCount === BATCH_SIZE);
}
