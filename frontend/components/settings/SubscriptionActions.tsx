import { useManageSubscription, useRestorePurchases } from '../../hooks/useBilling';
import { useIsOffline } from '../../hooks/useIsOffline';
import { getRestoreErrorMessage, RESTORE_MESSAGES } from '../paywall/restoreMessages';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { showToast } from '../ui/toast';

export function SubscriptionActions() {
  const manage = useManageSubscription();
  const restore = useRestorePurchases();
  const isOffline = useIsOffline();

  function manageSubscription() {
    manage.mutate(undefined, {
      onError: () => showToast('error', "Couldn't open the App Store. Try again."),
    });
  }

  function restorePurchases() {
    restore.mutate(undefined, {
      onSuccess: (result) => {
        if (result === 'cancelled') return;
        showToast(result === 'restored' ? 'success' : 'error', RESTORE_MESSAGES[result]);
      },
      onError: (error) => showToast('error', getRestoreErrorMessage(error)),
    });
  }

  return (
    <RowGroup>
      <Row
        icon="card-outline"
        title="Manage subscription"
        isLoading={manage.isPending}
        isDisabled={isOffline}
        onPress={manageSubscription}
      />
      <Row
        icon="refresh-outline"
        title="Restore purchases"
        isLoading={restore.isPending}
        isDisabled={isOffline}
        onPress={restorePurchases}
      />
    </RowGroup>
  );
}
