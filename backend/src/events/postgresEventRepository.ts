import { and, eq, inArray, lte } from 'drizzle-orm';

import { batchCalls } from '../core/batching';
import { runStatement, type Database } from '../core/database';
import { events, eventTombstones, photos } from '../core/schema';
import type { ChangeRecord, EventRepository } from './eventRepository';
import {
  COUNT_UNREAD,
  LIST_CHANGES,
  REPLACE_WITH_TOMBSTONES,
  UPDATE_EVENTS,
} from './eventStatements';

export function createPostgresEventRepository(database: Database): EventRepository {
  return {
    async find(eventId) {
      const [record] = await database.select().from(events).where(eq(events.id, eventId));
      return record ?? null;
    },

    async listIds(ownerId, { dotId, createdUntil, read }, limit) {
      const rows = await database
        .select({ id: events.id })
        .from(events)
        .where(
          and(
            eq(events.ownerId, ownerId),
            // A condition on `read` lets the history index apply the createdAt condition.
            inArray(events.read, read === undefined ? [false, true] : [read]),
            createdUntil && lte(events.createdAt, createdUntil),
            dotId ? eq(events.dotId, dotId) : undefined,
          ),
        )
        .limit(limit);
      return rows.map(({ id }) => id);
    },

    listChanges(ownerId, since, limit) {
      return runStatement<ChangeRecord>(database, LIST_CHANGES, [
        ownerId,
        since ?? '-infinity',
        limit,
      ]);
    },

    countUnread: batchCalls(async (queries) => {
      const rows = await runStatement<{ count: number }>(database, COUNT_UNREAD, [
        queries.map(({ ownerId }) => ownerId),
        queries.map(({ createdFrom }) => createdFrom),
      ]);
      return rows.map(({ count }) => count);
    }),

    async update(ownerId, versions, { read, reply }) {
      await runStatement(database, UPDATE_EVENTS, [ownerId, JSON.stringify(versions), read, reply]);
    },

    async replaceWithTombstones(ownerId, tombstones) {
      await runStatement(database, REPLACE_WITH_TOMBSTONES, [ownerId, JSON.stringify(tombstones)]);
    },

    async hasTombstone(ownerId, eventId) {
      const rowCount = await database.$count(
        eventTombstones,
        and(eq(eventTombstones.ownerId, ownerId), eq(eventTombstones.id, eventId)),
      );
      return rowCount > 0;
    },

    async findPhoto(ownerId, eventId, size) {
      const [row] = await database
        .select({ bytes: photos[size] })
        .from(photos)
        .innerJoin(events, eq(events.id, photos.eventId))
        .where(and(eq(events.id, eventId), eq(events.ownerId, ownerId)));
      return row?.bytes ?? null;
    },

    async insertPhoto(eventId, { image, thumbnail }) {
      await database.insert(photos).values({ eventId, image, thumbnail });
    },
  };
}
