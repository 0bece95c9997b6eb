import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';

import type { TextColor } from '../../theme/palettes';
import { useTheme } from '../../theme/ThemeProvider';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: TextColor;
}

/** Decorative: the text beside an icon, or its control's label, carries the meaning. */
export function Icon({ name, size = 20, color = 'text' }: Props) {
  const { colors } = useTheme();

  // The minimum size reserves the glyph's space while the icon font loads.
  return (
    <View aria-hidden style={{ minWidth: size, minHeight: size }}>
      <Ionicons name={name} size={size} color={colors[color]} />
    </View>
  );
}
