import { describe, expect, test } from 'vitest';

import { findUnsyncedDotIds, planCloudWrites, refreshDots } from './dotCache';
import { advanceLastRing, convertDotToRecord, convertTokenToDot, mergeDots } from './dots';

const TOKEN = {
  token: 'abc',
  dotId: 'front',
  label: 'Front',
  active: true,
  pausedByDowngrade: false,
  notesAllowed: true,
  photosAllowed: false,
  version: 1,
  ringUrl: 'https://ring.example.com/r/abc',
  dotCreatedAt: '2026-06-02T00:00:00.000Z',
};
const DOT = convertTokenToDot(TOKEN, { locationLabel: 'Street', lastRingAt: null });
const RECORD = convertDotToRecord(DOT);
const MOVED_DOT = { ...DOT, locationLabel: 'Garden' };
const RING_TIME = '2026-06-10T00:00:00.000Z';

const buildCache = (dots, unsyncedDotIds = []) => ({ dots, unsyncedDotIds });

describe('mergeDots', () => {
  test('the token overrides the record, which supplies the location label', () => {
    const token = { ...TOKEN, label: 'Shop', active: false, notesAllowed: false, version: 2 };

    expect(mergeDots([RECORD], [token])).toMatchObject([
      {
        name: 'Shop',
        status: 'paused',
        acceptNotes: false,
        tokenVersion: 2,
        locationLabel: 'Street',
      },
    ]);
  });

  test('a token without a record is a dot', () => {
    expect(mergeDots([], [TOKEN])).toMatchObject([{ name: 'Front', status: 'active' }]);
  });

  test('a record without a token needs a code', () => {
    expect(mergeDots([RECORD], [])).toMatchObject([{ status: 'needsCode', ringUrl: null }]);
  });

  test('dots are ordered oldest first', () => {
    const olderRecord = { ...RECORD, id: 'back', createdAt: '2026-06-01T00:00:00.000Z' };

    expect(mergeDots([olderRecord], [TOKEN]).map(({ id }) => id)).toEqual(['back', 'front']);
  });
});

describe('advanceLastRing', () => {
  test('an earlier ring does not replace a later one', () => {
    const dot = advanceLastRing(advanceLastRing(DOT, RING_TIME), '2026-06-09T00:00:00.000Z');

    expect(dot.lastRingAt).toBe(RING_TIME);
  });
});

describe('refreshDots', () => {
  test("another device's edit replaces the cached one", () => {
    expect(refreshDots(buildCache([MOVED_DOT]), [RECORD], [TOKEN])).toEqual([DOT]);
  });

  test('an unsynced edit overrides iCloud', () => {
    expect(refreshDots(buildCache([MOVED_DOT], ['front']), [RECORD], [TOKEN])).toEqual([MOVED_DOT]);
  });

  test('an unsynced deletion hides the record', () => {
    expect(refreshDots(buildCache([], ['front']), [RECORD], [])).toEqual([]);
  });

  test('a record that iCloud lost comes from the cache', () => {
    expect(refreshDots(buildCache([DOT]), [], [TOKEN])).toEqual([DOT]);
  });

  test('a cached dot with neither record nor token is dropped', () => {
    expect(refreshDots(buildCache([DOT]), [], [])).toEqual([]);
  });

  test('a failed iCloud read drops no dot', () => {
    expect(refreshDots(buildCache([DOT]), null, [])).toMatchObject([{ locationLabel: 'Street' }]);
  });
});

describe('planCloudWrites', () => {
  test('a current record needs no write', () => {
    expect(planCloudWrites(buildCache([DOT], ['front']), [RECORD])).toEqual([]);
  });

  test('an outdated record is saved', () => {
    expect(planCloudWrites(buildCache([advanceLastRing(DOT, RING_TIME)]), [RECORD])).toEqual([
      { type: 'save', record: { ...RECORD, lastRingAt: RING_TIME } },
    ]);
  });

  test("another device's dot is created only if absent", () => {
    expect(planCloudWrites(buildCache([DOT]), [])).toEqual([{ type: 'create', record: RECORD }]);
  });

  test('an unedited dot without a token is not written', () => {
    expect(planCloudWrites(buildCache(mergeDots([RECORD], [])), [RECORD])).toEqual([]);
  });

  test('a dot that this device deleted is deleted', () => {
    expect(planCloudWrites(buildCache([], ['front']), [RECORD])).toEqual([
      { type: 'delete', dotId: 'front' },
    ]);
  });

  test('a record that the cache lacks is not deleted', () => {
    expect(planCloudWrites(buildCache([]), [RECORD])).toEqual([]);
  });
});

describe('findUnsyncedDotIds', () => {
  const saved = buildCache([DOT], ['front']);

  test.each([
    ['is unchanged', [DOT], []],
    ['only has a new ring', [advanceLastRing(DOT, RING_TIME)], []],
    ['was edited during the write', [MOVED_DOT], ['front']],
    ['was deleted during the write', [], ['front']],
  ])('a saved dot that %s leaves the expected ids', (_condition, dots, expectedIds) => {
    expect(findUnsyncedDotIds(buildCache(dots, ['front']), saved)).toEqual(expectedIds);
  });
});
