import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../theme/palettes';
import { spacing } from '../../theme/tokens';
import { Headline, type HeadlineProps } from './Headline';
import type { IconName } from './Icon';
import { PulseRings } from './PulseRings';
import { useAnnouncement } from './useAnnouncement';
import { useIsLargeText } from './useIsLargeText';

interface Props extends HeadlineProps {
  icon?: IconName;
  tone?: Tone;
  isPulsing?: boolean;
  ringSize?: number;
}

export function SheetMessage({ title, message, ringSize = 120, ...ringProps }: Props) {
  // With large text, the rings would push the sheet's buttons out of view.
  const hasRings = !useIsLargeText();
  useAnnouncement(title);

  return (
    <View style={styles.container}>
      {hasRings && <PulseRings size={ringSize} {...ringProps} />}
      <Headline title={title} message={message} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.lg, paddingHorizontal: spacing.md, paddingBottom: 14 },
});
