import { eq, sql } from 'drizzle-orm';
import type pg from 'pg';

import { createPostgresEventRepository } from '../events/postgresEventRepository';
import { createPostgresDeviceRepository } from '../owners/postgresDeviceRepository';
import { createPostgresOwnerRepository } from '../owners/postgresOwnerRepository';
import { createPostgresPushRepository } from '../push/postgresPushRepository';
import { createPostgresRingRepository } from '../rings/postgresRingRepository';
import { createPostgresSubscriptionRepository } from '../subscriptions/postgresSubscriptionRepository';
import { createPostgresTokenRepository } from '../tokens/postgresTokenRepository';
import { createDatabase, runTransaction, type Database } from './database';
import { createKeyedQueue } from './keyedQueue';
import { owners } from './schema';
import { OwnerNotFoundError, type Repositories, type Store } from './store';

function createRepositories(database: Database): Repositories {
  return {
    devices: createPostgresDeviceRepository(database),
    events: createPostgresEventRepository(database),
    owners: createPostgresOwnerRepository(database),
    pushes: createPostgresPushRepository(database),
    rings: createPostgresRingRepository(database),
    subscriptions: createPostgresSubscriptionRepository(database),
    tokens: createPostgresTokenRepository(database),
  };
}

export function createPostgresStore(pool: pg.Pool): Store {
  const database = createDatabase(pool);
  const enqueueByOwner = createKeyedQueue();

  return {
    ...createRepositories(database),

    withOwnerLock(ownerId, operation) {
      // Waiting in the process first keeps a busy owner from occupying every connection.
      return enqueueByOwner(ownerId, () =>
        runTransaction(pool, async (transaction) => {
          const [owner] = await transaction
            .update(owners)
            .set({ revision: sql`${owners.revision} + 1` })
            .where(eq(owners.id, ownerId))
            .returning();
          if (!owner) throw new OwnerNotFoundError();
          return operation(createRepositories(transaction), owner);
        }),
      );
    },

    withSubscriptionLock(subscriptionId, operation) {
      return runTransaction(pool, async (transaction) => {
        await transaction.execute(
          sql`select pg_advisory_xact_lock(hashtextextended(${subscriptionId}, 0))`,
        );
        return operation(createRepositories(transaction));
      });
    },

    async checkHealth() {
      await database.execute(sql`select 1`);
    },
  };
}
