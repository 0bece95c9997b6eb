import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme/tokens';
import { IconButton } from './IconButton';
import { leaveScreen } from './leaveScreen';
import { Text } from './Text';

/** The header does not scroll, so its title stays on one line. */
const MAX_TITLE_SCALE = 1.5;

interface Props {
  isModal: boolean;
  title?: string;
  accessory?: ReactNode;
}

export function ScreenHeader({ isModal, title, accessory }: Props) {
  return (
    <View style={[styles.header, isModal && styles.modalHeader]}>
      <IconButton
        icon={isModal ? 'close' : 'chevron-back'}
        label={isModal ? 'Close' : 'Back'}
        onPress={leaveScreen}
      />
      {title ? (
        <Text
          role="heading"
          variant="bodyStrong"
          isCentered
          maxFontSizeMultiplier={MAX_TITLE_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
      ) : null}
      <View style={styles.accessory}>{accessory}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  modalHeader: { paddingTop: spacing.lg },
  title: { flex: 1 },
  // As wide as the leading button, which centers the title.
  accessory: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
  },
});
