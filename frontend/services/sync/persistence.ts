import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';

import type { KeyValueStore } from '../ports';
import { OWNER_QUERY_KEY } from './queryKeys';

/** The format version is part of the key, so no version reads or overwrites another's cache. */
const STORAGE_KEY = 'query-cache.v1';

export function createPersistOptions(
  cacheStore: KeyValueStore,
): PersistQueryClientProviderProps['persistOptions'] {
  // Only real changes are saved, so they need no throttling and survive a prompt termination.
  const persister = createAsyncStoragePersister({
    storage: cacheStore,
    key: STORAGE_KEY,
    throttleTime: 0,
  });
  let savedData: unknown[] = [];

  return {
    maxAge: Infinity,
    dehydrateOptions: {
      // The default drops a query whose last fetch failed, which would empty the cache offline.
      shouldDehydrateQuery: ({ queryKey, state }) =>
        queryKey[0] === OWNER_QUERY_KEY[0] && state.data !== undefined,
    },
    persister: {
      ...persister,
      // Every poll changes a query's fetch state. Serializing the whole log for that is too slow.
      persistClient(client) {
        const data = client.clientState.queries.map(({ state }) => state.data);
        const isUnchanged =
          data.length === savedData.length &&
          data.every((value, index) => value === savedData[index]);
        savedData = data;
        return isUnchanged ? undefined : persister.persistClient(client);
      },
    },
  };
}
