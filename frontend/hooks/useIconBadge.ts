import { useEffect } from 'react';

import { useEvents } from './useEvents';
import { useNotificationPermission } from './useNotificationPermission';
import { useServices } from './useServices';

export function useIconBadge(): void {
  const { notificationService } = useServices();
  const { status, events, unreadCount } = useEvents();
  // iOS ignores the count without permission, so it is set again when the permission changes.
  const permission = useNotificationPermission();

  // A push sets the badge too. If another device reads its ring first, only `events` changes.
  useEffect(() => {
    if (status === 'ready') void notificationService.setBadgeCount(unreadCount);
  }, [notificationService, permission, status, events, unreadCount]);
}
