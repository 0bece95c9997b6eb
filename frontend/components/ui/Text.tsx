import { Text as NativeText, type TextProps } from 'react-native';

import type { TextColor } from '../../theme/palettes';
import { useTheme } from '../../theme/ThemeProvider';
import { MAX_FONT_SCALE, typography } from '../../theme/tokens';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: TextColor;
  isCentered?: boolean;
}

/** As in iOS, titles grow less than body text, so that a long word still fits on a line. */
const MAX_SCALED_FONT_SIZE = 44;

export function Text({ variant = 'body', color = 'text', isCentered, style, ...props }: Props) {
  const { colors } = useTheme();
  const font = typography[variant];

  return (
    <NativeText
      // Avoids a single word on the last line.
      lineBreakStrategyIOS="standard"
      maxFontSizeMultiplier={Math.min(MAX_FONT_SCALE, MAX_SCALED_FONT_SIZE / font.fontSize)}
      style={[font, { color: colors[color] }, isCentered && { textAlign: 'center' }, style]}
      {...props}
    />
  );
}
