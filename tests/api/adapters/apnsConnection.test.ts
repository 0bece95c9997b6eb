import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

import { PUSH_LEASE_MS } from '@dingdot/backend/push/pushSender';
import { MINUTE_MS } from '@dingdot/contract/time';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';

import {
  COMPLETED,
  createApnsFixture,
  createMessage,
  createSender,
  startApns,
} from './apnsFixtures';

const RETRY = { status: 'retry', minDelayMs: 0 };

afterEach(() => void vi.useRealTimers());

/** Starts a TCP relay to `targetUrl`, whose open connections can be made to discard all data. */
async function startRelay(targetUrl: string) {
  const sockets: Socket[] = [];
  const server = createServer({ allowHalfOpen: true }, (client) => {
    const target = connect(Number(new URL(targetUrl).port), '127.0.0.1');
    for (const socket of [client, target]) sockets.push(socket.on('error', () => {}));
    client.pipe(target).pipe(client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    for (const socket of sockets) socket.destroy();
    server.close();
  });
  return {
    url: `https://127.0.0.1:${(server.address() as AddressInfo).port}`,
    discardTraffic: () => sockets.forEach((socket) => socket.unpipe().resume()),
  };
}

async function createHalfOpenConnection() {
  const apns = await startApns();
  const relay = await startRelay(apns.config.productionUrl);
  const fixture = createSender({ ...apns.config, productionUrl: relay.url });
  await fixture.sender.send(createMessage());
  relay.discardTraffic();
  return { apns, ...fixture };
}

function sendMessages(sender, count: number) {
  return Promise.all(Array.from({ length: count }, () => sender.send(createMessage())));
}

test('consecutive sends share one connection', async () => {
  const { apns, sender } = await createApnsFixture();

  await sender.send(createMessage());
  await sender.send(createMessage());

  expect(apns.requests.map(({ connectionId }) => connectionId)).toEqual([1, 1]);
});

test('a burst on a new connection has no stream refused', async () => {
  const { apns, sender, logLines } = await createApnsFixture();

  await sendMessages(sender, 200);

  expect(apns.getAcceptedRequests()).toHaveLength(200);
  expect(logLines).toEqual([]);
});

test.each(['goaway', 'resetStream', 'resetConnection'] as const)(
  'a request that meets %s is resent',
  async (action) => {
    const { apns, sender } = await createApnsFixture();
    apns.queueActions(action);

    expect(await sender.send(createMessage())).toEqual(COMPLETED);
    expect(apns.getAcceptedRequests()).toHaveLength(1);
  },
);

test.each(['goaway', 'resetConnection'] as const)(
  'requests that are queued during %s are resent',
  async (action) => {
    const { apns, sender } = await createApnsFixture();
    apns.queueActions(action);

    expect(await sendMessages(sender, 50)).toEqual(Array(50).fill(COMPLETED));
  },
);

test.each(['goaway', 'resetStream', 'resetConnection'] as const)(
  'a repeated %s causes a retry',
  async (action) => {
    const { apns, sender } = await createApnsFixture();
    apns.setDefaultAction(action);

    expect(await sender.send(createMessage())).toEqual(RETRY);
  },
);

test('a connection that was reset while idle is replaced', async () => {
  const { apns, sender } = await createApnsFixture();
  await sender.send(createMessage());
  apns.resetConnections();

  expect(await sender.send(createMessage())).toEqual(COMPLETED);
});

test('a refused connection causes a retry and logs the error code', async () => {
  const { config } = await startApns();
  const server = createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const productionUrl = `https://127.0.0.1:${(server.address() as AddressInfo).port}`;
  await once(server.close(), 'close');
  const { sender, logLines } = createSender({ ...config, productionUrl });

  expect(await sender.send(createMessage())).toEqual(RETRY);
  expect(logLines[0]).toContain('ECONNREFUSED');
});

test('a request on a half-open connection is resent on a new one', async () => {
  const { apns, sender } = await createHalfOpenConnection();

  await sender.send(createMessage());

  await expect.poll(() => apns.requests.map(({ connectionId }) => connectionId)).toEqual([1, 2]);
});

test('an unanswered PING replaces a half-open connection before a request needs it', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const { sender, logLines } = await createHalfOpenConnection();

  vi.advanceTimersByTime(2 * MINUTE_MS);

  expect(await sender.send(createMessage())).toEqual(COMPLETED);
  expect(logLines).toEqual([]);
});

test('an answered PING keeps the connection', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const { apns, sender } = await createApnsFixture();

  for (let minute = 0; minute < 3; minute += 1) {
    await sender.send(createMessage());
    vi.advanceTimersByTime(MINUTE_MS);
  }
  await sender.send(createMessage());

  expect(apns.requests.map(({ connectionId }) => connectionId)).toEqual([1, 1, 1, 1]);
});

test('a server that never responds causes a retry', async () => {
  const { apns, sender } = await createApnsFixture();
  apns.setDefaultAction('stall');

  expect(await sender.send(createMessage())).toEqual(RETRY);
});

test('a send settles within the lease if the device query never completes', async () => {
  const { sender, devices } = await createApnsFixture();
  devices.listByOwner.mockReturnValue(new Promise(() => {}));
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });

  const sending = sender.send(createMessage());
  vi.advanceTimersByTime(PUSH_LEASE_MS - 1);

  expect(await sending).toEqual(RETRY);
});

test('close waits for a send in progress', async () => {
  const { sender } = await createApnsFixture();
  const sending = sender.send(createMessage());

  await sender.close();

  expect(await sending).toEqual(COMPLETED);
});

test('close ends the connections', async () => {
  const { apns, sender } = await createApnsFixture();
  await sender.send(createMessage());

  await sender.close();

  await expect.poll(apns.getOpenConnectionCount).toBe(0);
});

test('a send after close causes a retry', async () => {
  const { sender } = await createApnsFixture();
  await sender.close();

  expect(await sender.send(createMessage())).toEqual(RETRY);
});
