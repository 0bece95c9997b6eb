import { isReplyWindowOpen, type Reply } from '@dingdot/contract/replies';
import type { Clock } from '@dingdot/contract/time';

import { ApiError } from '../core/apiError';
import type { Store } from '../core/store';
import { changeEventsInBatches } from './bulkChanges';
import type { ChangeRecord, EventChanges, EventRecord, Photo } from './eventRepository';
import { allocateVersions } from './eventVersions';

export function createEventService(dependencies: { store: Store; clock: Clock }) {
  const { store, clock } = dependencies;

  function updateEvent(ownerId: string, eventId: string, changes: EventChanges) {
    return store.withOwnerLock(ownerId, async (transaction, owner): Promise<EventRecord> => {
      const now = clock.now();
      const event = await transaction.events.find(eventId);
      if (event?.ownerId !== ownerId) throw new ApiError('not_found');
      if (changes.reply && !isReplyWindowOpen(event.createdAt, now)) {
        throw new ApiError('reply_expired');
      }

      const versions = await allocateVersions(transaction, owner, [event.id], now);
      await transaction.events.update(ownerId, versions, changes);
      return { ...event, ...changes, ...versions[0] };
    });
  }

  return {
    async listChanges(
      ownerId: string,
      since: Date | null,
      limit: number,
    ): Promise<{ changes: ChangeRecord[]; hasMore: boolean }> {
      const changes = await store.events.listChanges(ownerId, since, limit + 1);
      return { changes: changes.slice(0, limit), hasMore: changes.length > limit };
    },

    async getPhoto(ownerId: string, eventId: string, size: keyof Photo): Promise<Buffer> {
      const bytes = await store.events.findPhoto(ownerId, eventId, size);
      if (!bytes) throw new ApiError('not_found');
      return bytes;
    },

    setRead(ownerId: string, eventId: string, read: boolean): Promise<EventRecord> {
      return updateEvent(ownerId, eventId, { read });
    },

    sendReply(ownerId: string, eventId: string, reply: Reply): Promise<EventRecord> {
      return updateEvent(ownerId, eventId, { read: true, reply });
    },

    markAllRead(ownerId: string, filter: { createdUntil: Date; dotId?: string }): Promise<void> {
      return changeEventsInBatches(dependencies, {
        ownerId,
        filter: { ...filter, read: false },
        applyBatch: (events, versions) => events.update(ownerId, versions, { read: true }),
      });
    },

    deleteEvent(ownerId: string, eventId: string): Promise<void> {
      return store.withOwnerLock(ownerId, async (transaction, owner) => {
        const event = await transaction.events.find(eventId);
        if (event?.ownerId === ownerId) {
          const tombstones = await allocateVersions(transaction, owner, [event.id], clock.now());
          await transaction.events.replaceWithTombstones(ownerId, tombstones);
        } else if (!(await transaction.events.hasTombstone(ownerId, eventId))) {
          throw new ApiError('not_found');
        }
      });
    },

    deleteDotEvents(ownerId: string, dotId: string): Promise<void> {
      return changeEventsInBatches(dependencies, {
        ownerId,
        filter: { dotId },
        applyBatch: (events, tombstones) => events.replaceWithTombstones(ownerId, tombstones),
      });
    },
  };
}

export type EventService = ReturnType<typeof createEventService>;
