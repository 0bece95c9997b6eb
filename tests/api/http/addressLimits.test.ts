import { expect } from 'vitest';

import { test } from '../support/fixtures';

async function listStatuses(backend, method, url, clientAddresses) {
  const statuses = [];
  for (const address of clientAddresses) {
    statuses.push(
      (await backend.sendRequest(method, url, undefined, { 'x-forwarded-for': address })).status,
    );
  }
  return statuses;
}

const SAME_CLIENT = ['192.0.2.1', '192.0.2.1'];
const TWO_CLIENTS = ['192.0.2.1', '192.0.2.2'];

test('a registration over the limit gets rate_limited with Retry-After', async ({
  startBackend,
}) => {
  const backend = await startBackend({ registrationLimitPerHour: 1 });
  await backend.sendRequest('POST', '/owners');

  const response = await backend.sendRequest('POST', '/owners');

  expect(response).toMatchObject({ status: 429, body: { error: 'rate_limited' } });
  expect(Number(response.headers['retry-after'])).toBeGreaterThan(3_500);
});

test('requests with an invalid owner token count against the request limit', async ({
  startBackend,
}) => {
  const backend = await startBackend({ requestLimitPerMinute: 1 });

  expect(await listStatuses(backend, 'GET', '/tokens', SAME_CLIENT)).toEqual([401, 429]);
});

test('behind a trusted proxy, each client has its own limit', async ({ startBackend }) => {
  const backend = await startBackend({ requestLimitPerMinute: 1, trustProxy: ['127.0.0.1'] });

  expect(await listStatuses(backend, 'GET', '/healthz', TWO_CLIENTS)).toEqual([200, 200]);
});

test('without a trusted proxy, X-Forwarded-For is ignored', async ({ startBackend }) => {
  const backend = await startBackend({ requestLimitPerMinute: 1 });

  expect(await listStatuses(backend, 'GET', '/healthz', TWO_CLIENTS)).toEqual([200, 429]);
});

test('the addresses of one IPv6 /64 share a limit', async ({ startBackend }) => {
  const backend = await startBackend({ requestLimitPerMinute: 1, trustProxy: ['127.0.0.1'] });

  expect(await listStatuses(backend, 'GET', '/healthz', ['2001:db8::1', '2001:db8::2'])).toEqual([
    200, 429,
  ]);
});

test.for(['/events/1/thumbnail', '/events/1/photo', '/ring/x/events/1/reply'])(
  'GET %s does not use up the limit of other routes',
  async (url, { startBackend }) => {
    const backend = await startBackend({ requestLimitPerMinute: 1 });

    await backend.sendRequest('GET', url);

    expect(await listStatuses(backend, 'GET', '/healthz', SAME_CLIENT)).toEqual([200, 429]);
  },
);
