import { FREE_HISTORY_DAYS } from '@dingdot/contract/tiers';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { useSubscription } from '../../hooks/useSubscription';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';

export function PremiumFooter() {
  const { isPremium } = useSubscription();
  if (isPremium) return null;

  return (
    <Card style={styles.card}>
      <Row
        icon="sparkles-outline"
        title="Older rings need Premium"
        subtitle={`Free shows the last ${FREE_HISTORY_DAYS} days`}
        onPress={() => router.navigate('/paywall')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginTop: 20 } });
