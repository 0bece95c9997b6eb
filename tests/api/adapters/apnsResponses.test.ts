import { MINUTE_MS } from '@dingdot/contract/time';
import { describe, expect, test } from 'vitest';

import {
  COMPLETED,
  createApnsFixture,
  createDevice,
  createMessage,
  DEVICE_TOKEN,
  NOW,
  REGISTERED_AT,
} from './apnsFixtures';

describe.each(['Unregistered', 'ExpiredToken'])('410 %s', (reason) => {
  test('deletes the device unless it was registered after the timestamp', async () => {
    const { apns, sender, devices } = await createApnsFixture();
    apns.queueActions({ status: 410, reason, timestamp: NOW.getTime() });

    expect(await sender.send(createMessage())).toEqual(COMPLETED);
    expect(devices.deleteIfStale).toHaveBeenCalledExactlyOnceWith(DEVICE_TOKEN, NOW);
  });
});

describe.each(['BadDeviceToken', 'DeviceTokenNotForTopic'])('400 %s', (reason) => {
  test('keeps the device while no push has been accepted', async () => {
    const { apns, sender, devices } = await createApnsFixture();
    apns.queueActions({ status: 400, reason });

    expect(await sender.send(createMessage())).toEqual(COMPLETED);
    expect(devices.deleteIfStale).not.toHaveBeenCalled();
  });

  test('keeps the device if only the other environment has accepted a push', async () => {
    const { apns, sender, devices } = await createApnsFixture();
    devices.listByOwner.mockResolvedValueOnce([createDevice('bb', 'sandbox')]);
    await sender.send(createMessage());
    apns.queueActions({ status: 400, reason });

    await sender.send(createMessage());

    expect(devices.deleteIfStale).not.toHaveBeenCalled();
  });

  test('deletes the device once its environment has accepted a push', async () => {
    const { apns, sender, devices } = await createApnsFixture();
    await sender.send(createMessage());
    apns.queueActions({ status: 400, reason });

    await sender.send(createMessage());

    expect(devices.deleteIfStale).toHaveBeenCalledExactlyOnceWith(DEVICE_TOKEN, REGISTERED_AT);
  });
});

test.each([
  [400, 'BadCollapseId'],
  [400, 'BadExpirationDate'],
  [400, 'BadMessageId'],
  [400, 'BadPriority'],
  [400, 'DuplicateHeaders'],
  [400, 'InvalidPushType'],
  [400, 'MissingDeviceToken'],
  [400, 'PayloadEmpty'],
  [404, 'BadPath'],
  [405, 'MethodNotAllowed'],
  [413, 'PayloadTooLarge'],
])('%i %s is logged as an error and not retried', async (status, reason) => {
  const { apns, sender, logLines } = await createApnsFixture();
  apns.queueActions({ status, reason });

  expect(await sender.send(createMessage())).toEqual(COMPLETED);
  expect(apns.requests).toHaveLength(1);
  expect(JSON.parse(logLines[0])).toMatchObject({ level: 50, status, reason });
});

test.each([
  [400, 'BadTopic'],
  [400, 'MissingTopic'],
  [400, 'TopicDisallowed'],
  [403, 'InvalidProviderToken'],
  [403, 'MissingProviderToken'],
  [403, 'BadEnvironmentKeyIdInToken'],
  [403, 'BadCertificate'],
  [403, 'BadCertificateEnvironment'],
  [403, 'Forbidden'],
  [404, undefined],
])('%i %s is a configuration fault, retried after a minute', async (status, reason) => {
  const { apns, sender, logLines } = await createApnsFixture();
  apns.queueActions({ status, reason });

  expect(await sender.send(createMessage())).toEqual({ status: 'retry', minDelayMs: MINUTE_MS });
  expect(JSON.parse(logLines[0])).toMatchObject({ level: 50, status });
});

test.each([
  [400, 'IdleTimeout'],
  [403, 'UnrelatedKeyIdInToken'],
  [503, 'Shutdown'],
])('%i %s is resent on a new connection', async (status, reason) => {
  const { apns, sender } = await createApnsFixture();
  apns.queueActions({ status, reason });

  expect(await sender.send(createMessage())).toEqual(COMPLETED);
  expect(apns.requests.map(({ connectionId }) => connectionId)).toEqual([1, 2]);
});

describe('403 ExpiredProviderToken', () => {
  const expiredToken = { status: 403, reason: 'ExpiredProviderToken' };

  test('is resent with a new token', async () => {
    const { apns, sender } = await createApnsFixture();
    apns.queueActions(expiredToken);

    expect(await sender.send(createMessage())).toEqual(COMPLETED);
    const [first, second] = apns.requests;
    expect(second.headers.authorization).not.toBe(first.headers.authorization);
  });

  test('is resent only once', async () => {
    const { apns, sender } = await createApnsFixture();
    apns.setDefaultAction(expiredToken);

    expect(await sender.send(createMessage())).toMatchObject({ status: 'retry' });
    expect(apns.requests).toHaveLength(2);
  });
});

describe.each(['TooManyRequests', 'TooManyProviderTokenUpdates'])('429 %s', (reason) => {
  test('is retried after a delay', async () => {
    const { apns, sender } = await createApnsFixture();
    apns.queueActions({ status: 429, reason });

    expect(await sender.send(createMessage())).toEqual({ status: 'retry', minDelayMs: 5_000 });
  });

  test('keeps the provider token', async () => {
    const { apns, sender } = await createApnsFixture();
    apns.queueActions({ status: 429, reason });
    await sender.send(createMessage());

    await sender.send(createMessage());

    const [first, second] = apns.requests;
    expect(second.headers.authorization).toBe(first.headers.authorization);
  });
});

describe.each([
  [500, 'InternalServerError'],
  [503, 'ServiceUnavailable'],
  [503, 'Shutdown'],
])('%i %s', (status, reason) => {
  test('is resent once without a delay', async () => {
    const { apns, sender } = await createApnsFixture();
    apns.queueActions({ status, reason });

    expect(await sender.send(createMessage())).toEqual(COMPLETED);
  });

  test('is retried after 15 minutes if it repeats', async () => {
    const { apns, sender } = await createApnsFixture();
    apns.setDefaultAction({ status, reason });

    const result = await sender.send(createMessage());

    expect(result).toEqual({ status: 'retry', minDelayMs: 15 * MINUTE_MS });
  });
});
