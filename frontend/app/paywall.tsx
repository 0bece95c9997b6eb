import { OfferLayout } from '../components/paywall/OfferLayout';
import { Paywall } from '../components/paywall/Paywall';
import { PlanPlaceholder } from '../components/paywall/PlanPlaceholder';
import { useSubscription } from '../hooks/useSubscription';

export default function PaywallScreen() {
  const { status, isPremium } = useSubscription();
  if (status !== 'loading') return <Paywall isPremium={isPremium} />;

  return (
    <OfferLayout>
      <PlanPlaceholder isLoading />
    </OfferLayout>
  );
}
