import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { partialMatchKey, type QueryKey } from '@tanstack/react-query';
import type {
  PersistedClient,
  Persister,
  PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';

import type { KeyValueStore } from '../ports';
import { EVENTS_QUERY_KEY, OWNER_QUERY_KEY } from './queryKeys';

/** The format version is part of each key, so no version reads or overwrites another's cache. */
const EVENTS_STORAGE_KEY = 'event-cache.v1';
const OTHER_STORAGE_KEY = 'query-cache.v1';

type PersistedQueries = PersistedClient['clientState']['queries'];

function replaceQueries(client: PersistedClient, queries: PersistedQueries): PersistedClient {
  return { ...client, clientState: { ...client.clientState, queries } };
}

function hasSameData(left: PersistedQueries, right: PersistedQueries): boolean {
  return (
    left.length === right.length &&
    left.every(({ state }, index) => state.data === right[index]?.state.data)
  );
}

/** Saves the queries that match `isIncluded` under `key`, whenever their data changes. */
function createPartialPersister(
  storage: KeyValueStore,
  key: string,
  isIncluded: (queryKey: QueryKey) => boolean,
): Persister {
  // Only real changes are saved, so they need no throttling and survive a prompt termination.
  const persister = createAsyncStoragePersister({ storage, key, throttleTime: 0 });
  let savedQueries: PersistedQueries = [];

  return {
    persistClient(client) {
      const queries = client.clientState.queries.filter(({ queryKey }) => isIncluded(queryKey));
      // Every poll changes a query's fetch state, which is not worth a save.
      if (hasSameData(queries, savedQueries)) return;
      savedQueries = queries;
      return persister.persistClient(replaceQueries(client, queries));
    },
    async restoreClient() {
      const client = await persister.restoreClient();
      savedQueries = client?.clientState.queries ?? [];
      return client;
    },
    removeClient() {
      savedQueries = [];
      return persister.removeClient();
    },
  };
}

/** The log has its own storage key, so that a change to a dot does not serialize every event. */
function createPersister(storage: KeyValueStore): Persister {
  const isEventsKey = (queryKey: QueryKey) => partialMatchKey(queryKey, EVENTS_QUERY_KEY);
  const persisters = [
    createPartialPersister(storage, EVENTS_STORAGE_KEY, isEventsKey),
    createPartialPersister(storage, OTHER_STORAGE_KEY, (queryKey) => !isEventsKey(queryKey)),
  ];

  return {
    async persistClient(client) {
      await Promise.all(persisters.map(async (persister) => persister.persistClient(client)));
    },
    async restoreClient() {
      const clients = await Promise.all(
        persisters.map(async (persister) => persister.restoreClient()),
      );
      const queries = clients.flatMap((client) => client?.clientState.queries ?? []);
      const savedClient = clients.find((client) => client !== undefined);
      return savedClient && replaceQueries(savedClient, queries);
    },
    async removeClient() {
      await Promise.all(persisters.map(async (persister) => persister.removeClient()));
    },
  };
}

export function createPersistOptions(
  cacheStore: KeyValueStore,
): PersistQueryClientProviderProps['persistOptions'] {
  return {
    maxAge: Infinity,
    dehydrateOptions: {
      // The default drops a query whose last fetch failed, which would empty the cache offline.
      shouldDehydrateQuery: ({ queryKey, state }) =>
        queryKey[0] === OWNER_QUERY_KEY[0] && state.data !== undefined,
    },
    persister: createPersister(cacheStore),
  };
}
