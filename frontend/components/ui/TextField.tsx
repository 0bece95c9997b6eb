import { useState, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { createThemedStyles, useTheme } from '../../theme/ThemeProvider';
import { MAX_FONT_SCALE, radii, sizes, spacing, typography } from '../../theme/tokens';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

/** The counter shares the input's line, and a larger one would hide the typed text. */
const MAX_COUNTER_SCALE = 1.25;

interface Props extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  ref?: Ref<TextInput>;
  label: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
  counter?: { count: number; max: number };
}

export function TextField({ label, hint, error, counter, ...inputProps }: Props) {
  const { colors } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const message = error ?? hint;
  useAnnouncement(error);

  return (
    <View style={styles.container}>
      <Text aria-hidden variant="label" color="textSecondary" style={styles.inset}>
        {label}
      </Text>
      <View style={[styles.box, isFocused && styles.focused, error ? styles.invalid : null]}>
        <TextInput
          aria-label={label}
          accessibilityHint={message}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textTertiary}
          selectionColor={colors.accent}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
          {...inputProps}
        />
        {counter && (
          <Text
            aria-label={`${counter.count} of ${counter.max} characters`}
            variant="footnote"
            maxFontSizeMultiplier={MAX_COUNTER_SCALE}
            color={counter.count > counter.max ? 'danger' : 'textTertiary'}
            style={styles.counter}
          >
            {counter.count}/{counter.max}
          </Text>
        )}
      </View>
      {message ? (
        <Text variant="footnote" color={error ? 'danger' : 'textSecondary'} style={styles.inset}>
          {message}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: spacing.sm, paddingTop: 6 },
  inset: { paddingHorizontal: spacing.xs },
  box: {
    flexDirection: 'row',
    minHeight: sizes.input,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.input,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  // A line height would shift the text of a single-line input on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
  counter: { alignSelf: 'center', paddingEnd: spacing.lg, fontVariant: ['tabular-nums'] },
}));
