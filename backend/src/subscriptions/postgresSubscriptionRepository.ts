import { and, desc, eq, getTableColumns, notExists } from 'drizzle-orm';

import type { Database } from '../core/database';
import { owners, ownerSubscriptions, subscriptions } from '../core/schema';
import { OwnerNotFoundError } from '../core/store';
import type { SubscriptionRepository } from './subscriptionRepository';

export function createPostgresSubscriptionRepository(database: Database): SubscriptionRepository {
  function selectLinks(subscriptionId: string) {
    return database
      .select()
      .from(ownerSubscriptions)
      .where(eq(ownerSubscriptions.subscriptionId, subscriptionId));
  }

  return {
    async find(subscriptionId) {
      const [record] = await database
        .select()
        .from(subscriptions)
        .where(eq(subscriptions.id, subscriptionId));
      return record ?? null;
    },

    listByOwner(ownerId) {
      return database
        .select(getTableColumns(subscriptions))
        .from(subscriptions)
        .innerJoin(ownerSubscriptions, eq(ownerSubscriptions.subscriptionId, subscriptions.id))
        .where(eq(ownerSubscriptions.ownerId, ownerId))
        .orderBy(desc(subscriptions.isEntitled), desc(subscriptions.expiresAt));
    },

    async listOwnerIds(subscriptionId) {
      const links = await selectLinks(subscriptionId);
      return links.map(({ ownerId }) => ownerId);
    },

    async save(record) {
      await database
        .insert(subscriptions)
        .values(record)
        .onConflictDoUpdate({ target: subscriptions.id, set: record });
    },

    async linkOwner(subscriptionId, ownerId) {
      const [owner] = await database
        .select({ id: owners.id })
        .from(owners)
        .where(eq(owners.id, ownerId))
        .for('key share');
      if (!owner) throw new OwnerNotFoundError();
      await database.insert(ownerSubscriptions).values({ subscriptionId, ownerId });
    },

    async deleteIfUnlinked(subscriptionId) {
      // Of two owners who erase at once, the second waits here and then sees no link left.
      await database
        .select()
        .from(subscriptions)
        .where(eq(subscriptions.id, subscriptionId))
        .for('update');
      await database
        .delete(subscriptions)
        .where(and(eq(subscriptions.id, subscriptionId), notExists(selectLinks(subscriptionId))));
    },
  };
}
