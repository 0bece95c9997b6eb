import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { groupEventsByDay } from './dayGroups';
import type { CachedEvent } from './events';

function createEvent(localTime: string): CachedEvent {
  const createdAt = new Date(localTime).toISOString();
  return {
    id: localTime,
    dotId: 'front',
    createdAt,
    note: null,
    hasPhoto: false,
    read: true,
    reply: null,
  };
}

/** Returns each group as its title and its event count. `times` are newest first. */
function summarizeGroups(times: string[], now: string) {
  const groups = groupEventsByDay(times.map(createEvent), new Date(now));
  return groups.map(({ title, events }) => [title, events.length]);
}

beforeEach(() => {
  vi.stubEnv('TZ', 'America/New_York');
});

afterEach(() => {
  vi.unstubAllEnvs();
});

describe('groupEventsByDay', () => {
  test('returns no group for no events', () => {
    expect(summarizeGroups([], '2026-06-10T12:00-04:00')).toEqual([]);
  });

  test('splits at local midnight', () => {
    const times = ['2026-06-10T00:00:00.000-04:00', '2026-06-09T23:59:59.999-04:00'];

    expect(summarizeGroups(times, '2026-06-10T12:00-04:00')).toEqual([
      ['Today', 1],
      ['Yesterday', 1],
    ]);
  });

  test('does not split at midnight UTC', () => {
    const times = ['2026-06-10T00:30Z', '2026-06-09T23:30Z'];

    expect(summarizeGroups(times, '2026-06-10T01:00Z')).toEqual([['Today', 2]]);
  });

  test('keeps the 23-hour day of the spring change apart from the day before', () => {
    const times = [
      '2026-03-09T00:10-04:00',
      '2026-03-08T23:50-04:00',
      '2026-03-08T00:10-05:00',
      '2026-03-07T23:50-05:00',
    ];

    expect(summarizeGroups(times, '2026-03-09T00:20-04:00')).toEqual([
      ['Today', 1],
      ['Yesterday', 2],
      ['Saturday, March 7', 1],
    ]);
  });

  test('keeps the 25-hour day of the autumn change in one group', () => {
    const times = [
      '2026-11-01T23:50-05:00',
      '2026-11-01T01:30-05:00',
      '2026-11-01T01:30-04:00',
      '2026-11-01T00:10-04:00',
      '2026-10-31T23:50-04:00',
    ];

    expect(summarizeGroups(times, '2026-11-01T23:55-05:00')).toEqual([
      ['Today', 4],
      ['Yesterday', 1],
    ]);
  });

  test('groups a day whose midnight the change skips', () => {
    vi.stubEnv('TZ', 'America/Santiago');
    const times = ['2026-09-06T12:00-03:00', '2026-09-06T01:00-03:00', '2026-09-05T23:59-04:00'];

    expect(summarizeGroups(times, '2026-09-06T13:00-03:00')).toEqual([
      ['Today', 2],
      ['Yesterday', 1],
    ]);
  });

  test('names the year of a day in another year', () => {
    expect(summarizeGroups(['2025-12-24T12:00-05:00'], '2026-01-05T12:00-05:00')).toEqual([
      ['December 24, 2025', 1],
    ]);
  });
});
