import {
  useNotificationPermission,
  useRequestNotificationPermission,
} from '../../hooks/useNotificationPermission';
import { useServices } from '../../hooks/useServices';
import { Row } from '../ui/Row';
import { StatusPill } from '../ui/StatusPill';

const ON_PILL = { tone: 'success', icon: 'checkmark-circle', label: 'On' } as const;
const OFF_PILL = { tone: 'warning', icon: 'alert-circle', label: 'Off' } as const;

export function NotificationsRow() {
  const permission = useNotificationPermission();
  const requestPermission = useRequestNotificationPermission();
  const { systemSettings } = useServices();

  // iOS shows its prompt only once. After that, only its Settings app changes the permission.
  function changePermission() {
    if (permission === 'undetermined') requestPermission.mutate();
    else void systemSettings.openAppSettings();
  }

  return (
    <Row
      icon="notifications-outline"
      title="Notifications"
      accessory={permission && <StatusPill {...(permission === 'granted' ? ON_PILL : OFF_PILL)} />}
      onPress={changePermission}
    />
  );
}
