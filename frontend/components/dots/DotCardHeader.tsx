import { StyleSheet, View } from 'react-native';

import type { Dot } from '../../domain/dots';
import { spacing } from '../../theme/tokens';
import { Mark } from '../ui/Mark';
import { DotStatusPill } from './DotStatusPill';
import { DotTitle } from './DotTitle';

const MARK_SIZE = 44;

export function DotCardHeader({ dot }: { dot: Dot }) {
  return (
    <View style={styles.header}>
      <Mark size={MARK_SIZE} isMuted={dot.status !== 'active'} />
      <View style={styles.body}>
        <DotTitle dot={dot} />
        <DotStatusPill status={dot.status} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: spacing.md },
  // With a long name or large text, the pill wraps to its own line instead of narrowing the name.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
