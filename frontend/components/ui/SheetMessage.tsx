import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../theme/palettes';
import { spacing } from '../../theme/tokens';
import type { IconName } from './Icon';
import { PulseRings } from './PulseRings';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface Props {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  isPulsing?: boolean;
  ringSize?: number;
}

export function SheetMessage({ title, message, ringSize = 120, ...ringProps }: Props) {
  useAnnouncement(title);

  return (
    <View style={styles.container}>
      <PulseRings size={ringSize} {...ringProps} />
      <Text role="heading" variant="heading" isCentered style={styles.title}>
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" isCentered>
          {message}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: 14 },
  title: { marginTop: spacing.sm },
});
