import type { RingReceipt } from '@dingdot/contract/schemas/rings';

import type { EventRecord } from '../events/eventRepository';
import type { Owner } from '../owners/ownerRepository';
import type { PendingPush } from '../push/pushRepository';
import type { TokenRecord } from '../tokens/tokenRepository';

export interface RingKey {
  token: string;
  idempotencyKey?: string;
}

/** Everything that decides a ring, read from one snapshot. */
export interface RingContext
  extends
    Pick<
      TokenRecord,
      | 'ownerId'
      | 'dotId'
      | 'label'
      | 'active'
      | 'notesAllowed'
      | 'photosAllowed'
      | 'recentRingTimes'
    >,
    Pick<Owner, 'tier' | 'muteSchedule' | 'lastChangeAt' | 'revision'> {
  /** The receipt of an earlier ring with the same token and idempotency key. */
  previousReceipt: RingReceipt | null;
}

export interface NewRing {
  event: EventRecord;
  push: PendingPush;
  idempotencyKey: string | undefined;
  recentRingTimes: Date[];
  /** The owner's revision in the context on which the ring was accepted. */
  expectedRevision: number;
}

export interface RingRepository {
  /** Resolves with null for an unknown token. */
  findContext(key: RingKey): Promise<RingContext | null>;
  /**
   * Atomically stores the event, its push and the rate-limit state, and advances the owner's
   * revision and `lastChangeAt`. Stores nothing and resolves with false if the owner's revision
   * is not `expectedRevision` or another transaction holds the owner's lock.
   */
  insertIfUnchanged(ring: NewRing): Promise<boolean>;
}
