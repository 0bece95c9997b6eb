import { DOT_LIMITS, FREE_HISTORY_DAYS } from '@dingdot/contract/tiers';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { formatPremiumTerm } from '../../domain/subscriptionText';
import { useNow } from '../../hooks/useNow';
import { useSubscription } from '../../hooks/useSubscription';
import { radii, spacing } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { HighlightCard } from '../ui/HighlightCard';
import { Mark } from '../ui/Mark';
import { PressableScale } from '../ui/PressableScale';
import { Skeleton, SkeletonGroup } from '../ui/Skeleton';
import { StatusPill, type StatusPillProps } from '../ui/StatusPill';
import { Text } from '../ui/Text';
import { useIsLargeText } from '../ui/useIsLargeText';

const CARD_HEIGHT = 82;
const PILLS = {
  active: { tone: 'success', icon: 'checkmark-circle', label: 'Active' },
  expiring: { tone: 'warning', icon: 'time', label: 'Expiring' },
  upgrade: { tone: 'accent', icon: 'sparkles', label: 'Upgrade' },
} as const;

export function SubscriptionCard() {
  const subscription = useSubscription();
  const now = useNow();

  if (subscription.status === 'loading') {
    return (
      <SkeletonGroup label="Loading your subscription">
        <Skeleton height={CARD_HEIGHT} radius={radii.highlightCard} />
      </SkeletonGroup>
    );
  }
  if (subscription.status === 'failed') {
    return (
      <Card accessible style={styles.card}>
        <Summary title="Subscription" detail="Couldn't load it. Pull down to try again." isMuted />
      </Card>
    );
  }
  if (subscription.isPremium) {
    return (
      <HighlightCard accessible>
        <Summary
          title="Premium"
          detail={formatPremiumTerm(subscription, now)}
          pill={subscription.willRenew === false ? PILLS.expiring : PILLS.active}
        />
      </HighlightCard>
    );
  }
  return (
    <PressableScale onPress={() => router.navigate('/paywall')}>
      <Card style={styles.card}>
        <Summary
          title="Free"
          detail={`${DOT_LIMITS.free} dot, ${FREE_HISTORY_DAYS} days of history`}
          pill={PILLS.upgrade}
        />
      </Card>
    </PressableScale>
  );
}

interface SummaryProps {
  title: string;
  detail: string;
  pill?: StatusPillProps;
  isMuted?: boolean;
}

function Summary({ title, detail, pill, isMuted }: SummaryProps) {
  const isLargeText = useIsLargeText();

  return (
    <View style={styles.summary}>
      <Mark size={42} isMuted={isMuted} />
      <View style={[styles.body, isLargeText ? styles.stackedBody : styles.inlineBody]}>
        <View style={styles.texts}>
          <Text variant="subheading">{title}</Text>
          <Text variant="secondary" color="textSecondary">
            {detail}
          </Text>
        </View>
        {pill && <StatusPill {...pill} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.highlightCard },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    // The card's border adds 1 pt on each side.
    minHeight: CARD_HEIGHT - 2,
    padding: spacing.lg,
  },
  body: { flex: 1, gap: spacing.sm },
  inlineBody: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  stackedBody: { alignItems: 'flex-start' },
  texts: { flexShrink: 1, maxWidth: '100%', gap: 2 },
});
