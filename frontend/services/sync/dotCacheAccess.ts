import type { QueryClient } from '@tanstack/react-query';

import { findUnsyncedDotIds, type DotCache } from '../../domain/dotCache';
import { upsertDot, type Dot } from '../../domain/dots';
import { updateQueryData } from './queryClient';
import { DOTS_QUERY_KEY, UNSYNCED_DOTS_QUERY_KEY } from './queryKeys';

export function getDotCache(queryClient: QueryClient): DotCache {
  return {
    dots: queryClient.getQueryData<Dot[]>(DOTS_QUERY_KEY) ?? [],
    unsyncedDotIds: queryClient.getQueryData<string[]>(UNSYNCED_DOTS_QUERY_KEY) ?? [],
  };
}

function markDotUnsynced(queryClient: QueryClient, dotId: string): void {
  queryClient.setQueryData<string[]>(UNSYNCED_DOTS_QUERY_KEY, (dotIds) => [
    ...new Set(dotIds).add(dotId),
  ]);
}

export function saveCachedDot(queryClient: QueryClient, dot: Dot): void {
  // An unsynced dot overrides its iCloud record, which can hold a newer location label. A change
  // that the token holds too reaches iCloud without that.
  const cachedDot = getDotCache(queryClient).dots.find(({ id }) => id === dot.id);
  if (dot.token === null || dot.locationLabel !== cachedDot?.locationLabel) {
    markDotUnsynced(queryClient, dot.id);
  }
  updateQueryData<Dot[]>(queryClient, DOTS_QUERY_KEY, (dots = []) => upsertDot(dots, dot));
}

export function removeCachedDot(queryClient: QueryClient, dotId: string): void {
  markDotUnsynced(queryClient, dotId);
  updateQueryData<Dot[]>(queryClient, DOTS_QUERY_KEY, (dots) =>
    dots?.filter(({ id }) => id !== dotId),
  );
}

/** Records that iCloud holds `saved`. A dot that was changed again meanwhile stays unsynced. */
export function markDotsSynced(queryClient: QueryClient, saved: DotCache): void {
  const unsyncedDotIds = findUnsyncedDotIds(getDotCache(queryClient), saved);
  queryClient.setQueryData(UNSYNCED_DOTS_QUERY_KEY, unsyncedDotIds);
}
