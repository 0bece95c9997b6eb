import { createApnsPayload } from '@dingdot/backend/push/apnsPayload';
import type { PushMessage } from '@dingdot/backend/push/pushSender';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

const RING: PushMessage = {
  ownerRef: 'owner',
  title: 'Front',
  body: 'Parcel',
  eventId: 'event-id',
  dotId: 'dot-id',
  badgeCount: 3,
  isMuted: false,
};
const NOTICE = { ...RING, eventId: null, dotId: null };

function parsePayload(message: PushMessage) {
  return JSON.parse(createApnsPayload(message));
}

test('a ring has the chime, the reply category and its ids', () => {
  expect(parsePayload(RING)).toEqual({
    aps: {
      alert: { title: 'Front', body: 'Parcel' },
      sound: 'chime.wav',
      badge: 3,
      'thread-id': 'dot-id',
      category: 'ring',
      'interruption-level': 'time-sensitive',
    },
    body: { eventId: 'event-id', dotId: 'dot-id' },
  });
});

test('an account notice has the default sound and no ring data', () => {
  expect(parsePayload(NOTICE)).toEqual({
    aps: {
      alert: { title: 'Front', body: 'Parcel' },
      sound: 'default',
      badge: 3,
      'interruption-level': 'active',
    },
  });
});

test.each([
  ['ring', RING],
  ['notice', NOTICE],
])('a muted %s is passive and has no sound', (_name, message) => {
  const { aps } = parsePayload({ ...message, isMuted: true });

  expect(aps['interruption-level']).toBe('passive');
  expect(aps).not.toHaveProperty('sound');
});

describe('size limit', () => {
  test('a long body is shortened to exactly 4,096 bytes', () => {
    expect(createApnsPayload({ ...RING, body: 'a'.repeat(5_000) })).toHaveLength(4_096);
  });

  test('the title stays whole if shortening the body is enough', () => {
    const title = 'b'.repeat(3_000);

    expect(parsePayload({ ...RING, title, body: 'a'.repeat(3_000) }).aps.alert.title).toBe(title);
  });

  test('the body keeps one code point before the title is shortened', () => {
    const { alert } = parsePayload({ ...RING, title: 'b'.repeat(5_000), body: '📦 Parcel' }).aps;

    expect(alert).toEqual({ title: expect.stringMatching(/^b{3000,4096}$/), body: '📦' });
  });

  test('a body is cut between grapheme clusters', () => {
    const { alert } = parsePayload({ ...RING, body: '👨‍👩‍👧‍👦'.repeat(200) }).aps;

    expect(alert.body).toMatch(/^(👨‍👩‍👧‍👦)+$/);
  });

  test('one oversized grapheme cluster is cut between code points', () => {
    const { alert } = parsePayload({ ...RING, body: `e${'\u0301'.repeat(5_000)}` }).aps;

    expect(alert.body).toMatch(/^e\u0301{1000,}$/);
  });

  test('any title and body give non-empty prefixes within 4,096 bytes', () => {
    const textArbitrary = fc
      .tuple(fc.string({ unit: 'binary', minLength: 1 }), fc.integer({ min: 1, max: 500 }))
      .map(([text, count]) => `${text}"`.repeat(count));
    const property = fc.property(textArbitrary, textArbitrary, (title, body) => {
      const payload = createApnsPayload({ ...RING, title, body });
      const { alert } = JSON.parse(payload).aps;

      expect(Buffer.byteLength(payload)).toBeLessThanOrEqual(4_096);
      expect(alert.title !== '' && title.startsWith(alert.title)).toBe(true);
      expect(alert.body !== '' && body.startsWith(alert.body)).toBe(true);
    });

    fc.assert(property, { seed: 4_096 });
  });
});
