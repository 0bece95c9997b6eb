import { expect, test } from 'vitest';

import { ApiError, classifyFailure, ignoreFailure } from './apiError';

test.each([
  [401, 'unauthorized', 'unauthorized'],
  [403, 'premium_required', 'premiumRequired'],
  [403, 'dot_limit_reached', 'dotLimitReached'],
  [404, 'not_active', 'notActive'],
  [404, 'not_found', 'notFound'],
  [409, 'reply_expired', 'replyExpired'],
  [422, 'invalid_transaction', 'invalidTransaction'],
  [429, 'rate_limited', 'rateLimited'],
  [500, 'internal_error', 'failed'],
  [503, 'unavailable', 'offline'],
])('status %i with the code %s is %s', (status, error, expectedKind) => {
  expect(classifyFailure({ status, data: { error } })).toBe(expectedKind);
});

test('a request without a response is offline', () => {
  expect(classifyFailure(undefined)).toBe('offline');
});

test("a proxy's 502 page is offline", () => {
  expect(classifyFailure({ status: 502, data: '<h1>Bad Gateway</h1>' })).toBe('offline');
});

test("a proxy's 401 page does not reject the owner token", () => {
  expect(classifyFailure({ status: 401, data: '<h1>Unauthorized</h1>' })).toBe('failed');
});

test('ignoreFailure rethrows a failure of another kind', async () => {
  const error = new ApiError('offline');

  await expect(ignoreFailure('notFound', Promise.reject(error))).rejects.toBe(error);
});
