import { randomUUID } from 'node:crypto';

import { createPool, migrateDatabase } from '@dingdot/backend/core/database';
import type { Logger } from '@dingdot/backend/core/logger';
import { createPostgresStore } from '@dingdot/backend/core/postgresStore';

import { createMemoryStore } from './memory/memoryStore';

/** Opens PostgreSQL at `databaseUrl`, or an empty in-memory store without it. */
export async function openStorage(databaseUrl: string | undefined, logger: Logger) {
  if (!databaseUrl) {
    return { store: createMemoryStore(), storageId: randomUUID(), close: async () => undefined };
  }

  await migrateDatabase(databaseUrl).catch((cause: unknown) => {
    throw new Error(`DATABASE_URL: cannot connect and migrate (${String(cause)})`, { cause });
  });
  const pool = createPool(databaseUrl, logger);
  return { store: createPostgresStore(pool), storageId: 'postgres', close: () => pool.end() };
}
