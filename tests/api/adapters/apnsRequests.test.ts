import { MINUTE_MS } from '@dingdot/contract/time';
import { describe, expect, test } from 'vitest';

import {
  COMPLETED,
  createApnsFixture,
  createDevice,
  createMessage,
  DEVICE_TOKEN,
  NOW,
} from './apnsFixtures';

describe('requests', () => {
  test('a ring is posted with its topic, collapse id and one-hour expiration', async () => {
    const { apns, sender } = await createApnsFixture();
    const message = createMessage();

    expect(await sender.send(message)).toEqual(COMPLETED);

    expect(apns.requests[0].headers).toMatchObject({
      ':path': `/3/device/${DEVICE_TOKEN}`,
      'apns-topic': 'app.dingdot',
      'apns-push-type': 'alert',
      'apns-collapse-id': message.eventId,
      'apns-expiration': String(NOW.getTime() / 1000 + 3600),
    });
  });

  test('an account notice has no collapse id', async () => {
    const { apns, sender } = await createApnsFixture();

    await sender.send(createMessage({ eventId: null, dotId: null }));

    expect(apns.requests[0].headers).not.toHaveProperty('apns-collapse-id');
  });

  test('text outside ASCII arrives unchanged', async () => {
    const { apns, sender } = await createApnsFixture();

    await sender.send(createMessage({ title: 'Tür', body: '荷物 📦' }));

    expect(apns.requests[0].payload.aps.alert).toEqual({ title: 'Tür', body: '荷物 📦' });
  });

  test('each device is sent to in its own environment', async () => {
    const { apns, sender, devices } = await createApnsFixture();
    devices.listByOwner.mockResolvedValue([createDevice('aa'), createDevice('bb', 'sandbox')]);

    await sender.send(createMessage());

    const targets = apns.requests.map((request) => `${request.deviceToken} ${request.environment}`);
    expect(targets.sort()).toEqual(['aa production', 'bb sandbox']);
  });

  test('a message for an owner without devices is completed', async () => {
    const { sender, devices } = await createApnsFixture();
    devices.listByOwner.mockResolvedValue([]);

    expect(await sender.send(createMessage())).toEqual(COMPLETED);
  });

  test('logs contain no token and no text', async () => {
    const { apns, sender, logLines } = await createApnsFixture();
    apns.queueActions('resetStream', { status: 400, reason: 'BadDeviceToken' });

    await sender.send(createMessage());

    const providerToken = apns.requests[0].headers.authorization!.replace('bearer ', '');
    expect(logLines).toHaveLength(2);
    expect(logLines.join()).not.toMatch(RegExp(`${DEVICE_TOKEN}|${providerToken}|Front|Parcel`));
  });
});

describe('provider token', () => {
  test.each([
    { minutes: 20, tokenCount: 1 },
    { minutes: 55, tokenCount: 2 },
  ])('sends $minutes minutes apart use $tokenCount tokens', async ({ minutes, tokenCount }) => {
    const { apns, sender, clock } = await createApnsFixture();
    await sender.send(createMessage());
    clock.now.mockReturnValue(new Date(NOW.getTime() + minutes * MINUTE_MS));

    await sender.send(createMessage());

    const tokens = apns.getAcceptedRequests().map(({ headers }) => headers.authorization);
    expect(new Set(tokens).size).toBe(tokenCount);
  });

  test('concurrent requests with an expired token share one new token', async () => {
    const { apns, sender } = await createApnsFixture();
    await sender.send(createMessage());
    apns.queueActions(...Array(5).fill({ status: 403, reason: 'ExpiredProviderToken' }));

    await Promise.all(Array.from({ length: 5 }, () => sender.send(createMessage())));

    expect(new Set(apns.requests.map(({ headers }) => headers.authorization)).size).toBe(2);
  });
});

describe('several devices', () => {
  async function createPartialFailure() {
    const fixture = await createApnsFixture();
    fixture.devices.listByOwner.mockResolvedValue([createDevice('aa'), createDevice('bb')]);
    fixture.apns.setDeviceAction('bb', { status: 403, reason: 'BadEnvironmentKeyIdInToken' });
    return fixture;
  }

  test('one failing device causes a retry', async () => {
    const { sender } = await createPartialFailure();

    expect(await sender.send(createMessage())).toMatchObject({ status: 'retry' });
  });

  test('a retry skips the devices that accepted the message', async () => {
    const { apns, sender } = await createPartialFailure();
    const message = createMessage();
    await sender.send(message);

    await sender.send(message);

    expect(apns.requests.map(({ deviceToken }) => deviceToken).sort()).toEqual(['aa', 'bb', 'bb']);
  });

  test('the shortest retry delay applies', async () => {
    const { apns, sender } = await createPartialFailure();
    apns.setDeviceAction('aa', 'resetStream');

    expect(await sender.send(createMessage())).toEqual({ status: 'retry', minDelayMs: 0 });
  });

  test('a notice that repeats a completed one is delivered again', async () => {
    const { apns, sender } = await createApnsFixture();
    const notice = createMessage({ eventId: null, dotId: null });
    await sender.send(notice);

    await sender.send(notice);

    expect(apns.requests).toHaveLength(2);
  });
});
