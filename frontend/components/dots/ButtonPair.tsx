import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Button, type ButtonProps } from '../ui/Button';
import { useIsLargeText } from '../ui/useIsLargeText';

/** Two buttons side by side, or stacked if their labels would wrap. */
export function ButtonPair({ primary, secondary }: Record<'primary' | 'secondary', ButtonProps>) {
  const isLargeText = useIsLargeText();

  return (
    <View style={[styles.pair, !isLargeText && styles.inlinePair]}>
      <Button {...primary} style={styles.button} />
      <Button {...secondary} variant="secondary" style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { gap: spacing.md },
  inlinePair: { flexDirection: 'row' },
  button: { flexGrow: 1, flexShrink: 1, minWidth: '42%' },
});
