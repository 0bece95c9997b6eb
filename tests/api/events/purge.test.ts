import { DAY_MS } from '@dingdot/contract/time';
import { expect } from 'vitest';

import { test } from '../support/fixtures';

async function purgeAfter(backend, durationMs) {
  backend.clock.advance(durationMs);
  await backend.purgeEvents();
}

test('on free, an event just under 14 days old is kept', async ({ backend, owner, dot }) => {
  await backend.createEvent(dot);

  await purgeAfter(backend, 14 * DAY_MS - 1);

  expect(await owner.listEvents()).toHaveLength(1);
});

test('on free, an event of 14 days becomes a tombstone', async ({ backend, owner, dot }) => {
  await backend.createEvent(dot);

  await purgeAfter(backend, 14 * DAY_MS);

  expect(await owner.listChanges()).toMatchObject([{ deleted: true }]);
});

test('Premium keeps events, also after the known expiry date', async ({
  backend,
  premiumOwner,
  photoDot,
}) => {
  await backend.createEvent(photoDot);

  await purgeAfter(backend, 400 * DAY_MS);

  expect(await premiumOwner.listEvents()).toHaveLength(1);
});

test.for([
  ['just under 7 days', 'kept', 7 * DAY_MS - 1, 1],
  ['7 days', 'purged', 7 * DAY_MS, 0],
])(
  '%s after a downgrade, a months-old event is %s',
  async ([, , durationMs, expectedCount], { backend, premiumOwner, photoDot }) => {
    await backend.createEvent(photoDot);
    backend.clock.advance(90 * DAY_MS);
    await premiumOwner.downgrade();

    await purgeAfter(backend, durationMs);

    expect(await premiumOwner.listEvents()).toHaveLength(expectedCount);
  },
);

test('an upgrade before the purge keeps hidden events', async ({ backend, owner, dot }) => {
  await backend.createEvent(dot);
  backend.clock.advance(13 * DAY_MS);
  await owner.upgrade();

  await purgeAfter(backend, 10 * DAY_MS);

  expect(await owner.listEvents()).toHaveLength(1);
});

test('a purge reaches more owners than one page holds', async ({ backend, database }) => {
  const owners = await Promise.all(Array.from({ length: 101 }, () => backend.createOwner()));
  await Promise.all(owners.map(async (owner) => backend.sendRing(await owner.createDot())));

  await purgeAfter(backend, 14 * DAY_MS);

  expect(await database.query('select id from event_tombstones')).toHaveLength(101);
});

test('a backend purges when it starts', async ({ backend, startBackend, owner, dot }) => {
  backend.clock.advance(-15 * DAY_MS);
  await backend.createEvent(dot);

  await (await startBackend()).app.ready();

  await expect.poll(owner.listEvents, { timeout: 10_000 }).toEqual([]);
});
