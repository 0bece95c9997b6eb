import { useMutation, useQuery } from '@tanstack/react-query';

import type { NotificationPermission } from '../services/ports';
import { updateQueryData } from '../services/sync/queryClient';
import { DEVICE_QUERY_KEY } from '../services/sync/queryKeys';
import { useAppContainer } from './useAppContainer';
import { useServices } from './useServices';

const PERMISSION_QUERY_KEY = [...DEVICE_QUERY_KEY, 'notificationPermission'];

export function useNotificationPermission(): NotificationPermission | undefined {
  const { notificationService } = useServices();
  return useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => notificationService.getPermission(),
  }).data;
}

export function useRequestNotificationPermission() {
  const { services, queryClient } = useAppContainer();
  return useMutation({
    mutationFn: () => services.notificationService.requestPermission(),
    onSuccess: (permission) => updateQueryData(queryClient, PERMISSION_QUERY_KEY, () => permission),
  });
}
