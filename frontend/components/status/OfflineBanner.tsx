import { useIsOffline } from '../../hooks/useIsOffline';
import { Banner } from '../ui/Banner';

/** Says why a screen's writes are disabled. Renders nothing while online. */
export function OfflineBanner({ title }: { title: string }) {
  return useIsOffline() ? (
    <Banner tone="neutral" icon="cloud-offline-outline" title={title} />
  ) : null;
}
