import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import type { Dot } from '../../domain/dots';
import { formatLastRing } from '../../domain/dotText';
import { useNow } from '../../hooks/useNow';
import { useTimePattern } from '../../hooks/useTimePattern';
import { radii, spacing } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { CountBadge } from '../ui/CountBadge';
import { Divider } from '../ui/Divider';
import { HighlightCard } from '../ui/HighlightCard';
import { Icon } from '../ui/Icon';
import { PressableScale } from '../ui/PressableScale';
import { Text } from '../ui/Text';
import { DotCardHeader } from './DotCardHeader';
import { NewCodeActions } from './NewCodeActions';

export function DotCard({ dot, unreadCount }: { dot: Dot; unreadCount: number }) {
  const lastRingText = formatLastRing(dot.lastRingAt, useNow(), useTimePattern());
  const Surface = unreadCount > 0 ? HighlightCard : Card;

  function openDetail() {
    router.navigate(`/dots/${dot.id}`);
  }

  // VoiceOver cannot reach buttons inside a button, so only the header of this card is one.
  if (dot.status === 'needsCode') {
    return (
      <Card style={dotCardStyle}>
        <PressableScale onPress={openDetail}>
          <DotCardHeader dot={dot} />
        </PressableScale>
        <Divider />
        <NewCodeActions dot={dot} />
      </Card>
    );
  }

  return (
    <PressableScale onPress={openDetail}>
      <Surface style={dotCardStyle}>
        <DotCardHeader dot={dot} />
        <Divider />
        <View style={styles.footer}>
          <Icon name="time-outline" size={16} color="textSecondary" />
          <View style={styles.activity}>
            <Text variant="secondary" color="textSecondary" style={styles.lastRing}>
              {lastRingText}
            </Text>
            {unreadCount > 0 && <CountBadge count={unreadCount} suffix="new" />}
          </View>
          <Icon name="chevron-forward" size={18} color="textTertiary" />
        </View>
      </Surface>
    </PressableScale>
  );
}

export const dotCardStyle = {
  gap: 14,
  padding: 18,
  paddingBottom: spacing.lg,
  borderRadius: radii.highlightCard,
};

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: 24 },
  // The badge wraps to its own line instead of narrowing the text.
  activity: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  lastRing: { flexGrow: 1, maxWidth: '100%' },
});
