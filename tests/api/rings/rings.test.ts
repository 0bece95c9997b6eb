import { describe, expect } from 'vitest';

import { createRingForm } from '../../support/ringForm';
import { test } from '../support/fixtures';

describe('an active dot', () => {
  test('shows visitors its label and flags, and nothing about the owner', async ({
    backend,
    dot,
  }) => {
    const { body } = await backend.sendRequest('GET', `/ring/${dot.token}`);

    expect(body).toEqual({
      label: 'Front',
      notesAllowed: true,
      photosAllowed: false,
      state: 'active',
    });
  });

  test('logs a ring with its note and the server time', async ({ backend, owner, dot }) => {
    const { status, body } = await backend.sendRing(dot, { note: 'Parcel' });

    const time = backend.clock.now().toISOString();
    expect(status).toBe(201);
    expect(await owner.listEvents()).toEqual([
      {
        id: body.eventId,
        token: dot.token,
        dotId: dot.dotId,
        ownerRef: dot.ownerRef,
        createdAt: time,
        updatedAt: time,
        note: 'Parcel',
        hasPhoto: false,
        read: false,
        reply: null,
        deleted: false,
      },
    ]);
  });

  test('rings on a request without a body', async ({ backend, dot }) => {
    const response = await backend.sendRequest('POST', `/ring/${dot.token}`, undefined, {
      'content-type': 'application/json',
    });

    expect(response.body).toEqual({
      eventId: expect.any(String),
      noteAccepted: false,
      photoAccepted: false,
    });
  });

  test.for(['GET', 'HEAD'])('does not ring on %s', async (method, { backend, owner, dot }) => {
    await backend.sendRequest(method, `/ring/${dot.token}`);
    await backend.sendRequest(method, `/r/${dot.token}`);

    expect(await owner.listEvents()).toEqual([]);
  });
});

describe('notes', () => {
  test('a multipart note is cleaned', async ({ backend, owner, dot }) => {
    await backend.sendRing(dot, createRingForm({ note: ' Päckchen\nfür\0 dich ' }));

    expect(await owner.listEvents()).toMatchObject([{ note: 'Päckchen für dich' }]);
  });

  test('a long note is cut to 280 characters', async ({ backend, owner, dot }) => {
    await backend.sendRing(dot, { note: '👍🏽'.repeat(281) });

    expect(await owner.listEvents()).toMatchObject([{ note: '👍🏽'.repeat(280) }]);
  });

  test('SQL and JSON syntax stays text', async ({ backend, owner, dot }) => {
    const note = `'); drop table events; -- "}] \\u0000 $1`;

    await backend.sendRing(dot, { note });

    expect(await owner.listEvents()).toMatchObject([{ note }]);
  });

  test('a dot without notes rings and drops the note', async ({ backend, owner, dot }) => {
    await owner.patchDot(dot, { notesAllowed: false });

    const response = await backend.sendRing(dot, { note: 'Parcel' });

    expect(response).toMatchObject({ status: 201, body: { noteAccepted: false } });
    expect(await owner.listEvents()).toMatchObject([{ note: null }]);
  });
});

describe('an inactive token', () => {
  const NOT_ACTIVE = { status: 404, body: { error: 'not_active' } };

  test.for([
    ['unknown', 'x'.repeat(32)],
    ['short', 'abc'],
    ['overlong', 'x'.repeat(500)],
    ['with NUL', '%00'.repeat(32)],
    ['with a stray percent sign', 'abc%E0%'],
  ])('%s gets not_active', async ([, token], { backend }) => {
    expect(await backend.sendRing({ token })).toMatchObject(NOT_ACTIVE);
  });

  test('paused gets not_active', async ({ backend, owner, dot }) => {
    await owner.patchDot(dot, { active: false });

    expect(await backend.sendRequest('GET', `/ring/${dot.token}`)).toMatchObject(NOT_ACTIVE);
  });

  test('of a deleted dot gets not_active', async ({ backend, owner, dot }) => {
    await owner.sendRequest('DELETE', `/dots/${dot.dotId}`);

    expect(await backend.sendRing(dot)).toMatchObject(NOT_ACTIVE);
  });

  test('gets not_active rather than rate_limited', async ({ backend, owner, dot }) => {
    await backend.sendRing(dot);
    await owner.sendRequest('POST', `/tokens/${dot.token}/revoke`);

    expect(await backend.sendRing(dot)).toMatchObject(NOT_ACTIVE);
  });

  test('revoked between the check and the write gets not_active', async ({
    backend,
    owner,
    dot,
    store,
  }) => {
    const { insertIfUnchanged } = store.rings;
    store.rings.insertIfUnchanged = async (ring) => {
      await owner.sendRequest('POST', `/tokens/${dot.token}/revoke`);
      return insertIfUnchanged(ring);
    };

    expect(await backend.sendRing(dot)).toMatchObject(NOT_ACTIVE);
  });
});

describe('an idempotency key', () => {
  const HEADERS = { 'idempotency-key': 'first-attempt' };

  test('gives a retry the original receipt', async ({ backend, dot }) => {
    const { body } = await backend.sendRing(dot, { note: 'Parcel' }, HEADERS);

    expect(await backend.sendRing(dot, { note: 'Parcel' }, HEADERS)).toMatchObject({
      status: 201,
      body,
    });
  });

  test('gives concurrent retries one event', async ({ backend, owner, dot }) => {
    const responses = await Promise.all(
      Array.from({ length: 10 }, () => backend.sendRing(dot, {}, HEADERS)),
    );

    const [event, ...otherEvents] = await owner.listEvents();
    expect(otherEvents).toEqual([]);
    expect(responses.map(({ body }) => body.eventId)).toEqual(Array(10).fill(event.id));
  });

  test('prevents a second push', async ({ backend, dot }) => {
    await backend.sendRing(dot, {}, HEADERS);

    await backend.sendRing(dot, {}, HEADERS);
    await backend.app.close();

    expect(backend.pushSender.messages).toHaveLength(1);
  });

  test('is scoped to its token', async ({ backend, dot, photoDot }) => {
    const firstResponse = await backend.sendRing(dot, {}, HEADERS);

    const secondResponse = await backend.sendRing(photoDot, {}, HEADERS);

    expect(secondResponse.status).toBe(201);
    expect(secondResponse.body.eventId).not.toBe(firstResponse.body.eventId);
  });
});
