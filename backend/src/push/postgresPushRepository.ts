import { eq, inArray, lte, sql } from 'drizzle-orm';

import { batchCalls } from '../core/batching';
import { runStatement, type Database } from '../core/database';
import { pendingPushes } from '../core/schema';
import type { PushRepository } from './pushRepository';

// Unnamed: the table's size changes too quickly for a cached plan. A locked row is skipped,
// because its holder is deleting or leasing it, and waiting could deadlock two batches.
const DELETE_PUSHES = {
  text: `
    delete from pending_pushes
    where id in (select id from pending_pushes where id = any($1::uuid[]) for update skip locked)`,
};

export function createPostgresPushRepository(database: Database): PushRepository {
  return {
    async insert(push) {
      await database.insert(pendingPushes).values(push);
    },

    leaseDue({ now, leaseUntil, limit }) {
      // A CTE runs once. A plain subquery can be rescanned, and then leases more than `limit`.
      const due = database
        .$with('due')
        .as(
          database
            .select({ id: pendingPushes.id })
            .from(pendingPushes)
            .where(lte(pendingPushes.dueAt, now))
            .orderBy(pendingPushes.dueAt)
            .limit(limit)
            .for('update', { skipLocked: true }),
        );
      return database
        .with(due)
        .update(pendingPushes)
        .set({ dueAt: leaseUntil, attemptCount: sql`${pendingPushes.attemptCount} + 1` })
        .where(inArray(pendingPushes.id, database.select().from(due)))
        .returning();
    },

    async reschedule(pushId, dueAt) {
      await database.update(pendingPushes).set({ dueAt }).where(eq(pendingPushes.id, pushId));
    },

    delete: batchCalls(async (pushIds: readonly string[]) => {
      await runStatement(database, DELETE_PUSHES, [pushIds]);
      return pushIds.map(() => undefined);
    }),
  };
}
