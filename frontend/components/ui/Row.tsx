import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable, View, type AccessibilityProps } from 'react-native';

import type { Tone } from '../../theme/palettes';
import { createThemedStyles, useTheme } from '../../theme/ThemeProvider';
import { DISABLED_OPACITY, sizes, spacing } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { useIsLargeText } from './useIsLargeText';

export interface RowProps extends Pick<AccessibilityProps, 'role' | 'aria-checked' | 'aria-label'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the chevron of a pressable row. With large text, it moves below the subtitle. */
  accessory?: ReactNode;
  /** True for an accessory that is narrow enough to stay beside large text. */
  isAccessoryNarrow?: boolean;
  onPress?: () => void;
  isDisabled?: boolean;
  isLoading?: boolean;
}

export function Row(props: RowProps) {
  const { title, subtitle, icon, tone, accessory, isAccessoryNarrow, ...controlProps } = props;
  const { onPress, isDisabled, isLoading, ...aria } = controlProps;
  const { colors } = useTheme();
  const styles = useStyles();
  const isStacked = useIsLargeText() && !isAccessoryNarrow;
  // The subtitle keeps its contrast, because it says why the row is disabled.
  const dimmedStyle = isDisabled && styles.disabled;

  const content = (
    <>
      {icon && (
        <View style={dimmedStyle}>
          <IconTile icon={icon} tone={tone} />
        </View>
      )}
      <View style={isStacked ? styles.stackedBody : styles.body}>
        <View style={styles.texts}>
          <Text
            variant="bodyStrong"
            color={tone === 'danger' ? 'danger' : 'text'}
            style={dimmedStyle}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="secondary" color="textSecondary">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {accessory && !isLoading ? <View style={dimmedStyle}>{accessory}</View> : null}
      </View>
      {isLoading && <ActivityIndicator aria-hidden color={colors.textSecondary} />}
      {onPress && !accessory && !isLoading && !isDisabled && (
        <Icon name="chevron-forward" size={18} color="textTertiary" />
      )}
    </>
  );

  if (!onPress) {
    return (
      <View accessible style={styles.row} {...aria}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-busy={isLoading}
      disabled={Boolean(isDisabled) || isLoading}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      {...aria}
    >
      {content}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  pressed: { backgroundColor: colors.control },
  disabled: { opacity: DISABLED_OPACITY },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  stackedBody: { flex: 1, alignItems: 'flex-start', gap: spacing.sm },
  texts: { flexShrink: 1 },
}));
