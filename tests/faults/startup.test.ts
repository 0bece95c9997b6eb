import { randomUUID } from 'node:crypto';

import { expect, vi } from 'vitest';

import { test } from './support/fixtures';
import { postRing } from './support/ringLoad';

test('on an empty database, a ring reaches APNs with the documented payload', async ({
  startBackend,
  apns,
}) => {
  const backend = await startBackend();
  const { ownerToken } = await (await fetch(`${backend.url}/owners`, { method: 'POST' })).json();
  const postAsOwner = (path, body) =>
    fetch(backend.url + path, {
      method: 'POST',
      headers: { authorization: `Bearer ${ownerToken}`, 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
  const dotId = randomUUID();
  await postAsOwner('/devices', { deviceToken: 'ab12', environment: 'production' });
  const dot = await (
    await postAsOwner('/tokens', {
      dotId,
      label: 'Front',
      notesAllowed: true,
      photosAllowed: false,
    })
  ).json();

  const { eventId } = await (await postRing(backend, dot)).json();

  const request = await vi.waitUntil(() => apns.getAcceptedRequests()[0], { timeout: 10_000 });
  expect(request).toMatchObject({ deviceToken: 'ab12', headers: { 'apns-collapse-id': eventId } });
  expect(request.payload).toEqual({
    aps: {
      alert: { title: 'Front', body: 'Parcel' },
      sound: 'chime.wav',
      badge: 1,
      'thread-id': dotId,
      category: 'ring',
      'interruption-level': 'time-sensitive',
    },
    body: { eventId, dotId },
  });
});

test("the built backend serves the visitor's page", async ({ cluster: { backends, doors } }) => {
  const response = await fetch(`${backends[0].url}/r/${doors[0].token}`);

  expect(await response.text()).toContain('Front');
});

test('processes that start together apply each migration once', async ({
  startBackend,
  database,
}) => {
  await Promise.all([startBackend(), startBackend(), startBackend()]);

  const rows = await database.query('select hash from drizzle.__drizzle_migrations');
  expect(rows.length).toBeGreaterThan(0);
  expect(new Set(rows.map(({ hash }) => hash)).size).toBe(rows.length);
});

test('an invalid variable ends the process with its name', async ({ startBackend }) => {
  await expect(startBackend({ variables: { PUBLIC_URL: 'ring' } })).rejects.toThrow(
    /Exit code 1: [^]*PUBLIC_URL: must be/,
  );
});

test('an unreachable database ends the process with the name of its variable', async ({
  startBackend,
  databaseProxy,
}) => {
  databaseProxy.setAvailable(false);

  await expect(startBackend()).rejects.toThrow(/Exit code 1: [^]*DATABASE_URL: cannot connect/);
});
