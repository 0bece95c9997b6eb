import { MINUTE_MS } from '@dingdot/contract/time';
import { expect } from 'vitest';

import { test } from '../support/fixtures';

function createSyncClient(owner, limit = 500) {
  const eventsById = new Map();
  let since = null;
  return {
    eventsById,
    async syncEvents() {
      let page;
      do {
        const query = new URLSearchParams({ limit, ...(since && { since }) });
        page = (await owner.sendRequest('GET', `/events?${query}`)).body;
        for (const event of page.events) eventsById.set(event.id, event);
        since = page.nextSince;
      } while (page.hasMore);
    },
  };
}

test('an owner without events gets an empty page', async ({ owner }) => {
  expect((await owner.sendRequest('GET', '/events')).body).toEqual({
    events: [],
    nextSince: null,
    hasMore: false,
  });
});

test('since is exclusive, and an empty page keeps the cursor', async ({ backend, owner, dot }) => {
  await backend.createEvent(dot);
  const { nextSince } = (await owner.sendRequest('GET', '/events')).body;

  const { body } = await owner.sendRequest('GET', `/events?since=${nextSince}`);

  expect(body).toEqual({ events: [], nextSince, hasMore: false });
});

test('a page stops at limit and reports more', async ({ backend, owner, dot }) => {
  const firstEventId = await backend.createEvent(dot);
  await backend.createEvent(dot);

  const { body } = await owner.sendRequest('GET', '/events?limit=1');

  expect(body).toMatchObject({ events: [{ id: firstEventId }], hasMore: true });
});

test('a deleted event becomes a tombstone with no other field', async ({ backend, owner, dot }) => {
  const id = await backend.createEvent(dot, { note: 'Parcel' });

  await owner.sendRequest('DELETE', `/events/${id}`);

  expect(await owner.listChanges()).toEqual([{ id, deleted: true, updatedAt: expect.any(String) }]);
});

test('deleting an event is repeatable', async ({ backend, owner, dot }) => {
  const id = await backend.createEvent(dot);
  await owner.sendRequest('DELETE', `/events/${id}`);

  expect((await owner.sendRequest('DELETE', `/events/${id}`)).status).toBe(204);
});

test('a change after the clock has moved back is still synced', async ({ backend, owner, dot }) => {
  const client = createSyncClient(owner);
  const id = await backend.createEvent(dot);
  await client.syncEvents();
  backend.clock.advance(-MINUTE_MS);

  await owner.sendRequest('PATCH', `/events/${id}`, { read: true });
  await client.syncEvents();

  expect(client.eventsById.get(id).read).toBe(true);
});

test('a client that syncs during concurrent writes misses nothing', async ({
  backend,
  premiumOwner,
}) => {
  const dots = await Promise.all(Array.from({ length: 10 }, () => premiumOwner.createDot()));
  const client = createSyncClient(premiumOwner, 7);
  async function writeEvents(dot) {
    for (let index = 0; index < 15; index += 1) {
      const url = `/events/${await backend.createEvent(dot)}`;
      if (index % 3 === 1) await premiumOwner.sendRequest('PATCH', url, { read: true });
      if (index % 3 === 2) await premiumOwner.sendRequest('DELETE', url);
    }
  }

  let isWriting = true;
  const writes = Promise.all(dots.map(writeEvents)).finally(() => (isWriting = false));
  while (isWriting) await client.syncEvents();
  await writes;
  await client.syncEvents();

  const expectedChanges = await premiumOwner.listChanges();
  expect(expectedChanges).toHaveLength(150);
  expect(client.eventsById).toEqual(new Map(expectedChanges.map((change) => [change.id, change])));
});
