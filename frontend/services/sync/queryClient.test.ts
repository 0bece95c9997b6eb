import { MutationObserver } from '@tanstack/react-query';
import { afterEach, expect, test, vi } from 'vitest';

import { createQueryClient } from './queryClient';

afterEach(() => vi.useRealTimers());

test('a pending mutation whose screen has closed keeps no timer running', async () => {
  vi.useFakeTimers();
  const mutationFn = () => new Promise<void>(() => undefined);
  const observer = new MutationObserver(createQueryClient(), { mutationFn });
  const unsubscribe = observer.subscribe(() => undefined);
  void observer.mutate();

  unsubscribe();
  await vi.runOnlyPendingTimersAsync();

  expect(vi.getTimerCount()).toBe(0);
});
