import { OwnerNotFoundError } from '@dingdot/backend/core/store';
import type { SubscriptionRepository } from '@dingdot/backend/subscriptions/subscriptionRepository';

import type { MemoryTables } from './memoryTables';

export function createMemorySubscriptionRepository(tables: MemoryTables): SubscriptionRepository {
  const { subscriptions, subscriptionLinks } = tables;

  function listOwnerIds(subscriptionId: string): string[] {
    return subscriptionLinks
      .filterRows((link) => link.subscriptionId === subscriptionId)
      .map(({ ownerId }) => ownerId);
  }

  return {
    find: async (subscriptionId) => subscriptions.get(subscriptionId) ?? null,

    listByOwner: async (ownerId) =>
      subscriptions
        .filterRows(({ id }) => listOwnerIds(id).includes(ownerId))
        .sort(
          (left, right) =>
            Number(right.isEntitled) - Number(left.isEntitled) ||
            right.expiresAt.getTime() - left.expiresAt.getTime(),
        ),

    listOwnerIds: async (subscriptionId) => listOwnerIds(subscriptionId),

    async save(record) {
      subscriptions.set(record.id, record);
    },

    async linkOwner(subscriptionId, ownerId) {
      if (!tables.owners.has(ownerId)) throw new OwnerNotFoundError();
      subscriptionLinks.set(`${subscriptionId}/${ownerId}`, { subscriptionId, ownerId });
    },

    async deleteIfUnlinked(subscriptionId) {
      if (listOwnerIds(subscriptionId).length === 0) subscriptions.delete(subscriptionId);
    },
  };
}
