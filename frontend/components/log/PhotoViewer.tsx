import { Image } from 'expo-image';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { usePhotoSource } from '../../hooks/usePhotoSource';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

const MAX_ZOOM_SCALE = 5;

interface Props {
  eventId: string;
  isOpen: boolean;
  onClose: () => void;
}

export function PhotoViewer({ eventId, isOpen, onClose }: Props) {
  const styles = useStyles();
  const source = usePhotoSource(eventId, 'photo');

  return (
    <Modal
      visible={isOpen}
      animationType="slide"
      presentationStyle="pageSheet"
      allowSwipeDismissal
      onRequestClose={onClose}
    >
      <SafeAreaView style={styles.screen} onAccessibilityEscape={onClose}>
        <View style={styles.header}>
          <IconButton icon="close" label="Close" onPress={onClose} />
        </View>
        <ScrollView maximumZoomScale={MAX_ZOOM_SCALE} contentContainerStyle={styles.zoomArea}>
          <Image
            accessible
            accessibilityLabel="Visitor's photo at full size"
            accessibilityIgnoresInvertColors
            source={source}
            contentFit="contain"
            // Zooming needs every pixel, not only as many as fit the screen.
            allowDownscaling={false}
            style={StyleSheet.absoluteFill}
          />
        </ScrollView>
        <Text variant="footnote" color="textSecondary" isCentered style={styles.hint}>
          Pinch to zoom
        </Text>
      </SafeAreaView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { flexDirection: 'row', padding: spacing.gutter, paddingBottom: spacing.sm },
  zoomArea: { flex: 1 },
  hint: { padding: spacing.lg },
}));
