import { StyleSheet, View } from 'react-native';

import { getToneTextColor, type Tone } from '../../theme/palettes';
import { useTheme } from '../../theme/ThemeProvider';
import { radii, spacing } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface StatusPillProps {
  tone: Tone;
  icon: IconName;
  label: string;
}

/** Has an icon and a text, so that color is never the only signal. */
export function StatusPill({ tone, icon, label }: StatusPillProps) {
  const { colors } = useTheme();
  const textColor = getToneTextColor(tone);

  return (
    <View style={[styles.pill, { backgroundColor: colors.tones[tone].tint }]}>
      <Icon name={icon} size={14} color={textColor} />
      <Text variant="caption" color={textColor} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingVertical: 5,
    paddingStart: spacing.sm,
    paddingEnd: 10,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
