import { useDeviceRegistration } from '../../hooks/useDeviceRegistration';
import { useIconBadge } from '../../hooks/useIconBadge';
import { useNotificationResponses } from '../../hooks/useNotificationResponses';
import { useOwnerSync } from '../../hooks/useOwnerSync';

/** Runs what a ready session needs on every screen. As a leaf, its updates re-render no screen. */
export function OwnerEffects() {
  useOwnerSync();
  useDeviceRegistration();
  useIconBadge();
  useNotificationResponses();
  return null;
}
