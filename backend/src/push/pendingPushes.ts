import { PUSH_BODY_LENGTH } from '@dingdot/contract/limits';
import { truncateText } from '@dingdot/contract/text';
import { randomUUID } from 'node:crypto';

import type { EventRecord } from '../events/eventRepository';
import type { PendingPush } from './pushRepository';
import { PUSH_LEASE_MS } from './pushSender';

/** A new push is already leased to the process that creates it, which sends it at once. */
function createFirstLease(now: Date) {
  return { attemptCount: 1, createdAt: now, dueAt: new Date(now.getTime() + PUSH_LEASE_MS) };
}

export function createRingPush(event: EventRecord, label: string): PendingPush {
  return {
    id: event.id,
    ownerId: event.ownerId,
    dotId: event.dotId,
    title: label,
    body: event.note ? truncateText(event.note, PUSH_BODY_LENGTH) : 'Someone is at the door',
    ...createFirstLease(event.createdAt),
  };
}

export function createDowngradePush(
  ownerId: string,
  pausedLabels: string[],
  now: Date,
): PendingPush {
  return {
    id: randomUUID(),
    ownerId,
    dotId: null,
    title: 'Premium has ended',
    body: `Visitors can no longer ring ${new Intl.ListFormat('en-GB').format(pausedLabels)}.`,
    ...createFirstLease(now),
  };
}
