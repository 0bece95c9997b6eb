import { SECOND_MS } from '@dingdot/contract/time';
import { QueryClient, type QueryKey } from '@tanstack/react-query';

import { DEVICE_QUERY_KEY, OWNER_QUERY_KEY } from './queryKeys';

export const POLL_INTERVAL_MS = 5 * SECOND_MS;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // `useOwnerSync` decides when data is refetched, so opening a screen sends no request.
        staleTime: Infinity,
        gcTime: Infinity,
        refetchOnWindowFocus: false,
        // The HTTP client knows the network state, and fails at once instead of pausing.
        networkMode: 'always',
        retry: false,
        refetchInterval: ({ state }) => (state.status === 'error' ? POLL_INTERVAL_MS : false),
      },
      // A finite `gcTime` restarts its timer for as long as an unobserved mutation is pending.
      mutations: { networkMode: 'always', gcTime: Infinity },
    },
  });
}

/** Discards the running fetch, whose response may predate a change, and fetches again. */
export async function restartQueries(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  // Invalidation alone would reuse a first fetch that is still running.
  void queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

export async function refreshAllQueries(queryClient: QueryClient): Promise<void> {
  await Promise.all([
    restartQueries(queryClient, OWNER_QUERY_KEY),
    restartQueries(queryClient, DEVICE_QUERY_KEY),
  ]);
}

/** Shows a change at once, then syncs. No fetch that started earlier can overwrite the change. */
export function updateQueryData<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (data: Data | undefined) => Data | undefined,
): void {
  void queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<Data>(queryKey, update);
  void queryClient.invalidateQueries({ queryKey });
}
