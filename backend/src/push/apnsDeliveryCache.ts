import { HOUR_MS, type Clock } from '@dingdot/contract/time';

import type { PushMessage } from './pushSender';

/**
 * The outbox retries a message for all of an owner's devices. This cache holds the devices that
 * need no retry, so that one failing device does not make the others chime at every attempt. It is
 * per process: a miss costs one duplicate alert.
 */
interface DeliveryCache {
  hasDevice(message: PushMessage, deviceToken: string): boolean;
  addDevice(message: PushMessage, deviceToken: string): void;
  deleteMessage(message: PushMessage): void;
}

const MAX_ENTRY_COUNT = 10_000;
/** The outbox stops retrying a message after this time. */
const ENTRY_LIFETIME_MS = HOUR_MS;

function getMessageKey({ eventId, ownerRef, body }: PushMessage): string {
  return eventId ?? `${ownerRef} ${body}`;
}

export function createDeliveryCache(clock: Clock): DeliveryCache {
  const entries = new Map<string, { deviceTokens: string[]; expiresAtMs: number }>();

  function getDeviceTokens(message: PushMessage): string[] {
    const entry = entries.get(getMessageKey(message));
    return entry && clock.now().getTime() < entry.expiresAtMs ? entry.deviceTokens : [];
  }

  return {
    hasDevice: (message, deviceToken) => getDeviceTokens(message).includes(deviceToken),

    addDevice(message, deviceToken) {
      entries.set(getMessageKey(message), {
        deviceTokens: [...getDeviceTokens(message), deviceToken],
        expiresAtMs: clock.now().getTime() + ENTRY_LIFETIME_MS,
      });
      // A Map iterates in insertion order, so this evicts the oldest entries.
      for (const key of entries.keys()) {
        if (entries.size <= MAX_ENTRY_COUNT) break;
        entries.delete(key);
      }
    },

    deleteMessage(message) {
      entries.delete(getMessageKey(message));
    },
  };
}
