import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { brand } from '../../theme/brand';
import { applyOpacity } from '../../theme/palettes';
import { createThemedStyles, useTheme } from '../../theme/ThemeProvider';
import { DISABLED_OPACITY, radii, sizes, spacing } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

const LABEL_COLORS = {
  primary: 'onFill',
  secondary: 'text',
  destructive: 'onFill',
  text: 'accent',
  destructiveText: 'danger',
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps) {
  const { label, onPress, variant = 'primary', icon, isLoading = false, isDisabled, style } = props;
  const { colors } = useTheme();
  const styles = useStyles();
  const labelColor = LABEL_COLORS[variant];

  return (
    <PressableScale
      aria-label={label}
      aria-busy={isLoading}
      disabled={isLoading || isDisabled}
      onPress={() => onPress()}
      style={[styles.target, style]}
    >
      <View style={[styles.button, styles[variant], isDisabled && styles.disabled]}>
        {variant === 'primary' && (
          <LinearGradient
            colors={brand.buttonGradient}
            start={{ x: 0, y: 0.4 }}
            end={{ x: 1, y: 0.6 }}
            style={[StyleSheet.absoluteFill, styles.target]}
          />
        )}
        {isLoading && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
        {icon && !isLoading && <Icon name={icon} color={labelColor} />}
        <Text variant="bodyStrong" color={labelColor} isCentered style={styles.label}>
          {label}
        </Text>
      </View>
    </PressableScale>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { borderRadius: radii.button },
  button: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  primary: { boxShadow: `0 6px 18px ${applyOpacity(brand.violet, 0.26)}` },
  secondary: { backgroundColor: colors.control, borderWidth: 1, borderColor: colors.border },
  destructive: { backgroundColor: colors.dangerFill },
  text: { minHeight: sizes.touchTarget },
  destructiveText: { minHeight: sizes.touchTarget },
  disabled: { opacity: DISABLED_OPACITY, boxShadow: [] },
  label: { flexShrink: 1 },
}));
