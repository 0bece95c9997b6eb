import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { brand } from '../../theme/brand';
import { applyOpacity } from '../../theme/palettes';
import { useTheme } from '../../theme/ThemeProvider';
import { radii } from '../../theme/tokens';

/** The same as Card's border, so that content stays still when one replaces the other. */
const BORDER_WIDTH = 1;
const GLOW_COLORS = [applyOpacity(brand.violet, 0.14), applyOpacity(brand.violet, 0)] as const;

interface Props extends ViewProps {
  radius?: number;
}

/** A card with a gradient border. `style` applies inside the border. */
export function HighlightCard({ radius = radii.highlightCard, style, children, ...props }: Props) {
  const { colors } = useTheme();
  const surfaceStyle = { borderRadius: radius - BORDER_WIDTH, backgroundColor: colors.card };

  return (
    <LinearGradient
      colors={brand.decorativeGradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{ padding: BORDER_WIDTH, borderRadius: radius }}
    >
      <View style={[styles.surface, surfaceStyle, style]} {...props}>
        <LinearGradient
          colors={GLOW_COLORS}
          start={{ x: 0, y: 0 }}
          end={{ x: 0.5, y: 0.8 }}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({ surface: { overflow: 'hidden' } });
