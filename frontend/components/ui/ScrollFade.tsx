import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { applyOpacity } from '../../theme/palettes';
import { useTheme } from '../../theme/ThemeProvider';

/** Fades scrolling content into the background over the last `height` points of its parent. */
export function ScrollFade({ height }: { height: number }) {
  const { colors } = useTheme();

  return (
    <LinearGradient
      colors={[applyOpacity(colors.background, 0), colors.background]}
      locations={[0, 0.6]}
      style={[styles.fade, { height }]}
    />
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
});
