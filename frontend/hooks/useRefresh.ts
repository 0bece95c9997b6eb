import { useMutation, useQueryClient } from '@tanstack/react-query';

import { refreshAllQueries } from '../services/sync/queryClient';

/** `isRefreshing` covers only a refresh that this caller started, not a poll. */
export function useRefresh() {
  const queryClient = useQueryClient();
  const { mutate, isPending } = useMutation({ mutationFn: () => refreshAllQueries(queryClient) });
  return { refresh: () => mutate(), isRefreshing: isPending };
}
