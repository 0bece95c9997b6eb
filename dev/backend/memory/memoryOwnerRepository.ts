import type { OwnerRepository } from '@dingdot/backend/owners/ownerRepository';

import type { MemoryTables } from './memoryTables';

export function createMemoryOwnerRepository(tables: MemoryTables): OwnerRepository {
  const { owners, devices, events, pushes, subscriptionLinks, tokens, tombstones } = tables;

  return {
    findById: async (ownerId) => owners.get(ownerId) ?? null,

    findIdByTokenHash: async (tokenHash) =>
      owners.filterRows((owner) => owner.tokenHash === tokenHash)[0]?.id ?? null,

    async listFreeIdsWithOldEvents({ createdUntil, afterId = '', limit }) {
      const oldEvents = events.filterRows((event) => event.createdAt <= createdUntil);
      return [...new Set(oldEvents.map(({ ownerId }) => ownerId))]
        .filter((ownerId) => ownerId > afterId && owners.get(ownerId)?.tier === 'free')
        .sort()
        .slice(0, limit);
    },

    async insert(owner) {
      owners.set(owner.id, owner);
    },

    update: async (ownerId, changes) => owners.updateRow(ownerId, changes),

    async delete(ownerId) {
      owners.delete(ownerId);
      for (const table of [devices, events, pushes, subscriptionLinks, tokens, tombstones]) {
        table.deleteRows((row) => row.ownerId === ownerId);
      }
    },
  };
}
