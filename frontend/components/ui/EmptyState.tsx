import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../theme/palettes';
import { spacing } from '../../theme/tokens';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { PulseRings } from './PulseRings';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  title: string;
  message?: string;
  /** Replaces the mark. */
  icon?: IconName;
  tone?: Tone;
  isPulsing?: boolean;
  action?: ButtonProps;
}

/** Fills a screen that has no content, or whose content failed to load. */
export function EmptyState({ title, message, action, children, ...ringProps }: Props) {
  return (
    <View style={styles.container}>
      <PulseRings {...ringProps} />
      <View style={styles.texts}>
        <Text role="heading" variant="heading" isCentered>
          {title}
        </Text>
        {message ? (
          <Text color="textSecondary" isCentered>
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button {...action} style={styles.action} />}
      {children}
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
  texts: { alignSelf: 'stretch', gap: spacing.sm },
  action: { minWidth: 230 },
});
