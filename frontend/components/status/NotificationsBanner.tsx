import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useServices } from '../../hooks/useServices';
import { Banner } from '../ui/Banner';

export function NotificationsBanner() {
  const permission = useNotificationPermission();
  const { systemSettings } = useServices();
  if (permission !== 'denied') return null;

  return (
    <Banner
      icon="notifications-off-outline"
      title="Rings won't alert you"
      action={{ label: 'Open Settings', onPress: () => void systemSettings.openAppSettings() }}
    />
  );
}
