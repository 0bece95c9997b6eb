import { describe, expect, test } from 'vitest';

import { formatLastRing, joinNames, maskRingUrl } from './dotText';

describe('formatLastRing', () => {
  const now = new Date('2027-03-10T12:00:00');

  test.each([
    [null, 'No rings yet'],
    ['2027-03-10T12:02:00', 'Last ring just now'],
    ['2027-03-10T11:59:01', 'Last ring just now'],
    ['2027-03-10T11:59:00', 'Last ring 1 minute ago'],
    ['2027-03-10T11:01:00', 'Last ring 59 minutes ago'],
    ['2027-03-10T11:00:00', 'Last ring today, 11:00 AM'],
    ['2027-03-09T23:59:00', 'Last ring yesterday, 11:59 PM'],
    ['2027-03-04T08:00:00', 'Last ring Thursday, 8:00 AM'],
    ['2027-03-03T23:00:00', 'Last ring March 3'],
    ['2026-12-31T08:00:00', 'Last ring December 31, 2026'],
  ])('describes %s as "%s"', (lastRingAt, expected) => {
    expect(formatLastRing(lastRingAt, now, 'h:mm a')).toBe(expected);
  });

  test('uses the 24-hour pattern when given one', () => {
    expect(formatLastRing('2027-03-09T16:05:00', now, 'HH:mm')).toBe('Last ring yesterday, 16:05');
  });
});

describe('maskRingUrl', () => {
  test('keeps the host and four characters at each end of the token', () => {
    const ringUrl = 'https://ring.example.com/r/k3Fq9ZpT2vXw8LmNa1Bc4DeR7yHs0JuQ';

    expect(maskRingUrl(ringUrl)).toBe('ring.example.com/r/k3Fq••••0JuQ');
  });
});

describe('joinNames', () => {
  test.each([
    [['Shop'], 'Shop'],
    [['Shop', 'Gate'], 'Shop and Gate'],
    [['Shop', 'Gate', 'Yard'], 'Shop, Gate and Yard'],
  ])('joins %j as "%s"', (names, expected) => {
    expect(joinNames(names)).toBe(expected);
  });
});
