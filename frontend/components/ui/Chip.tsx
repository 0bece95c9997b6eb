import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { createThemedStyles, useTheme } from '../../theme/ThemeProvider';
import { DISABLED_OPACITY, radii, spacing } from '../../theme/tokens';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface Props {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
}

/** Has the same width in every state, so that a row of chips does not rewrap after a press. */
export function Chip({ label, onPress, isSelected, isDisabled, isLoading = false }: Props) {
  const { colors } = useTheme();
  const styles = useStyles();
  const textColor = isSelected ? 'background' : 'text';

  return (
    <PressableScale
      aria-label={label}
      aria-selected={isSelected}
      aria-busy={isLoading}
      disabled={isLoading || isDisabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected, isDisabled && styles.disabled]}>
        <Text variant="secondaryStrong" color={textColor} style={isLoading && styles.transparent}>
          {label}
        </Text>
        {isLoading && (
          <ActivityIndicator
            aria-hidden
            color={colors[textColor]}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
    </PressableScale>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { flexShrink: 1, paddingVertical: spacing.xs },
  chip: {
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.sheet,
    backgroundColor: colors.control,
  },
  selected: { backgroundColor: colors.text },
  disabled: { opacity: DISABLED_OPACITY },
  transparent: { opacity: 0 },
}));
