import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../theme/palettes';
import { spacing } from '../../theme/tokens';
import { Button, type ButtonProps } from './Button';
import { Headline, type HeadlineProps } from './Headline';
import type { IconName } from './Icon';
import { PulseRings } from './PulseRings';

interface Props extends HeadlineProps {
  /** Replaces the mark. */
  icon?: IconName;
  tone?: Tone;
  isPulsing?: boolean;
  action?: ButtonProps;
}

/** Fills a screen that has no content, or whose content failed to load. */
export function EmptyState({ title, message, action, ...ringProps }: Props) {
  return (
    <View style={styles.container}>
      <PulseRings {...ringProps} />
      <Headline title={title} message={message} />
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.lg,
    paddingBottom: spacing.xxl,
  },
  action: { minWidth: 230 },
});
