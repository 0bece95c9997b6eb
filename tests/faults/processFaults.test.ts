import { once } from 'node:events';
import { Agent, request as createRequest } from 'node:http';

import { expect, vi } from 'vitest';

import { test } from './support/fixtures';
import {
  expectAllRingsDelivered,
  listPushedIds,
  postRing,
  runLoadWithFault,
} from './support/ringLoad';

test('kill -9 under load loses no acknowledged ring', async ({ cluster }) => {
  const load = await runLoadWithFault(cluster, () => cluster.backends[0].stop('SIGKILL'));

  await expectAllRingsDelivered(cluster, load);
});

test("another process sends a killed process's unconfirmed push within 10 s", async ({
  cluster,
}) => {
  const { apns, backends, doors } = cluster;
  apns.queueActions('stall');
  const { eventId } = await (await postRing(backends[0], doors[0])).json();
  await vi.waitUntil(() => apns.requests.length > 0, { timeout: 10_000 });

  await backends[0].stop('SIGKILL');

  await expectAllRingsDelivered(cluster, { acknowledgedIds: [eventId] }, 10_000);
});

test('SIGTERM under load ends the process cleanly and sends no error status', async ({
  cluster,
}) => {
  let exitCode;

  const load = await runLoadWithFault(cluster, async () => {
    exitCode = await cluster.backends[0].stop('SIGTERM');
  });

  expect({ exitCode, statuses: [...load.statuses] }).toEqual({ exitCode: 0, statuses: [201] });
  await expectAllRingsDelivered(cluster, load);
});

test('SIGTERM sends the pushes of acknowledged rings before the process ends', async ({
  cluster,
}) => {
  const { apns, backends, doors } = cluster;
  await backends[1].stop();
  const { eventId } = await (await postRing(backends[0], doors[0])).json();

  await backends[0].stop('SIGTERM');

  expect(listPushedIds(apns)).toEqual([eventId]);
});

test('a keep-alive request that is in flight during two SIGTERMs completes, and the process ends cleanly', async ({
  cluster,
}) => {
  const [backend] = cluster.backends;
  const request = createRequest(`${backend.url}/ring/${cluster.doors[0].token}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', expect: '100-continue' },
    agent: new Agent({ keepAlive: true }),
  });
  await once(request, 'continue');
  void backend.stop('SIGTERM');
  await vi.waitUntil(() => backend.outputLines.join().includes('Shutting down'), {
    timeout: 10_000,
  });
  const exit = backend.stop('SIGTERM');

  const [response] = await once(request.end('{}'), 'response');

  expect({ status: response.resume().statusCode, exitCode: await exit }).toEqual({
    status: 201,
    exitCode: 0,
  });
});
