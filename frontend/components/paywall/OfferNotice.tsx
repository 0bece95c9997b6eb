import { DOT_LIMITS } from '@dingdot/contract/tiers';

import type { useRestorePurchases } from '../../hooks/useBilling';
import { useDots } from '../../hooks/useDots';
import { useIsOffline } from '../../hooks/useIsOffline';
import { OfflineBanner } from '../status/OfflineBanner';
import { Banner } from '../ui/Banner';
import { ErrorBanner } from '../ui/ErrorBanner';
import { useAnnouncement } from '../ui/useAnnouncement';
import { getRestoreErrorMessage, RESTORE_MESSAGES } from './restoreMessages';

interface Props {
  hasPurchaseFailed: boolean;
  restore: ReturnType<typeof useRestorePurchases>;
}

/** Shows at most one banner, because it shares the footer with the Buy button. */
export function OfferNotice({ hasPurchaseFailed, restore }: Props) {
  const isOffline = useIsOffline();
  const { dots } = useDots();
  const hasNothingToRestore = restore.data === 'nothingToRestore';
  useAnnouncement(hasNothingToRestore ? RESTORE_MESSAGES.nothingToRestore : undefined);

  if (isOffline) {
    return <OfflineBanner title="Reconnect to buy or restore" />;
  }
  if (hasPurchaseFailed || restore.isError) {
    const title = restore.isError
      ? getRestoreErrorMessage(restore.error)
      : "The purchase didn't go through";
    return <ErrorBanner title={title} />;
  }
  if (hasNothingToRestore) {
    return <Banner icon="information-circle-outline" title={RESTORE_MESSAGES.nothingToRestore} />;
  }
  // A former subscriber can renew to resume these dots, but not to add another.
  if (dots.length >= DOT_LIMITS.premium) {
    const title = `You already have the limit of ${DOT_LIMITS.premium} dots`;
    return <Banner tone="neutral" icon="information-circle-outline" title={title} />;
  }
  return null;
}
