import { createPool, migrateDatabase } from '@dingdot/backend/core/database';
import { createLogger } from '@dingdot/backend/core/logger';
import { createPostgresStore } from '@dingdot/backend/core/postgresStore';
import { test as baseTest } from 'vitest';

import { createTestDatabase } from '../../support/database';
import { startTestBackend } from './testBackend';

/** Each file has its own database, and each test starts with empty tables. */
export const test = baseTest.extend({
  database: [
    async ({}, use) => {
      const database = await createTestDatabase();
      await migrateDatabase(database.url);
      const pool = createPool(database.url, createLogger('silent'));
      await use({ ...database, pool });
      await pool.end();
      await database.drop();
    },
    { scope: 'file' },
  ],

  store: async ({ database }, use) => {
    await database.pool.query('delete from owners; delete from subscriptions');
    await use(createPostgresStore(database.pool));
  },

  /** Starts a backend with other settings, or a second one on the same database. */
  startBackend: async ({ store }, use) => {
    const backends = [];
    await use(async (config) => {
      backends.push(await startTestBackend(store, config));
      return backends.at(-1);
    });
    for (const { app } of backends) await app.close();
  },

  backend: async ({ startBackend }, use) => use(await startBackend()),
  owner: async ({ backend }, use) => use(await backend.createOwner()),
  dot: async ({ owner }, use) => use(await owner.createDot()),
  premiumOwner: async ({ backend }, use) => use(await backend.createOwner({ tier: 'premium' })),
  photoDot: async ({ premiumOwner }, use) =>
    use(await premiumOwner.createDot({ photosAllowed: true })),
});
