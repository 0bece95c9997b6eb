import { StyleSheet, View } from 'react-native';

import type { Dot } from '../../domain/dots';
import { spacing } from '../../theme/tokens';
import { Mark } from '../ui/Mark';
import { Text } from '../ui/Text';
import { useIsLargeText } from '../ui/useIsLargeText';
import { DotStatusPill } from './DotStatusPill';

export function DotCardHeader({ dot }: { dot: Dot }) {
  // The pill "Needs a new code" is too wide to share a line with the name.
  const isStacked = useIsLargeText() || dot.status === 'needsCode';

  return (
    <View style={styles.header}>
      <Mark size={42} isMuted={dot.status !== 'active'} />
      <View style={[styles.body, isStacked ? styles.stackedBody : styles.inlineBody]}>
        <View style={styles.texts}>
          <Text variant="subheading">{dot.name}</Text>
          {dot.locationLabel ? (
            <Text variant="secondary" color="textSecondary">
              {dot.locationLabel}
            </Text>
          ) : null}
        </View>
        <DotStatusPill status={dot.status} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: 44 },
  body: { flex: 1, gap: spacing.sm },
  inlineBody: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  stackedBody: { alignItems: 'flex-start' },
  texts: { flexShrink: 1, maxWidth: '100%' },
});
