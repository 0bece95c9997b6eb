import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { usePhotoSource } from '../../hooks/usePhotoSource';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { Icon } from '../ui/Icon';

const THUMBNAIL_SIZE = 44;

/** The icon behind the image shows while the image loads, and if it fails to. */
export function EventThumbnail({ eventId }: { eventId: string }) {
  const styles = useStyles();
  const source = usePhotoSource(eventId, 'thumbnail');

  return (
    <View style={styles.frame}>
      <Icon name="image-outline" size={18} maxScale={1} color="textTertiary" />
      <Image
        accessibilityLabel="Photo thumbnail"
        accessibilityIgnoresInvertColors
        source={source}
        // Without it, a recycled row shows the previous ring's photo until its own has loaded.
        recyclingKey={eventId}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: 10,
    backgroundColor: colors.control,
  },
}));
