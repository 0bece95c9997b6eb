import { expect, test } from 'vitest';

import { formatPremiumTerm } from './subscriptionText';

const expiresAt = new Date(2027, 2, 4, 12).toISOString();

test.each([
  { willRenew: true, expected: 'Renews March 4, 2027' },
  { willRenew: false, expected: 'Ends March 4, 2027' },
  { willRenew: null, expected: 'Paid until March 4, 2027' },
])('willRenew $willRenew reads $expected', ({ willRenew, expected }) => {
  expect(formatPremiumTerm({ expiresAt, willRenew }, new Date(2027, 0, 1))).toBe(expected);
});

test('a period that has ended promises no renewal on a past date', () => {
  expect(formatPremiumTerm({ expiresAt, willRenew: true }, new Date(2027, 2, 5))).toBe(
    'Waiting for the App Store',
  );
});
