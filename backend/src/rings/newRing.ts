import { cleanNote } from '@dingdot/contract/text';

import { getNextTimestamp } from '../core/timestamps';
import { generateEventId } from '../events/eventId';
import type { EventRecord } from '../events/eventRepository';
import { createRingPush } from '../push/pendingPushes';
import { appendRingTime } from './rateLimit';
import type { NewRing, RingContext, RingKey } from './ringRepository';

interface RingContent extends RingKey {
  note?: string | null;
  hasPhoto: boolean;
}

/** Returns the rows for an accepted ring, without the attachments that the dot does not allow. */
export function buildNewRing(context: RingContext, content: RingContent, now: Date): NewRing {
  const event: EventRecord = {
    id: generateEventId(now),
    ownerId: context.ownerId,
    dotId: context.dotId,
    token: content.token,
    note: context.notesAllowed && content.note ? cleanNote(content.note) : null,
    hasPhoto: context.photosAllowed && content.hasPhoto,
    read: false,
    reply: null,
    createdAt: now,
    updatedAt: getNextTimestamp(context.lastChangeAt, now),
  };
  return {
    event,
    push: createRingPush(event, context.label),
    idempotencyKey: content.idempotencyKey,
    recentRingTimes: appendRingTime(context.recentRingTimes, now),
    expectedRevision: context.revision,
  };
}
