import type { Reply } from '@dingdot/contract/replies';
import { useMutation, useQueryClient } from '@tanstack/react-query';

import { applyEventChanges, queueReadRequest } from '../domain/events';
import { getFailureKind } from '../services/api/apiError';
import { removeCachedEvents, updateEventCache } from '../services/sync/eventCacheAccess';
import { useAppContainer } from './useAppContainer';

/** Works offline: the next sync that succeeds sends the request. */
export function useMarkRead() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (eventId: string) => {
      updateEventCache(queryClient, (cache) => queueReadRequest(cache, { eventId }));
      return Promise.resolve();
    },
  });
}

/** Works offline. It covers only cached events, so a ring that the owner has not seen stays new. */
export function useMarkAllRead() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (dotId: string | undefined) => {
      updateEventCache(queryClient, (cache) => {
        const createdBefore = cache.events[0]?.createdAt;
        return createdBefore ? queueReadRequest(cache, { createdBefore, dotId }) : cache;
      });
      return Promise.resolve();
    },
  });
}

export function useDeleteEvent() {
  const { ownerApi, queryClient } = useAppContainer();
  return useMutation({
    mutationFn: (eventId: string) => ownerApi.deleteEvent(eventId),
    onSuccess: (_result, eventId) => removeCachedEvents(queryClient, ({ id }) => id === eventId),
  });
}

/** `retryCount` is the number of further attempts while the backend is unreachable. */
export function useSendReply({ retryCount = 0 } = {}) {
  const { ownerApi, queryClient } = useAppContainer();
  return useMutation({
    // The scope keeps a retry from overwriting a later reply.
    scope: { id: 'reply' },
    retry: (failureCount, error) =>
      failureCount < retryCount && getFailureKind(error) === 'offline',
    mutationFn: ({ eventId, reply }: { eventId: string; reply: Reply }) =>
      ownerApi.sendReply(eventId, reply),
    onSuccess: (event) =>
      updateEventCache(queryClient, (cache) => ({
        ...cache,
        events: applyEventChanges(cache.events, [event]),
      })),
  });
}
