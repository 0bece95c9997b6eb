import Papa from 'papaparse';
import { afterEach, describe, expect, test, vi } from 'vitest';

import type { CachedEvent } from './events';
import { buildLogCsv } from './logCsv';

const EVENT: CachedEvent = {
  id: 'event',
  dotId: 'front',
  createdAt: '2026-06-10T01:05:09.000Z',
  note: null,
  hasPhoto: false,
  read: false,
  reply: null,
};

function buildCsv(event: Partial<CachedEvent>, dotName = 'Front') {
  return buildLogCsv([{ ...EVENT, ...event }], new Map([['front', dotName]]));
}

function parseFirstRow(csv: string) {
  return Papa.parse<Record<string, string>>(csv, { header: true, delimiter: ',' }).data[0];
}

afterEach(() => {
  vi.unstubAllEnvs();
});

describe('buildLogCsv', () => {
  test('writes each field of a ring in its column', () => {
    const csv = buildCsv({ note: 'Parcel', hasPhoto: true, reply: 'one_minute' });

    expect(parseFirstRow(csv)).toMatchObject({
      Dot: 'Front',
      Note: 'Parcel',
      Photo: 'Yes',
      Read: 'No',
      Reply: 'One minute, please',
    });
  });

  test('writes the local time without an offset, which Excel would read as text', () => {
    vi.stubEnv('TZ', 'America/New_York');

    expect(parseFirstRow(buildCsv({}))?.Time).toBe('2026-06-09 21:05:09');
  });

  test('starts with the UTF-8 byte order mark', () => {
    const bytes = new TextEncoder().encode(buildCsv({}));

    expect([...bytes.slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  });

  test.each(['Café, "très" tôt; à 9 h', '荷物です 📦', 'Flat 2-B, 1+1=2, me@example.com'])(
    'keeps the note %j unchanged',
    (note) => {
      expect(parseFirstRow(buildCsv({ note }))?.Note).toBe(note);
    },
  );

  test.each(['=1+1', '+1 555 0100', '-2+3', '@SUM(A1)', '＝1+1'])(
    'marks the note %j as text',
    (note) => {
      expect(parseFirstRow(buildCsv({ note }))?.Note).toBe(`'${note}`);
    },
  );

  test('marks a formula after a semicolon as text', () => {
    expect(parseFirstRow(buildCsv({ note: 'Hi;=1+1' }))?.Note).toBe("Hi;'=1+1");
  });

  test('marks a dot name that starts like a formula as text', () => {
    expect(parseFirstRow(buildCsv({}, '-1 floor'))?.Dot).toBe("'-1 floor");
  });

  test('writes only the header for no events', () => {
    expect(buildLogCsv([], new Map())).toBe('\uFEFFTime,Dot,Photo,Read,Reply,Note');
  });
});
