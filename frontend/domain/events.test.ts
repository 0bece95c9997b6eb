import { describe, expect, test } from 'vitest';

import { applyEventChanges, EMPTY_EVENT_CACHE, queueReadRequest } from './events';

function buildEvent(id: string, minute: number, fields = {}) {
  const createdAt = new Date(Date.UTC(2026, 5, 10, 12, minute)).toISOString();
  const defaults = { dotId: 'front', note: null, hasPhoto: false, read: false, reply: null };
  return { id, createdAt, ...defaults, ...fields };
}

const getIds = (events) => events.map(({ id }) => id);

describe('applyEventChanges', () => {
  test('changes in any order are merged newest first', () => {
    const cached = [buildEvent('d', 4), buildEvent('b', 2)];
    const changes = [buildEvent('c', 3), buildEvent('a', 1), buildEvent('e', 5)];

    expect(getIds(applyEventChanges(cached, changes))).toEqual(['e', 'd', 'c', 'b', 'a']);
  });

  test('events with the same time have one order on every device', () => {
    const [first, second] = [buildEvent('a', 1), buildEvent('b', 1)];

    expect(applyEventChanges([first], [second])).toEqual(applyEventChanges([second], [first]));
  });

  test('the last change of an event replaces the cached one', () => {
    const changes = [buildEvent('a', 1), buildEvent('a', 1, { read: true })];

    expect(applyEventChanges([buildEvent('a', 1)], changes)).toEqual([changes[1]]);
  });

  test('a tombstone removes its event', () => {
    const cached = [buildEvent('b', 2), buildEvent('a', 1)];

    expect(getIds(applyEventChanges(cached, [{ id: 'b', deleted: true }]))).toEqual(['a']);
  });

  test('an unchanged event keeps its identity', () => {
    const cached = [buildEvent('a', 1)];

    expect(applyEventChanges(cached, [buildEvent('b', 2)])[1]).toBe(cached[0]);
  });

  test('the token and the owner reference are not cached', () => {
    const change = buildEvent('a', 1, { token: 'secret', ownerRef: 'owner', deleted: false });

    expect(applyEventChanges([], [change])).toEqual([buildEvent('a', 1)]);
  });
});

describe('queueReadRequest', () => {
  const events = [buildEvent('c', 3), buildEvent('b', 2, { dotId: 'back' }), buildEvent('a', 1)];
  const cache = { ...EMPTY_EVENT_CACHE, events };
  const getReadIds = (request) =>
    getIds(queueReadRequest(cache, request).events.filter(({ read }) => read));

  test('a request for one event marks only that event', () => {
    expect(getReadIds({ eventId: 'b' })).toEqual(['b']);
  });

  test('a request for all events includes its boundary and spares newer events', () => {
    expect(getReadIds({ createdBefore: events[1].createdAt })).toEqual(['b', 'a']);
  });

  test("a request for one dot spares other dots' events", () => {
    expect(getReadIds({ createdBefore: events[0].createdAt, dotId: 'front' })).toEqual(['c', 'a']);
  });

  test('requests are queued in order', () => {
    const queued = queueReadRequest(queueReadRequest(cache, { eventId: 'a' }), { eventId: 'b' });

    expect(queued.pendingReads).toEqual([{ eventId: 'a' }, { eventId: 'b' }]);
  });
});
