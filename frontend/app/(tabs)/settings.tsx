import { router } from 'expo-router';

import { AppearanceRow } from '../../components/settings/AppearanceRow';
import { CloudStatusRow } from '../../components/settings/CloudStatusRow';
import { NotificationsRow } from '../../components/settings/NotificationsRow';
import { QuietHoursRow } from '../../components/settings/QuietHoursRow';
import { SubscriptionActions } from '../../components/settings/SubscriptionActions';
import { SubscriptionCard } from '../../components/settings/SubscriptionCard';
import { TestRingRow } from '../../components/settings/TestRingRow';
import { NotificationsBanner } from '../../components/status/NotificationsBanner';
import { OfflineBanner } from '../../components/status/OfflineBanner';
import { OfflineTag } from '../../components/status/OfflineTag';
import { Row } from '../../components/ui/Row';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { TabScreen } from '../../components/ui/TabScreen';
import { useRefresh } from '../../hooks/useRefresh';

export default function SettingsScreen() {
  const pullToRefresh = useRefresh();

  return (
    <TabScreen title="Settings" accessory={<OfflineTag />} pullToRefresh={pullToRefresh}>
      <NotificationsBanner />
      <OfflineBanner title="Reconnect for purchases and test rings" />
      <SubscriptionCard />
      <SubscriptionActions />
      <Section title="Alerts">
        <RowGroup>
          <NotificationsRow />
          <TestRingRow />
          <QuietHoursRow />
        </RowGroup>
      </Section>
      <Section title="Your data">
        <RowGroup>
          <CloudStatusRow />
          <Row
            icon="shield-checkmark-outline"
            title="Privacy"
            onPress={() => router.navigate('/privacy')}
          />
        </RowGroup>
      </Section>
      <RowGroup>
        <AppearanceRow />
      </RowGroup>
    </TabScreen>
  );
}
