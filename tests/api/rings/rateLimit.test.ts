import { HOUR_MS, SECOND_MS } from '@dingdot/contract/time';
import { expect, vi } from 'vitest';

import { test } from '../support/fixtures';

async function ringThirtyTimes(backend, dot) {
  for (let ringCount = 0; ringCount < 30; ringCount += 1) {
    expect((await backend.sendRing(dot)).status).toBe(201);
    backend.clock.advance(20 * SECOND_MS);
  }
}

test('a second ring after 5 s gets 429 with Retry-After and is not logged', async ({
  backend,
  owner,
  dot,
}) => {
  await backend.sendRing(dot);
  backend.clock.advance(5 * SECOND_MS);

  const response = await backend.sendRing(dot);

  expect(response).toMatchObject({
    status: 429,
    headers: { 'retry-after': '15' },
    body: { error: 'rate_limited' },
  });
  expect(await owner.listEvents()).toHaveLength(1);
});

test('a refused ring uses no quota', async ({ backend, dot }) => {
  await backend.sendRing(dot);
  backend.clock.advance(20 * SECOND_MS - 1);
  expect((await backend.sendRing(dot)).status).toBe(429);

  backend.clock.advance(1);

  expect((await backend.sendRing(dot)).status).toBe(201);
});

test('the 31st ring in an hour is refused until the first is an hour old', async ({
  backend,
  dot,
}) => {
  await ringThirtyTimes(backend, dot);

  expect(await backend.sendRing(dot)).toMatchObject({
    status: 429,
    headers: { 'retry-after': '3000' },
  });
});

test('the hourly window slides', async ({ backend, dot }) => {
  await ringThirtyTimes(backend, dot);

  backend.clock.advance(HOUR_MS - 30 * 20 * SECOND_MS);

  expect((await backend.sendRing(dot)).status).toBe(201);
});

test('deleting an event restores no quota', async ({ backend, owner, dot }) => {
  await owner.sendRequest('DELETE', `/events/${await backend.createEvent(dot)}`);

  expect((await backend.sendRing(dot)).status).toBe(429);
});

test('1 of 50 concurrent rings through two backends is accepted', async ({
  backend,
  startBackend,
  dot,
}) => {
  const backends = [backend, await startBackend()];

  const responses = await Promise.all(
    Array.from({ length: 50 }, (_, index) => backends[index % 2].sendRing(dot)),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([201, ...Array(49).fill(429)]);
});

test("concurrent rings at an owner's ten dots are all accepted", async ({
  backend,
  premiumOwner,
}) => {
  const dots = await Promise.all(Array.from({ length: 10 }, () => premiumOwner.createDot()));

  await Promise.all(dots.map((dot) => backend.sendRing(dot)));

  expect(await premiumOwner.listEvents()).toHaveLength(10);
});

test("rings that wait for a locked owner do not delay another owner's ring", async ({
  backend,
  store,
  dot,
  photoDot,
}) => {
  let blockedRings;

  const response = await store.withOwnerLock(dot.ownerRef, async () => {
    const withOwnerLock = vi.spyOn(store, 'withOwnerLock');
    blockedRings = Promise.all(Array.from({ length: 20 }, () => backend.sendRing(dot)));
    await vi.waitUntil(() => withOwnerLock.mock.calls.length === 20, { timeout: 4_000 });
    return backend.sendRing(photoDot);
  });
  await blockedRings;

  expect(response.status).toBe(201);
});
