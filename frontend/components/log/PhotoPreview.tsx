import { Image, type ImageLoadEventData } from 'expo-image';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';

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

/** Leaves the replies in view on a small phone, and keeps them still when the photo arrives. */
const WINDOW_HEIGHT_RATIO = 0.3;

/** A landscape photo fills the frame. Any other is shown whole, over its blurred thumbnail. */
export function PhotoPreview({ eventId, onPress }: { eventId: string; onPress: () => void }) {
  const photoSource = usePhotoSource(eventId, 'photo');
  const thumbnailSource = usePhotoSource(eventId, 'thumbnail');
  const isOffline = useIsOffline();
  const minHeight = Math.round(useWindowDimensions().height * WINDOW_HEIGHT_RATIO);
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const [isLandscape, setIsLandscape] = useState(true);

  function showPhoto({ source }: ImageLoadEventData) {
    setIsLandscape(source.width > source.height);
    setStatus('loaded');
  }

  if (status === 'failed') {
    return (
      <Card style={[styles.frame, styles.failure, { minHeight }]}>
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
      <Card accessibilityIgnoresInvertColors style={[styles.frame, { minHeight }]}>
        <Image source={thumbnailSource} blurRadius={24} style={styles.backdrop} />
        <Image
          accessibilityLabel="Visitor's photo"
          source={photoSource}
          contentFit={isLandscape ? 'cover' : 'contain'}
          onLoad={showPhoto}
          onError={() => setStatus('failed')}
          style={[StyleSheet.absoluteFill, isLoading && styles.transparent]}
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
  frame: { alignItems: 'center', justifyContent: 'center' },
  // Larger than the frame, which hides the edges of the blur.
  backdrop: { position: 'absolute', inset: -48 },
  transparent: { opacity: 0 },
  failure: { gap: spacing.md, padding: spacing.lg },
  retry: { marginVertical: -spacing.md },
  badge: {
    padding: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: applyOpacity(brand.black, 0.55),
  },
  cornerBadge: { position: 'absolute', end: 10, bottom: 10 },
});
