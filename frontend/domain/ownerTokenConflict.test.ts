import { expect, test } from 'vitest';

import { resolveOwnerTokenConflict } from './ownerTokenConflict';

test.each([
  ['unknown', 'unknown', 'replaceCloudToken'],
  ['unknown', 'empty', 'adoptCloudToken'],
  ['unknown', 'hasDots', 'adoptCloudToken'],
  ['empty', 'unknown', 'replaceCloudToken'],
  ['empty', 'empty', 'adoptCloudToken'],
  ['empty', 'hasDots', 'adoptCloudToken'],
  ['hasDots', 'unknown', 'replaceCloudToken'],
  ['hasDots', 'empty', 'replaceCloudToken'],
  ['hasDots', 'hasDots', 'keepBoth'],
])('device owner %s and iCloud owner %s resolve to %s', (device, cloud, expected) => {
  expect(resolveOwnerTokenConflict(device, cloud)).toBe(expected);
});
