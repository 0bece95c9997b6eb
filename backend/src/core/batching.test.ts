import { expect, test, vi } from 'vitest';

import { batchCalls } from './batching';

test('concurrent calls share a batch, and each gets its own result', async () => {
  const runBatch = vi.fn(async (texts) => texts.map((text) => text.toUpperCase()));
  const convertText = batchCalls(runBatch);

  const results = await Promise.all([convertText('a'), convertText('b')]);

  expect(results).toEqual(['A', 'B']);
  expect(runBatch).toHaveBeenCalledOnce();
});

test('a failed batch does not fail the next one', async () => {
  const runBatch = vi.fn().mockRejectedValueOnce(new Error('lost')).mockResolvedValue(['B']);
  const convertText = batchCalls(runBatch);
  await expect(convertText('a')).rejects.toThrow('lost');

  expect(await convertText('b')).toBe('B');
});
