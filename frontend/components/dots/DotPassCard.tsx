import { StyleSheet, View } from 'react-native';

import type { Dot } from '../../domain/dots';
import { maskRingUrl } from '../../domain/dotText';
import { radii, spacing } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { HighlightCard } from '../ui/HighlightCard';
import { Mark } from '../ui/Mark';
import { Text } from '../ui/Text';
import { DotStatusPill } from './DotStatusPill';
import { DotTitle } from './DotTitle';

export function DotPassCard({ dot }: { dot: Dot }) {
  const isActive = dot.status === 'active';
  const Surface = isActive ? HighlightCard : Card;

  return (
    <Surface style={styles.card}>
      <View style={styles.line}>
        <Mark size={46} isMuted={!isActive} />
        <DotStatusPill status={dot.status} />
      </View>
      <DotTitle dot={dot} isHeading />
      {dot.ringUrl !== null && (
        <>
          <Divider />
          <View style={styles.line}>
            <Text variant="footnote" color="textSecondary" style={styles.url}>
              {maskRingUrl(dot.ringUrl)}
            </Text>
            <Text
              variant="footnote"
              color="textSecondary"
              aria-label={`Token version ${dot.tokenVersion}`}
            >
              Token v{dot.tokenVersion}
            </Text>
          </View>
        </>
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: 15, padding: 20, borderRadius: radii.highlightCard },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  url: { maxWidth: '100%' },
});
