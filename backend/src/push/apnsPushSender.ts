import type { ApnsEnvironment } from '@dingdot/contract/push';
import { HOUR_MS, SECOND_MS, type Clock } from '@dingdot/contract/time';

import type { Logger } from '../core/logger';
import type { Device, DeviceRepository } from '../owners/deviceRepository';
import { createApnsClient, type ApnsClient, type ApnsNotification } from './apnsClient';
import { createDeliveryCache } from './apnsDeliveryCache';
import { createApnsPayload } from './apnsPayload';
import { createProviderTokenCache, type ApnsCredentials } from './apnsProviderToken';
import { classifyResponse } from './apnsResponse';
import { PUSH_LEASE_MS, type PushMessage, type PushResult, type PushSender } from './pushSender';

interface ApnsPushSenderOptions {
  config: ApnsCredentials & { bundleId: string; productionUrl: string; sandboxUrl: string };
  devices: DeviceRepository;
  clock: Clock;
  logger: Logger;
}

interface ApnsPushSender extends PushSender {
  /** Waits for the sends in progress, then closes the connections. */
  close(): Promise<void>;
}

/** How long APNs stores a notification for an offline device. */
const EXPIRATION_MS = HOUR_MS;
/** Leaves the outbox time to record the result before its lease ends. */
const SEND_TIMEOUT_MS = PUSH_LEASE_MS - SECOND_MS / 2;

function applyTimeout(sending: Promise<PushResult>): Promise<PushResult> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve({ status: 'retry', minDelayMs: 0 }), SEND_TIMEOUT_MS);
    sending.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}

export function createApnsPushSender(options: ApnsPushSenderOptions): ApnsPushSender {
  const { config, devices, clock, logger } = options;
  const providerTokens = createProviderTokenCache(config, clock);
  const clients: Record<ApnsEnvironment, ApnsClient> = {
    production: createApnsClient(config.productionUrl, providerTokens, logger),
    sandbox: createApnsClient(config.sandboxUrl, providerTokens, logger),
  };
  const deliveryCache = createDeliveryCache(clock);
  const pendingSends = new Set<Promise<PushResult>>();

  function createNotification(message: PushMessage): ApnsNotification {
    return {
      headers: {
        'apns-topic': config.bundleId,
        'apns-push-type': 'alert',
        'apns-expiration': Math.floor((clock.now().getTime() + EXPIRATION_MS) / SECOND_MS),
        'apns-collapse-id': message.eventId ?? undefined,
      },
      payload: createApnsPayload(message),
    };
  }

  /** Resolves with the delay before a retry in milliseconds, or null if `device` needs none. */
  async function sendToDevice(device: Device, notification: ApnsNotification) {
    const { deviceToken, environment, registeredAt } = device;
    const client = clients[environment];
    const response = await client.sendNotification(deviceToken, notification);
    const outcome = classifyResponse(response);
    const logFields = { environment, status: response?.status, reason: response?.reason };

    switch (outcome.kind) {
      case 'accepted':
        return null;
      case 'unregistered':
        logger.info(logFields, 'APNs reported an unregistered device');
        await devices.deleteIfStale(deviceToken, new Date(response?.timestamp ?? registeredAt));
        return null;
      case 'badDeviceToken':
        logger.warn(logFields, 'APNs refused a device token');
        // A wrong BUNDLE_ID or APNs URL gives this response for every device.
        if (client.isConfigurationConfirmed()) {
          await devices.deleteIfStale(deviceToken, registeredAt);
        }
        return null;
      case 'malformed':
        logger.error(logFields, 'APNs refused a malformed request');
        return null;
      case 'misconfigured':
        logger.error(logFields, 'APNs refused the configuration; check APNS_* and BUNDLE_ID');
        return outcome.retryDelayMs;
      case 'transient':
        logger.warn(logFields, 'APNs request failed temporarily');
        return outcome.retryDelayMs;
    }
  }

  async function sendToOwner(message: PushMessage): Promise<PushResult> {
    const ownerDevices = await devices.listByOwner(message.ownerRef);
    const notification = createNotification(message);
    const retryDelaysMs: number[] = [];

    await Promise.all(
      ownerDevices.map(async (device) => {
        if (deliveryCache.hasDevice(message, device.deviceToken)) return;
        const retryDelayMs = await sendToDevice(device, notification);
        if (retryDelayMs === null) deliveryCache.addDevice(message, device.deviceToken);
        else retryDelaysMs.push(retryDelayMs);
      }),
    );

    // The shortest delay applies, so that a misconfigured device does not delay a reachable one.
    return retryDelaysMs.length === 0
      ? { status: 'completed' }
      : { status: 'retry', minDelayMs: Math.min(...retryDelaysMs) };
  }

  return {
    async send(message) {
      const sending = applyTimeout(sendToOwner(message));
      pendingSends.add(sending);
      const result = await sending.finally(() => pendingSends.delete(sending));
      if (result.status === 'completed') deliveryCache.deleteMessage(message);
      return result;
    },

    async close() {
      await Promise.allSettled(pendingSends);
      for (const client of Object.values(clients)) client.close();
    },
  };
}
