import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { Fault } from '../../backend/controlSchemas';
import { ActionRow, ChoiceRow, PanelSection, SwitchRow } from './PanelControls';
import { POLLING_OPTIONS, type SectionProps } from './sectionProps';

export function DeviceSection({ services, backend, reactivateApp, restartApp }: SectionProps) {
  const { cacheStore, networkMonitor, notificationService } = services;
  const { isConnected } = useStore(networkMonitor.state);
  const { permission, badgeCount } = useStore(notificationService.state);
  const { data: status, refetch: refetchStatus } = useQuery({
    ...POLLING_OPTIONS,
    queryKey: ['status'],
    queryFn: backend.getStatus,
  });

  async function setFaultMode(mode: Fault['mode'] | 'none') {
    await backend.clearFaults();
    if (mode !== 'none') await backend.addFault({ mode });
    await refetchStatus();
    reactivateApp();
  }

  return (
    <PanelSection title="Device and backend">
      <SwitchRow label="Network" isOn={isConnected} onChange={networkMonitor.setConnected} />
      <ChoiceRow
        label="Backend"
        options={{
          none: 'Working',
          unreachable: 'Unreachable',
          failing: 'Failing',
          hanging: 'Not answering',
          responseLost: 'Losing responses',
        }}
        value={status?.faultModes[0] ?? 'none'}
        onChange={(mode) => void setFaultMode(mode)}
      />
      <ChoiceRow
        label={`Notifications (icon badge: ${badgeCount})`}
        options={{ undetermined: 'Not asked', granted: 'Allowed', denied: 'Denied' }}
        value={permission}
        onChange={(nextPermission) => {
          notificationService.setPermission(nextPermission);
          reactivateApp();
        }}
      />
      <ActionRow
        actions={{
          'Restart the app': restartApp,
          Reinstall: () => {
            cacheStore.clear();
            notificationService.setPermission('undetermined');
            restartApp();
          },
        }}
      />
    </PanelSection>
  );
}
