import { expect, test } from 'vitest';

import { convertToDate, convertToTimeOfDay, getMutedRanges } from './quietHours';

test.each(['00:00', '02:30', '12:05', '23:59'])('%s survives a conversion to a date', (time) => {
  expect(convertToTimeOfDay(convertToDate(time))).toBe(time);
});

test('a window within one day is one range', () => {
  expect(getMutedRanges({ start: '13:00', end: '14:30' })).toEqual([
    { startMinute: 780, endMinute: 870 },
  ]);
});

test('a window across midnight is a morning range and an evening range', () => {
  expect(getMutedRanges({ start: '22:00', end: '07:00' })).toEqual([
    { startMinute: 0, endMinute: 420 },
    { startMinute: 1320, endMinute: 1440 },
  ]);
});
