import type { RingRepository } from '@dingdot/backend/rings/ringRepository';

import type { MemoryTables } from './memoryTables';

export function createMemoryRingRepository(tables: MemoryTables): RingRepository {
  const { events, owners, pushes, tokens } = tables;

  return {
    async findContext({ token, idempotencyKey }) {
      const record = tokens.get(token);
      const owner = record && owners.get(record.ownerId);
      if (!owner) return null;

      const [event] = idempotencyKey
        ? events.filterRows((row) => row.token === token && row.idempotencyKey === idempotencyKey)
        : [];
      const previousReceipt = event
        ? { eventId: event.id, noteAccepted: event.note !== null, photoAccepted: event.hasPhoto }
        : null;
      return { ...record, ...owner, previousReceipt };
    },

    async insertIfUnchanged({ event, push, idempotencyKey, recentRingTimes, expectedRevision }) {
      if (owners.get(event.ownerId)?.revision !== expectedRevision) return false;

      owners.updateRow(event.ownerId, {
        revision: expectedRevision + 1,
        lastChangeAt: event.updatedAt,
      });
      tokens.updateRow(event.token, { recentRingTimes });
      events.set(event.id, { ...event, idempotencyKey });
      pushes.set(push.id, push);
      return true;
    },
  };
}
