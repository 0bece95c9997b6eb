import { useRefresh } from '../../hooks/useRefresh';
import { Button } from '../ui/Button';
import { leaveScreen } from '../ui/leaveScreen';
import { PaywallMessage } from './PaywallMessage';

/** The store completed the purchase, and the backend has not accepted its transaction yet. */
export function UnconfirmedPurchase() {
  const { refresh, isRefreshing } = useRefresh();

  return (
    <PaywallMessage
      icon="checkmark"
      tone="success"
      title="Your purchase went through"
      message="Premium isn't active yet. Dingdot checks again each time you open it, so there's no need to buy again."
      footer={
        <>
          <Button label="Check again" icon="refresh" isLoading={isRefreshing} onPress={refresh} />
          <Button label="Done" variant="secondary" onPress={leaveScreen} />
        </>
      }
    />
  );
}
