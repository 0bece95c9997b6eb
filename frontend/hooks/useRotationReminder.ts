import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';

import { ROTATED_DOTS_QUERY_KEY } from '../services/sync/queryKeys';

/**
 * Tracks whether the dot's sticker still holds a revoked URL. The ids are in the owner's cache, so
 * they survive a restart and are erased with it.
 */
export function useRotationReminder(dotId: string) {
  const queryClient = useQueryClient();
  const { data: rotatedDotIds = [] } = useQuery<string[]>({
    queryKey: ROTATED_DOTS_QUERY_KEY,
    queryFn: skipToken,
  });

  function setReminderActive(isActive: boolean) {
    queryClient.setQueryData<string[]>(ROTATED_DOTS_QUERY_KEY, (dotIds = []) => {
      const otherDotIds = dotIds.filter((id) => id !== dotId);
      return isActive ? [...otherDotIds, dotId] : otherDotIds;
    });
  }

  return { isReminderActive: rotatedDotIds.includes(dotId), setReminderActive };
}
