import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { brand } from '../../theme/brand';
import { radii, spacing } from '../../theme/tokens';
import { HighlightCard } from '../ui/HighlightCard';
import { Text } from '../ui/Text';
import { getCodeSize } from './qrGeometry';
import { RingCode } from './RingCode';

const CARD_PADDING = 20;
/** Leaves room for the name and the buttons on a small iPhone. */
const MAX_TILE_HEIGHT_RATIO = 0.375;

export function QrCard({ name, ringUrl }: { name: string; ringUrl: string }) {
  const { width, height } = useWindowDimensions();
  const tileSize = Math.floor(
    Math.min(width - 2 * (spacing.gutter + CARD_PADDING), height * MAX_TILE_HEIGHT_RATIO),
  );

  return (
    <HighlightCard style={styles.card}>
      <View
        accessible
        accessibilityIgnoresInvertColors
        role="img"
        aria-label={`QR code for ${name}`}
        style={[styles.tile, { width: tileSize, height: tileSize }]}
      >
        <RingCode ringUrl={ringUrl} size={getCodeSize(ringUrl, tileSize)} />
      </View>
      <View style={styles.caption}>
        <Text role="heading" variant="heading" isCentered>
          {name}
        </Text>
        <Text variant="secondary" color="textSecondary" isCentered>
          Scan to ring
        </Text>
      </View>
    </HighlightCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: CARD_PADDING, padding: CARD_PADDING },
  tile: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: brand.white,
  },
  caption: { gap: spacing.xs },
});
