import { MINUTE_MS } from '@dingdot/contract/time';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { POLL_INTERVAL_MS, refreshAllQueries, restartQueries } from '../services/sync/queryClient';
import { DOTS_QUERY_KEY, NOW_QUERY_KEY, SUBSCRIPTION_QUERY_KEY } from '../services/sync/queryKeys';
import { useAppContainer } from './useAppContainer';
import { getDotsQuery } from './useDots';
import { getEventsQuery } from './useEvents';
import { useMuteSchedule } from './usePreferences';

/** Keeps the owner's data current while the session is ready, whichever screen is open. */
export function useOwnerSync(): void {
  const container = useAppContainer();
  const { services, queryClient } = container;

  // Polling shows rings with notifications denied, and ends the offline state.
  const { data: newestEventId } = useQuery({
    ...getEventsQuery(container),
    refetchInterval: POLL_INTERVAL_MS,
    select: ({ events }) => events[0]?.id ?? null,
  });
  useQuery({
    ...getDotsQuery(container),
    refetchInterval: ({ state }) => (state.status === 'error' ? POLL_INTERVAL_MS : MINUTE_MS),
    notifyOnChangeProps: [],
  });
  useMuteSchedule();

  useEffect(() => {
    void refreshAllQueries(queryClient);
    return services.notificationService.subscribeToPushes(
      () => void refreshAllQueries(queryClient),
    );
  }, [services, queryClient]);

  useEffect(
    () =>
      services.billing.subscribeToTransactions(
        () => void restartQueries(queryClient, SUBSCRIPTION_QUERY_KEY),
      ),
    [services, queryClient],
  );

  // A new ring changes its dot's `lastRingAt`, and its dot may be new on this device.
  useEffect(() => {
    if (!newestEventId) return;
    void restartQueries(queryClient, NOW_QUERY_KEY);
    void restartQueries(queryClient, DOTS_QUERY_KEY);
  }, [newestEventId, queryClient]);
}
