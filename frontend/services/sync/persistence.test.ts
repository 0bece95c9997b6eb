import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { expect, test, vi } from 'vitest';

import { createPersistOptions } from './persistence';
import { DOTS_QUERY_KEY, EVENTS_QUERY_KEY, NOW_QUERY_KEY } from './queryKeys';

function setUpPersistence() {
  const items = new Map();
  const cacheStore = {
    getItem: async (key) => items.get(key) ?? null,
    setItem: vi.fn(async (key, value) => void items.set(key, value)),
    removeItem: async (key) => void items.delete(key),
  };
  const queryClient = new QueryClient();
  const options = createPersistOptions(cacheStore);

  return {
    cacheStore,
    options,
    queryClient,
    saveCache: () => persistQueryClientSave({ ...options, queryClient }),
    async restoreData(queryKey) {
      const restoredClient = new QueryClient();
      await persistQueryClientRestore({ ...options, queryClient: restoredClient });
      return restoredClient.getQueryData(queryKey);
    },
  };
}

test('a fetch that returns the same data is not saved again', async () => {
  const { cacheStore, queryClient, saveCache } = setUpPersistence();
  const data = queryClient.setQueryData(EVENTS_QUERY_KEY, ['ring']);
  await saveCache();

  await queryClient.fetchQuery({ queryKey: EVENTS_QUERY_KEY, queryFn: () => data });
  await saveCache();

  expect(cacheStore.setItem).toHaveBeenCalledTimes(1);
});

test('a change to the dots does not save the events again', async () => {
  const { cacheStore, queryClient, saveCache } = setUpPersistence();
  queryClient.setQueryData(EVENTS_QUERY_KEY, ['ring']);
  await saveCache();
  cacheStore.setItem.mockClear();

  queryClient.setQueryData(DOTS_QUERY_KEY, ['Front']);
  await saveCache();

  expect(cacheStore.setItem.mock.calls).toEqual([
    [expect.any(String), expect.not.stringContaining('ring')],
  ]);
});

test('a restored cache is not saved again', async () => {
  const { cacheStore, queryClient, saveCache } = setUpPersistence();
  queryClient.setQueryData(EVENTS_QUERY_KEY, ['ring']);
  await saveCache();
  const nextLaunch = { ...createPersistOptions(cacheStore), queryClient: new QueryClient() };
  await persistQueryClientRestore(nextLaunch);

  await persistQueryClientSave(nextLaunch);

  expect(cacheStore.setItem).toHaveBeenCalledTimes(1);
});

test.each([
  ['dots', DOTS_QUERY_KEY],
  ['events', EVENTS_QUERY_KEY],
])('removing the cache removes the %s', async (_name, queryKey) => {
  const { options, queryClient, saveCache, restoreData } = setUpPersistence();
  queryClient.setQueryData(queryKey, ['saved']);
  await saveCache();

  await options.persister.removeClient();

  expect(await restoreData(queryKey)).toBeUndefined();
});

test('data is saved although its last fetch failed', async () => {
  const { queryClient, saveCache, restoreData } = setUpPersistence();
  queryClient.setQueryData(EVENTS_QUERY_KEY, ['ring']);
  const queryFn = () => Promise.reject(new Error('offline'));
  await queryClient.prefetchQuery({ queryKey: EVENTS_QUERY_KEY, queryFn });

  await saveCache();

  expect(await restoreData(EVENTS_QUERY_KEY)).toEqual(['ring']);
});

test('a cache that is a year old is restored', async () => {
  const { queryClient, saveCache, restoreData } = setUpPersistence();
  vi.setSystemTime('2025-06-10');
  queryClient.setQueryData(EVENTS_QUERY_KEY, ['ring']);
  await saveCache();

  vi.setSystemTime('2026-06-10');
  const data = await restoreData(EVENTS_QUERY_KEY);
  vi.useRealTimers();

  expect(data).toEqual(['ring']);
});

test("the device's state is not saved", async () => {
  const { queryClient, saveCache, restoreData } = setUpPersistence();
  queryClient.setQueryData(EVENTS_QUERY_KEY, []);
  queryClient.setQueryData(NOW_QUERY_KEY, new Date());

  await saveCache();

  expect(await restoreData(NOW_QUERY_KEY)).toBeUndefined();
});
