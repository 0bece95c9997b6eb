import type { QueryClient } from '@tanstack/react-query';

import type { CachedEvent, EventCache } from '../../domain/events';
import { updateQueryData } from './queryClient';
import { EVENTS_QUERY_KEY } from './queryKeys';

export function updateEventCache(
  queryClient: QueryClient,
  update: (cache: EventCache) => EventCache,
) {
  updateQueryData<EventCache>(queryClient, EVENTS_QUERY_KEY, (cache) => cache && update(cache));
}

export function removeCachedEvents(
  queryClient: QueryClient,
  isDeleted: (event: CachedEvent) => boolean,
): void {
  updateEventCache(queryClient, (cache) => ({
    ...cache,
    events: cache.events.filter((event) => !isDeleted(event)),
  }));
}
