import { ActivityIndicator, View } from 'react-native';

import { createThemedStyles, useTheme } from '../../theme/ThemeProvider';
import { DISABLED_OPACITY, radii, spacing } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface Props {
  label: string;
  onPress: () => void;
  icon?: IconName;
  isSelected?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
}

export function Chip({ label, onPress, icon, isSelected, isDisabled, isLoading = false }: Props) {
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
        {isLoading && <ActivityIndicator aria-hidden color={colors[textColor]} />}
        {icon && !isLoading && <Icon name={icon} size={16} color={textColor} />}
        <Text variant="secondaryStrong" color={textColor} style={styles.label}>
          {label}
        </Text>
      </View>
    </PressableScale>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { flexShrink: 1, paddingVertical: spacing.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.sheet,
    backgroundColor: colors.control,
  },
  selected: { backgroundColor: colors.text },
  disabled: { opacity: DISABLED_OPACITY },
  label: { flexShrink: 1 },
}));
