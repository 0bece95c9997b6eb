import { FREE_RETENTION_MS } from '@dingdot/contract/tiers';
import { DAY_MS } from '@dingdot/contract/time';
import { StyleSheet } from 'react-native';

import { useOpenPage } from '../../hooks/useOpenPage';
import { HighlightCard } from '../ui/HighlightCard';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

/** A short form of the backend's /privacy page. The two must agree. */
export function PrivacySummary() {
  const openPage = useOpenPage();

  return (
    <>
      <HighlightCard accessible style={styles.statement}>
        <Text variant="subheading">No camera. No microphone.{'\n'}No tracking.</Text>
        <Text variant="secondary" color="textSecondary">
          Dingdot never asks who you are. Visitors share only what they choose to add.
        </Text>
      </HighlightCard>
      <Section
        title="What is where"
        action={{ label: 'Privacy policy', role: 'link', onPress: () => openPage('/privacy') }}
      >
        <RowGroup>
          <Row
            icon="cloud-outline"
            title="In your iCloud"
            subtitle="Your dots, their locations, your plan, and the key that links your devices."
          />
          <Row
            icon="server-outline"
            title="On Dingdot's server"
            subtitle={`Door names and links, alert settings, your subscription, and rings with their notes and photos. On Free, a ring is deleted after ${FREE_RETENTION_MS / DAY_MS} days.`}
          />
          <Row
            icon="phone-portrait-outline"
            title="On this iPhone"
            subtitle="That key, and a copy of your dots and log for when you're offline."
          />
        </RowGroup>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({ statement: { gap: 6, padding: 18 } });
