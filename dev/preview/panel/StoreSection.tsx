import { useStore } from 'zustand';

import { FAKE_PRODUCTS } from '../../fakes/fakeBilling';
import { ActionRow, ChoiceRow, PanelSection, SwitchRow } from './PanelControls';
import type { SectionProps } from './sectionProps';

export function StoreSection({ services: { billing } }: SectionProps) {
  const { account } = billing;
  const { products, purchaseOutcome, pendingPeriod } = useStore(billing.state);
  const isPremium = useStore(account.state, () => account.getEntitlement().tier === 'premium');
  const willRenew = useStore(account.state, (state) => state.willRenew);

  function updateAccount(applyChange: () => unknown) {
    applyChange();
    billing.emitTransactionUpdate();
  }

  return (
    <PanelSection title="App Store">
      <SwitchRow
        label="Premium"
        isOn={isPremium}
        onChange={(isOn) =>
          updateAccount(isOn ? account.startSubscription : account.expireSubscription)
        }
      />
      <SwitchRow
        label="Plans are available"
        isOn={products.length > 0}
        onChange={(isOn) => billing.setProducts(isOn ? FAKE_PRODUCTS : [])}
      />
      <ChoiceRow
        label="Next purchase"
        options={{
          purchased: 'Succeeds',
          pending: 'Awaits approval',
          cancelled: 'Is cancelled',
          refused: 'Is refused',
        }}
        value={purchaseOutcome}
        onChange={billing.setPurchaseOutcome}
      />
      <ActionRow
        actions={{
          'Approve purchase': pendingPeriod !== null && billing.approvePendingPurchase,
          'Cancel renewal': willRenew && (() => updateAccount(account.cancelRenewal)),
          Refund: isPremium && (() => updateAccount(account.refundSubscription)),
        }}
      />
    </PanelSection>
  );
}
