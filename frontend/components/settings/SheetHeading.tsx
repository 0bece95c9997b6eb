import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Text } from '../ui/Text';
import { useAnnouncement } from '../ui/useAnnouncement';

/** The heading of a sheet that holds a list, and so has no room for SheetMessage's rings. */
export function SheetHeading({ title, message }: { title: string; message: string }) {
  useAnnouncement(title);

  return (
    <View style={styles.heading}>
      <Text role="heading" variant="heading" isCentered>
        {title}
      </Text>
      <Text variant="secondary" color="textSecondary" isCentered>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: spacing.xs, paddingBottom: spacing.sm } });
