import { useMutation } from '@tanstack/react-query';

import type { Dot } from '../domain/dots';
import type { PickedPhoto } from '../services/ports';
import { restartQueries } from '../services/sync/queryClient';
import { EVENTS_QUERY_KEY } from '../services/sync/queryKeys';
import { useAppContainer } from './useAppContainer';
import { requireToken } from './useDotMutations';

const TEST_RING_NOTE = 'Test ring';

/** Rings through the visitor's route, so the test has the same limits as a real ring. */
export function useSendTestRing() {
  const { publicApi, queryClient } = useAppContainer();
  return useMutation({
    mutationFn: async ({ dot, photo = null }: { dot: Dot; photo?: PickedPhoto | null }) =>
      publicApi.sendRing(requireToken(dot), TEST_RING_NOTE, photo),
    onSuccess: () => void restartQueries(queryClient, EVENTS_QUERY_KEY),
  });
}
