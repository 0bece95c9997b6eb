import type { ChangeRecord, EventRepository } from '@dingdot/backend/events/eventRepository';

import type { MemoryTables } from './memoryTables';

export function createMemoryEventRepository(tables: MemoryTables): EventRepository {
  const { events, pushes, tombstones } = tables;

  return {
    find: async (eventId) => events.get(eventId) ?? null,

    listIds: async (ownerId, { dotId, createdUntil, read }, limit) =>
      events
        .filterRows(
          (event) =>
            event.ownerId === ownerId &&
            (dotId === undefined || event.dotId === dotId) &&
            (createdUntil === undefined || event.createdAt <= createdUntil) &&
            (read === undefined || event.read === read),
        )
        .slice(0, limit)
        .map(({ id }) => id),

    async listChanges(ownerId, since, limit) {
      const isChanged = (row: { ownerId: string; updatedAt: Date }) =>
        row.ownerId === ownerId && (!since || row.updatedAt > since);
      const changes: ChangeRecord[] = [
        ...events.filterRows(isChanged).map((event) => ({ ...event, deleted: false as const })),
        ...tombstones.filterRows(isChanged).map((row) => ({ ...row, deleted: true as const })),
      ];
      return changes
        .sort((left, right) => left.updatedAt.getTime() - right.updatedAt.getTime())
        .slice(0, limit);
    },

    countUnread: async ({ ownerId, createdFrom }) =>
      events.filterRows(
        (event) =>
          event.ownerId === ownerId &&
          !event.read &&
          (!createdFrom || event.createdAt >= createdFrom),
      ).length,

    async update(_ownerId, versions, changes) {
      for (const { id, updatedAt } of versions) events.updateRow(id, { ...changes, updatedAt });
    },

    async replaceWithTombstones(ownerId, versions) {
      for (const version of versions) {
        events.delete(version.id);
        pushes.delete(version.id);
        tombstones.set(version.id, { ...version, ownerId });
      }
    },

    hasTombstone: async (ownerId, eventId) => tombstones.get(eventId)?.ownerId === ownerId,

    async findPhoto(ownerId, eventId, size) {
      const event = events.get(eventId);
      return event?.ownerId === ownerId ? (event.photo?.[size] ?? null) : null;
    },

    insertPhoto: async (eventId, photo) => events.updateRow(eventId, { photo }),
  };
}
