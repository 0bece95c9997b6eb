import Ionicons from '@expo/vector-icons/Ionicons';
import { useWindowDimensions, View } from 'react-native';

import type { TextColor } from '../../theme/palettes';
import { useTheme } from '../../theme/ThemeProvider';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  /** The largest factor by which Dynamic Type enlarges the icon. */
  maxScale?: number;
  color?: TextColor;
}

/** Decorative: the text beside an icon, or its control's label, carries the meaning. */
export function Icon({ name, size = 20, maxScale = 1.5, color = 'text' }: Props) {
  const { colors } = useTheme();
  const scaledSize = Math.round(size * Math.min(useWindowDimensions().fontScale, maxScale));

  // The minimum size reserves the glyph's space while the icon font loads.
  return (
    <View aria-hidden style={{ minWidth: scaledSize, minHeight: scaledSize }}>
      <Ionicons name={name} size={scaledSize} color={colors[color]} />
    </View>
  );
}
