import { expect, test } from 'vitest';

import { isMutedAt } from './muteSchedule';

const OVERNIGHT = { start: '22:00', end: '07:00', timeZone: 'America/New_York' };

test.each([
  ['2027-01-11T21:59:59-05:00', false],
  ['2027-01-11T22:00:00-05:00', true],
  ['2027-01-12T00:00:00-05:00', true],
  ['2027-01-12T06:59:59-05:00', true],
  ['2027-01-12T07:00:00-05:00', false],
])('a window across midnight at %s gives %s', (time, expected) => {
  expect(isMutedAt(OVERNIGHT, new Date(time))).toBe(expected);
});

test.each([
  ['2027-01-11T12:59:00Z', false],
  ['2027-01-11T13:00:00Z', true],
  ['2027-01-11T15:00:00Z', false],
])('a window within a day at %s gives %s', (time, expected) => {
  expect(isMutedAt({ start: '13:00', end: '15:00', timeZone: 'UTC' }, new Date(time))).toBe(
    expected,
  );
});

test.each([
  ['2027-03-14T06:59:00-04:00', true],
  ['2027-03-14T07:00:00-04:00', false],
  ['2027-11-07T06:59:00-05:00', true],
  ['2027-11-07T07:00:00-05:00', false],
])('on the day of a daylight saving change, %s gives %s', (time, expected) => {
  expect(isMutedAt(OVERNIGHT, new Date(time))).toBe(expected);
});
