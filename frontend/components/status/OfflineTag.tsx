import { useIsOffline } from '../../hooks/useIsOffline';
import { StatusPill } from '../ui/StatusPill';

export function OfflineTag() {
  return useIsOffline() ? <StatusPill tone="warning" icon="cloud-offline" label="Offline" /> : null;
}
