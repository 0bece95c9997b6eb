import { skipToken, useQuery } from '@tanstack/react-query';

import { CLOUD_FULL_QUERY_KEY, DEVICE_QUERY_KEY } from '../services/sync/queryKeys';
import { useServices } from './useServices';

export function useCloudStatus(): 'available' | 'full' | 'unavailable' | undefined {
  const { cloudStore } = useServices();
  const { data: accountStatus, isError } = useQuery({
    queryKey: [...DEVICE_QUERY_KEY, 'cloudAccountStatus'],
    queryFn: () => cloudStore.getAccountStatus(),
  });
  // Only a write reveals a full account, so `repairCloud` and the session set this value.
  const { data: isFull } = useQuery<boolean>({
    queryKey: CLOUD_FULL_QUERY_KEY,
    queryFn: skipToken,
  });

  if (isError) return 'unavailable';
  if (accountStatus === undefined) return undefined;
  if (accountStatus !== 'available') return 'unavailable';
  return isFull ? 'full' : 'available';
}
