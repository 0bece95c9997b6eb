import { RING_CATEGORY, RING_SOUND_FILE, type RingPushData } from '@dingdot/contract/push';
import { countCharacters, truncateText } from '@dingdot/contract/text';

import type { PushMessage } from './pushSender';

const MAX_PAYLOAD_BYTES = 4_096;

function serializePayload({ title, body, eventId, dotId, badgeCount, isMuted }: PushMessage) {
  const ringData: RingPushData | null = eventId && dotId ? { eventId, dotId } : null;
  const sound = ringData ? RING_SOUND_FILE : 'default';
  const interruptionLevel = ringData ? 'time-sensitive' : 'active';

  return JSON.stringify({
    aps: {
      alert: { title, body },
      sound: isMuted ? undefined : sound,
      badge: badgeCount,
      'thread-id': ringData?.dotId,
      category: ringData ? RING_CATEGORY : undefined,
      'interruption-level': isMuted ? 'passive' : interruptionLevel,
    },
    // expo-notifications reads a remote notification's data only from this key.
    body: ringData ?? undefined,
  });
}

/** Returns the size of `text` inside a JSON string, with its escape sequences. */
function countJsonBytes(text: string): number {
  return Buffer.byteLength(JSON.stringify(text)) - '""'.length;
}

/**
 * Removes at least `excessBytes` from the end of `text`, but keeps the first code point. It cuts
 * inside a grapheme cluster only if the first one does not fit.
 */
function shortenText(text: string, excessBytes: number): string {
  let remainingBytes = countJsonBytes(text) - excessBytes;
  let prefix = '';
  for (const codePoint of text) {
    remainingBytes -= countJsonBytes(codePoint);
    if (remainingBytes < 0 && prefix !== '') break;
    prefix += codePoint;
  }

  const characterCount = countCharacters(prefix);
  const endsAtBoundary = truncateText(text, characterCount) === prefix;
  return endsAtBoundary || characterCount === 1 ? prefix : truncateText(text, characterCount - 1);
}

/** Returns the JSON payload, with the body and then the title shortened to fit APNs's limit. */
export function createApnsPayload(message: PushMessage): string {
  let shortenedMessage = message;
  for (const field of ['body', 'title'] as const) {
    const payload = serializePayload(shortenedMessage);
    const excessBytes = Buffer.byteLength(payload) - MAX_PAYLOAD_BYTES;
    if (excessBytes <= 0) return payload;
    shortenedMessage = { ...shortenedMessage, [field]: shortenText(message[field], excessBytes) };
  }
  return serializePayload(shortenedMessage);
}
