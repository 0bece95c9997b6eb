import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from './Button';
import { useIsLargeText } from './useIsLargeText';

/** Two buttons side by side, or stacked if their labels would wrap. */
export function ButtonPair({ first, second }: Record<'first' | 'second', ButtonProps>) {
  const isLargeText = useIsLargeText();

  return (
    <View style={[styles.pair, !isLargeText && styles.inlinePair]}>
      <Button {...first} style={styles.button} />
      <Button {...second} variant="secondary" style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { gap: 10 },
  inlinePair: { flexDirection: 'row' },
  button: { flexGrow: 1, flexShrink: 1, minWidth: '40%' },
});
