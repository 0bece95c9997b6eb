import { DOT_LIMITS } from '@dingdot/contract/tiers';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { advanceLastRing } from '../domain/dots';
import type { AppContainer } from '../services/appContainer';
import { syncDots } from '../services/sync/dotSync';
import { DOTS_QUERY_KEY } from '../services/sync/queryKeys';
import { getLoadStatus } from './loadStatus';
import { useAppContainer } from './useAppContainer';
import { useEvents } from './useEvents';
import { useSubscription } from './useSubscription';

export function getDotsQuery(container: AppContainer) {
  return queryOptions({
    queryKey: DOTS_QUERY_KEY,
    queryFn: ({ signal }) => syncDots(container, signal),
  });
}

export function useDots() {
  const query = useQuery(getDotsQuery(useAppContainer()));
  const subscription = useSubscription();
  const { lastRingAtByDot } = useEvents();
  const cachedDots = query.data;
  const dots = useMemo(
    () => (cachedDots ?? []).map((dot) => advanceLastRing(dot, lastRingAtByDot.get(dot.id))),
    [cachedDots, lastRingAtByDot],
  );

  const dotLimit = DOT_LIMITS[subscription.tier];
  return {
    status: subscription.status === 'loading' ? 'loading' : getLoadStatus(query),
    dots,
    dotLimit,
    canAddDot: dots.length < dotLimit,
    // Only active dots count, so that a free owner can swap which door rings.
    canResumeDot: dots.filter(({ status }) => status === 'active').length < dotLimit,
  };
}

/** A dot that is undefined while `status` is 'ready' has been deleted. */
export function useDot(dotId: string) {
  const { status, dots } = useDots();
  return { status, dot: dots.find(({ id }) => id === dotId) };
}
