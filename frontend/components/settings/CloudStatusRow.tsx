import { useCloudStatus } from '../../hooks/useCloudStatus';
import { Row } from '../ui/Row';
import { StatusPill } from '../ui/StatusPill';

const PILLS = {
  available: { tone: 'success', icon: 'checkmark-circle', label: 'Signed in' },
  full: { tone: 'warning', icon: 'alert-circle', label: 'Full' },
  unavailable: { tone: 'warning', icon: 'alert-circle', label: 'Unavailable' },
} as const;

const EXPLANATIONS = {
  available: undefined,
  full: 'Your doors still ring. Free up iCloud storage to sync.',
  unavailable: 'Your doors still ring',
};

export function CloudStatusRow() {
  const status = useCloudStatus();

  return (
    <Row
      icon="cloud-outline"
      title="iCloud"
      subtitle={status && EXPLANATIONS[status]}
      accessory={status && <StatusPill {...PILLS[status]} />}
      isLoading={status === undefined}
    />
  );
}
