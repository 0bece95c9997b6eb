import { HOUR_MS, type Clock } from '@dingdot/contract/time';

import type { PushMessage } from './pushSender';

/**
 * The outbox retries a message for all of an owner's devices. This cache holds the devices that
 * need no retry, so that one failing device does not make the others chime at every attempt. It is
 * per process: a miss costs one duplicate alert.
 */
export interface DeliveryCache {
  getCompletedTokens(message: PushMessage): string[];
  setCompletedTokens(message: PushMessage, deviceTokens: string[]): void;
}

const MAX_ENTRY_COUNT = 10_000;
/** The outbox stops retrying a message after this time. */
const ENTRY_LIFETIME_MS = HOUR_MS;

function getKey({ eventId, ownerRef, body }: PushMessage): string {
  return eventId ?? `${ownerRef} ${body}`;
}

export function createDeliveryCache(clock: Clock): DeliveryCache {
  const entries = new Map<string, { deviceTokens: string[]; expiresAtMs: number }>();

  return {
    getCompletedTokens(message) {
      const entry = entries.get(getKey(message));
      return entry && clock.now().getTime() < entry.expiresAtMs ? entry.deviceTokens : [];
    },

    setCompletedTokens(message, deviceTokens) {
      const key = getKey(message);
      entries.delete(key);
      if (deviceTokens.length === 0) return;

      entries.set(key, { deviceTokens, expiresAtMs: clock.now().getTime() + ENTRY_LIFETIME_MS });
      const [oldestKey = key] = entries.keys();
      if (entries.size > MAX_ENTRY_COUNT) entries.delete(oldestKey);
    },
  };
}
