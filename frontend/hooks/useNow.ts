import { SECOND_MS } from '@dingdot/contract/time';
import { useQuery } from '@tanstack/react-query';

import { NOW_QUERY_KEY } from '../services/sync/queryKeys';
import { useServices } from './useServices';

const UPDATE_INTERVAL_MS = 15 * SECOND_MS;

/** The current time. It is a query so that all callers share it, and a refresh updates it. */
export function useNow(): Date {
  const { clock } = useServices();
  return useQuery({
    queryKey: NOW_QUERY_KEY,
    queryFn: () => clock.now(),
    initialData: () => clock.now(),
    refetchInterval: UPDATE_INTERVAL_MS,
  }).data;
}
