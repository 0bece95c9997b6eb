import { useStore } from 'zustand';

import { ActionRow, ChoiceRow, PanelSection, SwitchRow } from './PanelControls';
import type { SectionProps } from './sectionProps';

export function CloudSection({
  services: { cloudStore },
  reactivateApp,
  restartApp,
}: SectionProps) {
  const { status } = useStore(cloudStore.state);
  const account = cloudStore.getAccount();
  const { isFull } = useStore(account.state);

  return (
    <PanelSection title="iCloud">
      <ChoiceRow
        label="Account"
        options={{
          available: 'Signed in',
          noAccount: 'Signed out',
          restricted: 'Restricted',
          temporarilyUnavailable: 'Temporarily unavailable',
          couldNotDetermine: 'Unknown',
        }}
        value={status}
        onChange={(nextStatus) => {
          cloudStore.setAccountStatus(nextStatus);
          reactivateApp();
        }}
      />
      <SwitchRow label="Storage is full" isOn={isFull} onChange={account.setFull} />
      <ActionRow
        actions={{
          'Switch account': () => {
            cloudStore.switchAccount();
            restartApp();
          },
          'Reset iCloud data': () => {
            account.resetData();
            reactivateApp();
          },
        }}
      />
    </PanelSection>
  );
}
