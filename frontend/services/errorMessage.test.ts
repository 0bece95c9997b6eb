import { expect, test } from 'vitest';

import { getErrorMessage } from './errorMessage';

test("an unexpected error's own text is not shown to the owner", () => {
  expect(getErrorMessage(new Error('ECONNRESET'))).toBe('Something went wrong. Try again.');
});
