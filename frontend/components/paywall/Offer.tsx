import type { BillingPeriod } from '@dingdot/contract/tiers';
import { useState } from 'react';

import { usePurchase, useRestorePurchases } from '../../hooks/useBilling';
import { useIsOffline } from '../../hooks/useIsOffline';
import { usePlans } from '../../hooks/usePlans';
import { ApiError } from '../../services/api/apiError';
import { Button } from '../ui/Button';
import { OfferLayout } from './OfferLayout';
import { OfferNotice } from './OfferNotice';
import { PaywallMessage } from './PaywallMessage';
import { PlanCard } from './PlanCard';
import { PlanPlaceholder } from './PlanPlaceholder';
import { PurchaseTerms } from './PurchaseTerms';
import { UnconfirmedPurchase } from './UnconfirmedPurchase';

export function Offer() {
  const { plans, isLoading, reload } = usePlans();
  const purchase = usePurchase();
  const restore = useRestorePurchases();
  const isOffline = useIsOffline();
  const [selectedPeriod, setSelectedPeriod] = useState<BillingPeriod>();
  const selectedPlan = plans.find(({ period }) => period === selectedPeriod) ?? plans.at(0);
  const isBusy = purchase.isPending || restore.isPending;

  function buyPlan(productId: string) {
    restore.reset();
    purchase.mutate(productId);
  }

  function restorePurchases() {
    purchase.reset();
    restore.mutate();
  }

  // The backend is called only after the store has completed the purchase.
  if (purchase.error instanceof ApiError) return <UnconfirmedPurchase />;
  if (purchase.data === 'pending') {
    return (
      <PaywallMessage
        icon="hourglass-outline"
        isPulsing
        title="Waiting for approval"
        message="Your bank or family organizer has to approve this purchase. Premium starts as soon as they do."
      />
    );
  }

  const footer = (
    <>
      <OfferNotice hasPurchaseFailed={purchase.isError} restore={restore} />
      {selectedPlan ? (
        <Button
          label={`Buy ${selectedPlan.period}`}
          isLoading={purchase.isPending}
          isDisabled={isOffline || restore.isPending}
          onPress={() => buyPlan(selectedPlan.productId)}
        />
      ) : (
        <Button
          label={isLoading ? 'Loading prices' : 'Try again'}
          variant="secondary"
          icon="refresh"
          isLoading={isLoading}
          onPress={reload}
        />
      )}
      <PurchaseTerms
        plan={selectedPlan}
        isRestoring={restore.isPending}
        isRestoreDisabled={isOffline || isBusy}
        onRestore={restorePurchases}
      />
    </>
  );

  return (
    <OfferLayout footer={footer}>
      {plans.length === 0 && <PlanPlaceholder isLoading={isLoading} />}
      {plans.map((plan) => (
        <PlanCard
          key={plan.productId}
          plan={plan}
          isSelected={plan === selectedPlan}
          isDisabled={isBusy}
          onPress={() => setSelectedPeriod(plan.period)}
        />
      ))}
    </OfferLayout>
  );
}
