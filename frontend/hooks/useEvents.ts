import { getHistoryCutoff } from '@dingdot/contract/tiers';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { EMPTY_EVENT_CACHE, type CachedEvent, type EventCache } from '../domain/events';
import { countVisibleEvents, summarizeEvents, type EventSummary } from '../domain/eventSummary';
import type { AppContainer } from '../services/appContainer';
import { restartQueries } from '../services/sync/queryClient';
import { EVENTS_QUERY_KEY } from '../services/sync/queryKeys';
import { getLoadStatus, type LoadStatus } from './loadStatus';
import { useAppContainer } from './useAppContainer';
import { useNow } from './useNow';
import { useSubscription } from './useSubscription';

type EventResult =
  | { status: 'ready'; event: CachedEvent }
  | { status: 'loading' | 'failed' | 'unavailable'; event: undefined };

export function getEventsQuery({ eventSync, queryClient }: AppContainer) {
  return queryOptions({
    queryKey: EVENTS_QUERY_KEY,
    queryFn: ({ signal }) => {
      const cache = queryClient.getQueryData<EventCache>(EVENTS_QUERY_KEY);
      return eventSync.syncEvents(cache ?? EMPTY_EVENT_CACHE, signal);
    },
    // `syncEvents` already keeps what is unchanged; a deep comparison would visit every event.
    structuralSharing: false,
  });
}

/** Shares one summary among all callers. An entry is collected with its list of events. */
const summariesByEvents = new WeakMap<CachedEvent[], EventSummary>();

function getSummary(storedEvents: CachedEvent[], cutoff: Date | null): EventSummary {
  const visibleCount = countVisibleEvents(storedEvents, cutoff);
  let summary = summariesByEvents.get(storedEvents);
  if (summary?.events.length !== visibleCount) {
    summary = summarizeEvents(storedEvents, visibleCount);
    summariesByEvents.set(storedEvents, summary);
  }
  return summary;
}

export function useEvents(): EventSummary & { status: LoadStatus } {
  const query = useQuery(getEventsQuery(useAppContainer()));
  const subscription = useSubscription();
  const cutoff = getHistoryCutoff(subscription.tier, useNow());
  return {
    ...getSummary((query.data ?? EMPTY_EVENT_CACHE).events, cutoff),
    status: subscription.status === 'loading' ? 'loading' : getLoadStatus(query),
  };
}

export function useEvent(eventId: string): EventResult {
  const container = useAppContainer();
  const { events, status } = useEvents();
  const event = useMemo(() => events.find(({ id }) => id === eventId), [events, eventId]);
  const { isFetchedAfterMount, isError } = useQuery(getEventsQuery(container));

  // A notification can open an event that is not cached yet. Only a later sync proves it deleted.
  useEffect(() => {
    void restartQueries(container.queryClient, EVENTS_QUERY_KEY);
  }, [container, eventId]);

  if (event) return { status: 'ready', event };
  if (!isFetchedAfterMount || status === 'loading') return { status: 'loading', event };
  return { status: isError || status === 'failed' ? 'failed' : 'unavailable', event };
}
