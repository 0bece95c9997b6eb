import { useMutation, useQueryClient } from '@tanstack/react-query';

import { refreshAllQueries } from '../services/sync/queryClient';
import { EVENTS_QUERY_KEY } from '../services/sync/queryKeys';

/** `isRefreshing` covers only a refresh that this caller started, not a poll. */
export function useRefresh() {
  const queryClient = useQueryClient();
  const { mutate, isPending } = useMutation({
    mutationFn: () => {
      void refreshAllQueries(queryClient);
      // Waits only for the running sync of events: the others wait for iCloud or the App Store.
      return queryClient.refetchQueries({ queryKey: EVENTS_QUERY_KEY }, { cancelRefetch: false });
    },
  });
  return { refresh: () => mutate(), isRefreshing: isPending };
}
