import type { PushRepository } from '@dingdot/backend/push/pushRepository';

import type { MemoryTables } from './memoryTables';

export function createMemoryPushRepository({ pushes }: MemoryTables): PushRepository {
  return {
    async insert(push) {
      pushes.set(push.id, push);
    },

    async leaseDue({ now, leaseUntil, limit }) {
      const leasedPushes = pushes
        .filterRows((push) => push.dueAt <= now)
        .slice(0, limit)
        .map((push) => ({ ...push, dueAt: leaseUntil, attemptCount: push.attemptCount + 1 }));
      for (const push of leasedPushes) pushes.set(push.id, push);
      return leasedPushes;
    },

    reschedule: async (pushId, dueAt) => pushes.updateRow(pushId, { dueAt }),

    async delete(pushId) {
      pushes.delete(pushId);
    },
  };
}
