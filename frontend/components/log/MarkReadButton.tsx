import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import type { CachedEvent } from '../../domain/events';
import { useMarkRead } from '../../hooks/useEventMutations';
import { sizes, spacing } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export function MarkReadButton({ event }: { event: CachedEvent }) {
  const markRead = useMarkRead();

  function markEventRead() {
    markRead.mutate(event.id);
    AccessibilityInfo.announceForAccessibility('Marked as read');
  }

  if (!event.read) {
    return (
      <Button label="Mark read" icon="checkmark-done" variant="secondary" onPress={markEventRead} />
    );
  }
  return (
    <View style={styles.status}>
      <Icon name="checkmark-done" size={18} color="textSecondary" />
      <Text variant="secondaryStrong" color="textSecondary">
        Marked as read
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // As high as the button, so that the content above stays still.
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
  },
});
