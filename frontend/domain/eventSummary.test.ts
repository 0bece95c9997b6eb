import { expect, test } from 'vitest';

import { countVisibleEvents, summarizeEvents } from './eventSummary';

const EVENTS = [
  { dotId: 'front', read: false, createdAt: '2026-06-10T12:00:00.000Z' },
  { dotId: 'front', read: true, createdAt: '2026-06-09T12:00:00.000Z' },
  { dotId: 'back', read: false, createdAt: '2026-06-01T12:00:00.000Z' },
];

test.each([
  ['2026-06-10T12:00:00.001Z', 0],
  ['2026-06-09T12:00:00.001Z', 1],
  ['2026-06-09T12:00:00.000Z', 2],
  ['2026-05-01T00:00:00.000Z', 3],
])('the cutoff %s shows %i events', (cutoff, expectedCount) => {
  expect(countVisibleEvents(EVENTS, new Date(cutoff))).toBe(expectedCount);
});

test('no cutoff shows every event', () => {
  expect(countVisibleEvents(EVENTS, null)).toBe(3);
});

test('unread counts cover only the visible events', () => {
  expect(summarizeEvents(EVENTS, 2)).toMatchObject({
    unreadCount: 1,
    unreadCountByDot: new Map([['front', 1]]),
  });
});

test("each dot's events stay newest first", () => {
  expect(summarizeEvents(EVENTS, 3).eventsByDot.get('front')).toEqual(EVENTS.slice(0, 2));
});

test('the last ring time of a dot comes from a hidden event too', () => {
  expect(summarizeEvents(EVENTS, 2).lastRingAtByDot.get('back')).toBe(EVENTS[2].createdAt);
});
