import { execSync } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';

import { expect, onTestFinished } from 'vitest';

import { createTestDatabase, queryServer } from '../support/database';
import { createJpeg } from '../support/images';
import { createRingForm } from '../support/ringForm';
import { seedDoors } from '../support/seedDoors';
import { test } from './support/fixtures';
import { expectAllRingsDelivered, postRing, runLoadWithFault } from './support/ringLoad';

/** Longer than the interval of the push retry job, so that the job fails too. */
const OUTAGE_DURATION_MS = 2_000;

test('connections that the server terminates lose no acknowledged ring', async ({ cluster }) => {
  const load = await runLoadWithFault(cluster, async () => {
    for (let round = 0; round < 5; round += 1) {
      await queryServer(
        'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1',
        [cluster.database.name],
      );
    }
  });

  await expectAllRingsDelivered(cluster, load);
});

test('an outage under load gives 503, and both processes recover without a restart', async ({
  cluster,
  databaseProxy,
}) => {
  const load = await runLoadWithFault(cluster, async () => {
    databaseProxy.setAvailable(false);
    await sleep(OUTAGE_DURATION_MS);
    databaseProxy.setAvailable(true);
  });

  expect([...load.statuses].sort()).toEqual([201, 503]);
  expect(cluster.backends.map((backend) => backend.isRunning())).toEqual([true, true]);
  await expectAllRingsDelivered(cluster, load);
});

test("during an outage, the visitor's page asks to try again", async ({
  cluster,
  databaseProxy,
}) => {
  databaseProxy.setAvailable(false);

  const response = await fetch(`${cluster.backends[0].url}/r/${cluster.doors[0].token}`);

  expect(response.status).toBe(503);
  expect(await response.text()).toMatch(/Couldn('|&#39;)t ring — try again/);
});

test('the log of an outage holds no token or note', async ({ cluster, databaseProxy }) => {
  const [backend] = cluster.backends;
  databaseProxy.setAvailable(false);

  await postRing(backend, cluster.doors[0]);

  await expect.poll(() => backend.outputLines.join()).toContain('Request failed');
  expect(backend.outputLines.join()).not.toMatch(new RegExp(`${cluster.doors[0].token}|Parcel`));
});

test('a dump restored into an empty database serves the same URLs, log and photos', async ({
  startBackend,
  database,
}) => {
  const backend = await startBackend();
  const [door] = await seedDoors(database, 1, 'premium');
  const form = createRingForm({ photo: await createJpeg() });
  const { eventId } = await (await postRing(backend, door, form)).json();
  const paths = [`/ring/${door.token}`, '/tokens', '/events', `/events/${eventId}/photo`];
  const readPaths = ({ url }) =>
    Promise.all(
      paths.map(async (path) => {
        const response = await fetch(url + path, {
          headers: { authorization: `Bearer ${door.token}` },
        });
        return { status: response.status, body: await response.text() };
      }),
    );
  const restoredDatabase = await createTestDatabase();
  onTestFinished(async () => void (await restoredDatabase.drop()));

  execSync('pg_dump --format=custom "$SOURCE_URL" | pg_restore --no-owner --dbname="$TARGET_URL"', {
    env: { ...process.env, SOURCE_URL: database.url, TARGET_URL: restoredDatabase.url },
  });

  const expectedResponses = (await readPaths(backend)).map(({ body }) => ({ status: 200, body }));
  expect(await readPaths(await startBackend({ databaseUrl: restoredDatabase.url }))).toEqual(
    expectedResponses,
  );
});
