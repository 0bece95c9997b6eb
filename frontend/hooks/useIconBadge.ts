import { useEffect } from 'react';

import { useEvents } from './useEvents';
import { useNotificationPermission } from './useNotificationPermission';
import { useServices } from './useServices';

export function useIconBadge(): void {
  const { notificationService } = useServices();
  const { status, unreadCount } = useEvents();
  // iOS ignores the count without permission, so it is set again when the permission changes.
  const permission = useNotificationPermission();

  useEffect(() => {
    if (status === 'ready') void notificationService.setBadgeCount(unreadCount);
  }, [notificationService, permission, status, unreadCount]);
}
