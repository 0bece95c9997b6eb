import { randomUUID } from 'node:crypto';

import { OwnerNotFoundError } from '@dingdot/backend/core/store';
import { buildNewRing } from '@dingdot/backend/rings/newRing';
import { createTokenService } from '@dingdot/backend/tokens/tokenService';
import { createMemoryStore } from '@dingdot/dev/backend/memory/memoryStore';
import { describe, expect } from 'vitest';

import { test as baseTest } from './support/fixtures';

function getTime(seconds: number) {
  return new Date(Date.UTC(2027, 0, 1, 0, 0, seconds));
}

describe.each(['PostgreSQL', 'memory'])('%s store', (kind) => {
  const test = baseTest.extend({
    subject: async ({ store: postgresStore }, use) => {
      const store = kind === 'memory' ? createMemoryStore() : postgresStore;
      const ownerId = randomUUID();
      await store.owners.insert({
        id: ownerId,
        tokenHash: 'hash',
        tier: 'free',
        downgradedAt: null,
        muteSchedule: null,
        lastChangeAt: null,
        revision: 0,
      });
      const tokenService = createTokenService({ store, clock: { now: () => getTime(0) } });
      const { token, dotId } = (
        await tokenService.createToken(ownerId, {
          dotId: randomUUID(),
          label: 'Front',
          notesAllowed: true,
          photosAllowed: false,
        })
      ).record;

      async function buildRing(seconds, content = {}) {
        return buildNewRing(
          await store.rings.findContext({ token }),
          { token, hasPhoto: false, ...content },
          getTime(seconds),
        );
      }
      async function insertRing(seconds, content = {}) {
        const ring = await buildRing(seconds, content);
        await store.rings.insertIfUnchanged(ring);
        return ring.event.id;
      }
      await use({ ...store, ownerId, token, dotId, buildRing, insertRing });
    },
  });

  test('locking an unknown owner rejects', async ({ subject }) => {
    await expect(subject.withOwnerLock(randomUUID(), async () => {})).rejects.toThrow(
      OwnerNotFoundError,
    );
  });

  test('linking an unknown owner to a subscription rejects', async ({ subject }) => {
    await expect(subject.subscriptions.linkOwner('Sandbox:1', randomUUID())).rejects.toThrow(
      OwnerNotFoundError,
    );
  });

  test('a ring is not stored if the owner was locked since its context was read', async ({
    subject,
  }) => {
    const ring = await subject.buildRing(1);
    await subject.withOwnerLock(subject.ownerId, async () => {});

    expect(await subject.rings.insertIfUnchanged(ring)).toBe(false);
    expect(await subject.events.find(ring.event.id)).toBeNull();
  });

  test('of two rings built on one context, one is stored', async ({ subject }) => {
    const rings = [await subject.buildRing(1), await subject.buildRing(2)];

    const results = await Promise.all(rings.map((ring) => subject.rings.insertIfUnchanged(ring)));

    expect(results.sort()).toEqual([false, true]);
  });

  test('the context reflects a stored ring', async ({ subject }) => {
    const eventId = await subject.insertRing(1, { note: 'Parcel', idempotencyKey: 'key' });

    expect(
      await subject.rings.findContext({ token: subject.token, idempotencyKey: 'key' }),
    ).toMatchObject({
      recentRingTimes: [getTime(1)],
      lastChangeAt: getTime(1),
      previousReceipt: { eventId, noteAccepted: true, photoAccepted: false },
    });
  });

  test('changes merge events and tombstones by updatedAt', async ({ subject }) => {
    const ids = [
      await subject.insertRing(1),
      await subject.insertRing(2),
      await subject.insertRing(4),
    ];
    await subject.events.replaceWithTombstones(subject.ownerId, [
      { id: ids[0], updatedAt: getTime(3) },
    ]);

    expect(await subject.events.listChanges(subject.ownerId, getTime(1), 2)).toMatchObject([
      { id: ids[1], deleted: false },
      { id: ids[0], deleted: true },
    ]);
  });

  test('the unread count follows repeated reads, unreads and deletions', async ({ subject }) => {
    const { events, ownerId } = subject;
    const ids = [
      await subject.insertRing(1),
      await subject.insertRing(2),
      await subject.insertRing(3),
    ];
    const counts = [];

    for (const changeEvents of [
      () => events.update(ownerId, [{ id: ids[0], updatedAt: getTime(4) }], { read: true }),
      () => events.update(ownerId, [{ id: ids[0], updatedAt: getTime(5) }], { read: true }),
      () => events.update(ownerId, [{ id: ids[1], updatedAt: getTime(6) }], { read: true }),
      () => events.update(ownerId, [{ id: ids[1], updatedAt: getTime(7) }], { read: false }),
      () => events.replaceWithTombstones(ownerId, [{ id: ids[0], updatedAt: getTime(8) }]),
      () => events.replaceWithTombstones(ownerId, [{ id: ids[2], updatedAt: getTime(9) }]),
    ]) {
      await changeEvents();
      counts.push(await events.countUnread({ ownerId, createdFrom: null }));
    }

    expect(counts).toEqual([2, 2, 1, 2, 2, 1]);
  });

  test('createdFrom of the unread count is inclusive', async ({ subject }) => {
    await subject.insertRing(1);
    await subject.insertRing(2);

    expect(
      await subject.events.countUnread({ ownerId: subject.ownerId, createdFrom: getTime(2) }),
    ).toBe(1);
  });

  test('concurrent leases return each due push once', async ({ subject }) => {
    const ids = [await subject.insertRing(1), await subject.insertRing(2)];
    const query = { now: getTime(10), leaseUntil: getTime(15), limit: 1 };

    const leases = await Promise.all([1, 2, 3].map(() => subject.pushes.leaseDue(query)));

    expect(
      leases
        .flat()
        .map(({ id }) => id)
        .sort(),
    ).toEqual(ids.sort());
  });

  test('deleting an event deletes its pending push', async ({ subject }) => {
    await subject.events.replaceWithTombstones(subject.ownerId, [
      { id: await subject.insertRing(1), updatedAt: getTime(2) },
    ]);

    expect(
      await subject.pushes.leaseDue({ now: getTime(10), leaseUntil: getTime(15), limit: 1 }),
    ).toEqual([]);
  });

  test.for([
    ['before', 4, 0],
    ['after', 6, 1],
  ])(
    'deleteIfStale on a device registered %s the invalidation',
    async ([, seconds, expectedCount], { subject }) => {
      const { devices, ownerId } = subject;
      await devices.save({
        deviceToken: 'ab',
        ownerId,
        environment: 'sandbox',
        registeredAt: getTime(seconds),
      });

      await devices.deleteIfStale('ab', getTime(5));

      expect(await devices.listByOwner(ownerId)).toHaveLength(expectedCount);
    },
  );

  test('a free owner is listed for the purge by its oldest event', async ({ subject }) => {
    await subject.insertRing(2);
    const listIds = (seconds) =>
      subject.owners.listFreeIdsWithOldEvents({ createdUntil: getTime(seconds), limit: 10 });

    expect([await listIds(1), await listIds(2)]).toEqual([[], [subject.ownerId]]);
  });

  test('deleting an owner deletes its tokens and events', async ({ subject }) => {
    const eventId = await subject.insertRing(1);

    await subject.owners.delete(subject.ownerId);

    expect([await subject.tokens.find(subject.token), await subject.events.find(eventId)]).toEqual([
      null,
      null,
    ]);
  });
});
