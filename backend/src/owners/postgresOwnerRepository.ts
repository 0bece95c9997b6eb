import { and, eq, exists, gt, inArray, lte } from 'drizzle-orm';

import type { Database } from '../core/database';
import { events, owners } from '../core/schema';
import type { OwnerRepository } from './ownerRepository';

export function createPostgresOwnerRepository(database: Database): OwnerRepository {
  return {
    async findById(ownerId) {
      const [owner] = await database.select().from(owners).where(eq(owners.id, ownerId));
      return owner ?? null;
    },

    async findIdByTokenHash(tokenHash) {
      const [owner] = await database
        .select({ id: owners.id })
        .from(owners)
        .where(eq(owners.tokenHash, tokenHash));
      return owner?.id ?? null;
    },

    async listFreeIdsWithOldEvents({ createdUntil, afterId, limit }) {
      const oldEvents = database
        .select({ id: events.id })
        .from(events)
        .where(
          and(
            eq(events.ownerId, owners.id),
            // Listing both values lets the history index apply the createdAt condition.
            inArray(events.read, [false, true]),
            lte(events.createdAt, createdUntil),
          ),
        );
      const rows = await database
        .select({ id: owners.id })
        .from(owners)
        .where(
          and(
            eq(owners.tier, 'free'),
            afterId ? gt(owners.id, afterId) : undefined,
            exists(oldEvents),
          ),
        )
        .orderBy(owners.id)
        .limit(limit);
      return rows.map(({ id }) => id);
    },

    async insert(owner) {
      await database.insert(owners).values(owner);
    },

    async update(ownerId, changes) {
      await database.update(owners).set(changes).where(eq(owners.id, ownerId));
    },

    async delete(ownerId) {
      await database.delete(owners).where(eq(owners.id, ownerId));
    },
  };
}
