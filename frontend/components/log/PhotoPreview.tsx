import { Image } from 'expo-image';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useIsOffline } from '../../hooks/useIsOffline';
import { usePhotoSource } from '../../hooks/usePhotoSource';
import { brand } from '../../theme/brand';
import { applyOpacity } from '../../theme/palettes';
import { radii, spacing } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { PressableScale } from '../ui/PressableScale';
import { Text } from '../ui/Text';
import { TextLink } from '../ui/TextLink';

/** A phone camera's ratio. It is constant, so the replies stay still when the photo arrives. */
const FRAME_ASPECT_RATIO = 4 / 3;

/** Shows the whole photo. Its blurred thumbnail fills the rest of the frame. */
export function PhotoPreview({ eventId, onPress }: { eventId: string; onPress: () => void }) {
  const photoSource = usePhotoSource(eventId, 'photo');
  const thumbnailSource = usePhotoSource(eventId, 'thumbnail');
  const isOffline = useIsOffline();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');

  if (status === 'failed') {
    return (
      <Card style={[styles.frame, styles.failure]}>
        <IconTile icon={isOffline ? 'cloud-offline-outline' : 'image-outline'} tone="neutral" />
        <Text variant="secondary" color="textSecondary" isCentered>
          {isOffline ? "The photo will load when you're back online" : "Couldn't load the photo"}
        </Text>
        {!isOffline && (
          <TextLink label="Try again" onPress={() => setStatus('loading')} style={styles.retry} />
        )}
      </Card>
    );
  }

  const isLoading = status === 'loading';
  return (
    <PressableScale
      aria-label={isLoading ? 'Loading photo' : 'View photo at full size'}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={onPress}
    >
      <Card accessibilityIgnoresInvertColors style={styles.frame}>
        <Image source={thumbnailSource} blurRadius={24} style={styles.backdrop} />
        <Image
          accessibilityLabel="Visitor's photo"
          source={photoSource}
          contentFit="contain"
          onLoad={() => setStatus('loaded')}
          onError={() => setStatus('failed')}
          style={StyleSheet.absoluteFill}
        />
        {isLoading ? (
          <View style={styles.badge}>
            <ActivityIndicator color={brand.white} />
          </View>
        ) : (
          <View style={[styles.badge, styles.cornerBadge]}>
            <Icon name="expand-outline" size={18} color="onFill" />
          </View>
        )}
      </Card>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: FRAME_ASPECT_RATIO, alignItems: 'center', justifyContent: 'center' },
  // Larger than the frame, which hides the edges of the blur.
  backdrop: { position: 'absolute', inset: -48 },
  failure: { gap: spacing.md, padding: spacing.lg },
  retry: { marginVertical: -spacing.md },
  badge: {
    padding: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: applyOpacity(brand.black, 0.55),
  },
  cornerBadge: { position: 'absolute', end: 10, bottom: 10 },
});
