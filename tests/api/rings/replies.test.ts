import { MINUTE_MS } from '@dingdot/contract/time';
import { expect } from 'vitest';

import { test as baseTest } from '../support/fixtures';

const test = baseTest.extend({
  event: async ({ backend, owner, dot }, use) => {
    const id = await backend.createEvent(dot);
    await use({
      id,
      sendReply: (reply) => owner.sendRequest('PUT', `/events/${id}/reply`, { reply }),
      pollReply: (token = dot.token) =>
        backend.sendRequest('GET', `/ring/${token}/events/${id}/reply`),
    });
  },
});

test('the visitor gets the latest reply', async ({ event }) => {
  await event.sendReply('on_my_way');
  await event.sendReply('one_minute');

  expect((await event.pollReply()).body).toEqual({ reply: 'one_minute' });
});

test('a reply reaches a visitor who polls another backend', async ({
  startBackend,
  dot,
  event,
}) => {
  await event.sendReply('on_my_way');

  const response = await (
    await startBackend()
  ).sendRequest('GET', `/ring/${dot.token}/events/${event.id}/reply`);

  expect(response.body).toEqual({ reply: 'on_my_way' });
});

test('replying marks the event read', async ({ event }) => {
  expect((await event.sendReply('on_my_way')).body).toMatchObject({
    reply: 'on_my_way',
    read: true,
  });
});

test('marking an event read keeps its reply', async ({ owner, event }) => {
  await event.sendReply('on_my_way');

  await owner.sendRequest('PATCH', `/events/${event.id}`, { read: true });

  expect(await owner.listEvents()).toMatchObject([{ reply: 'on_my_way' }]);
});

test.for([
  ['read', 'PATCH', { read: true }],
  ['deleted', 'DELETE', undefined],
])(
  'the visitor cannot tell that the owner has %s the event',
  async ([, method, payload], { owner, event }) => {
    await owner.sendRequest(method, `/events/${event.id}`, payload);

    const { status, body } = await event.pollReply();

    expect({ status, body }).toEqual({ status: 200, body: { reply: null } });
  },
);

test("another dot's token does not get the reply", async ({ event, photoDot }) => {
  await event.sendReply('on_my_way');

  expect((await event.pollReply(photoDot.token)).body).toEqual({ reply: null });
});

test('a reply is accepted until just before 15 minutes', async ({ backend, event }) => {
  backend.clock.advance(15 * MINUTE_MS - 1);

  expect((await event.sendReply('on_my_way')).status).toBe(200);
});

test('a reply at 15 minutes gets reply_expired', async ({ backend, event }) => {
  backend.clock.advance(15 * MINUTE_MS);

  expect(await event.sendReply('on_my_way')).toMatchObject({
    status: 409,
    body: { error: 'reply_expired' },
  });
});

test('polling gets 404 from 15 minutes', async ({ backend, event }) => {
  backend.clock.advance(15 * MINUTE_MS);

  expect((await event.pollReply()).status).toBe(404);
});
