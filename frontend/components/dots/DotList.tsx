import { StyleSheet } from 'react-native';

import type { Dot } from '../../domain/dots';
import { useEvents } from '../../hooks/useEvents';
import { useSubscription } from '../../hooks/useSubscription';
import { spacing } from '../../theme/tokens';
import { Text } from '../ui/Text';
import { DotCard } from './DotCard';

export function DotList({ dots, dotLimit }: { dots: Dot[]; dotLimit: number }) {
  const { unreadCountByDot } = useEvents();
  const { isPremium } = useSubscription();

  return (
    <>
      {dots.map((dot) => (
        <DotCard key={dot.id} dot={dot} unreadCount={unreadCountByDot.get(dot.id) ?? 0} />
      ))}
      <Text variant="footnote" color="textSecondary" isCentered style={styles.usage}>
        {isPremium ? `${dots.length} of ${dotLimit} dots` : `Free includes ${dotLimit} active dot`}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ usage: { marginTop: spacing.sm } });
