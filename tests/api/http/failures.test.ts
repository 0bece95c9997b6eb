import { createPool } from '@dingdot/backend/core/database';
import { createLogger } from '@dingdot/backend/core/logger';
import { createPostgresStore } from '@dingdot/backend/core/postgresStore';
import { describe, expect } from 'vitest';

import { test as baseTest } from '../support/fixtures';
import { startTestBackend } from '../support/testBackend';

const test = baseTest.extend({
  disconnectedBackend: async ({ database }, use) => {
    const pool = createPool(database.url, createLogger('silent'));
    await pool.end();
    const backend = await startTestBackend(createPostgresStore(pool));
    await use(backend);
    await backend.app.close();
  },

  /** Makes the insert of a ring fail with an error whose details quote the whole row. */
  failedRing: async ({ backend, database, dot }, use) => {
    await database.query(`alter table events add constraint no_notes check (note is null)`);
    await use(await backend.sendRing(dot, { note: 'Parcel' }, { 'user-agent': 'ExampleBrowser' }));
    await database.query(`alter table events drop constraint no_notes`);
  },
});

test.for([
  ['GET', '/healthz'],
  ['POST', '/owners'],
  ['POST', `/ring/${'x'.repeat(32)}`],
])('without a database, %s %s gets 503', async ([method, url], { disconnectedBackend }) => {
  expect(await disconnectedBackend.sendRequest(method, url)).toMatchObject({
    status: 503,
    body: { error: 'unavailable' },
  });
});

describe('an unexpected error', () => {
  test('reveals no internals', ({ failedRing }) => {
    expect([failedRing.status, failedRing.body]).toEqual([500, { error: 'internal_error' }]);
  });

  test('is logged with its code and without personal data', ({ backend, dot, failedRing }) => {
    const log = backend.logLines.join('');

    expect(failedRing.status).toBe(500);
    expect(log).toContain('23514');
    expect(log).not.toMatch(new RegExp(`${dot.token}|Parcel|Front|ExampleBrowser|127\\.0\\.0\\.1`));
  });
});
