import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { applyOpacity } from '../../theme/palettes';
import { useTheme } from '../../theme/ThemeProvider';

const GRADIENT_HEIGHT = 24;

/** Hides scrolling content in the last `height` points of its parent, behind a soft upper edge. */
export function ScrollFade({ height }: { height: number }) {
  const { colors } = useTheme();

  return (
    <LinearGradient
      colors={[applyOpacity(colors.background, 0), colors.background]}
      locations={[0, Math.min(GRADIENT_HEIGHT / height, 1)]}
      style={[styles.fade, { height }]}
    />
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
});
