import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@dingdot/contract/time';
import { describe, expect, vi } from 'vitest';

import { test } from '../support/fixtures';

const POLL_OPTIONS = { timeout: 10_000 };

function waitForPush(backend, eventId) {
  return vi.waitUntil(
    () => backend.pushSender.messages.find((push) => push.eventId === eventId),
    POLL_OPTIONS,
  );
}

async function ringForPush(backend, dot, payload = {}) {
  return waitForPush(backend, await backend.createEvent(dot, payload));
}

describe('content', () => {
  test('a ring is pushed with the dot name, the note and its ids', async ({ backend, dot }) => {
    const eventId = await backend.createEvent(dot, { note: 'Parcel' });

    expect(await waitForPush(backend, eventId)).toEqual({
      ownerRef: dot.ownerRef,
      title: 'Front',
      body: 'Parcel',
      eventId,
      dotId: dot.dotId,
      badgeCount: 1,
      isMuted: false,
    });
  });

  test('a blank note gives the default body', async ({ backend, dot }) => {
    expect((await ringForPush(backend, dot, { note: ' ' })).body).toBe('Someone is at the door');
  });

  test('the body is the first 80 characters of the note', async ({ backend, dot }) => {
    expect((await ringForPush(backend, dot, { note: '👍🏽'.repeat(81) })).body).toBe('👍🏽'.repeat(80));
  });

  test('a ring in quiet hours is pushed muted', async ({ backend, owner, dot }) => {
    await owner.sendRequest('PUT', '/preferences', {
      muteSchedule: { start: '20:00', end: '07:00', timeZone: 'Asia/Tokyo' },
    });

    expect((await ringForPush(backend, dot)).isMuted).toBe(true);
  });
});

describe('badge', () => {
  test('on free, it leaves out unread events older than 7 days', async ({ backend, dot }) => {
    await backend.createEvent(dot);
    backend.clock.advance(7 * DAY_MS);

    expect((await ringForPush(backend, dot)).badgeCount).toBe(1);
  });

  test('on Premium, it counts unread events of any age', async ({ backend, photoDot }) => {
    await backend.createEvent(photoDot);
    backend.clock.advance(7 * DAY_MS);

    expect((await ringForPush(backend, photoDot)).badgeCount).toBe(2);
  });
});

describe('retries', () => {
  /** Closing waits for the first attempt and stops the periodic job, so the test drives retries. */
  async function completeFirstAttempt(backend, dot, result) {
    backend.pushSender.queuedResults.push(result);
    await backend.sendRing(dot);
    await backend.app.close();
  }

  async function countAttemptsAfter(backend, durationMs) {
    backend.clock.advance(durationMs);
    await backend.retryPushes();
    return backend.pushSender.messages.length;
  }

  test('a completed push is not repeated', async ({ backend, dot }) => {
    await completeFirstAttempt(backend, dot, { status: 'completed' });

    expect(await countAttemptsAfter(backend, MINUTE_MS)).toBe(1);
  });

  test('an unconfirmed push is due again after 5 s', async ({ backend, dot }) => {
    await completeFirstAttempt(backend, dot, new Error('connection lost'));

    expect(await countAttemptsAfter(backend, 5 * SECOND_MS - 1)).toBe(1);
    expect(await countAttemptsAfter(backend, 1)).toBe(2);
  });

  test("a retry waits for the sender's minimum delay", async ({ backend, dot }) => {
    await completeFirstAttempt(backend, dot, { status: 'retry', minDelayMs: 15 * MINUTE_MS });

    expect(await countAttemptsAfter(backend, 15 * MINUTE_MS - 1)).toBe(1);
    expect(await countAttemptsAfter(backend, 1)).toBe(2);
  });

  test('after an hour, the push is logged as failed and not sent', async ({ backend, dot }) => {
    await completeFirstAttempt(backend, dot, new Error('connection lost'));

    expect(await countAttemptsAfter(backend, HOUR_MS)).toBe(1);
    expect(backend.logLines.at(-1)).toContain('Push failed');
  });

  test('the periodic job retries by itself', async ({ backend, dot }) => {
    backend.pushSender.queuedResults.push(new Error('connection lost'));
    await ringForPush(backend, dot);

    backend.clock.advance(5 * SECOND_MS);

    await expect.poll(() => backend.pushSender.messages, POLL_OPTIONS).toHaveLength(2);
  });

  test('a failed push leaves the event in the log', async ({ backend, owner, dot }) => {
    backend.pushSender.queuedResults.push(new Error('connection lost'));

    await ringForPush(backend, dot);

    expect(await owner.listEvents()).toMatchObject([{ read: false }]);
  });
});
