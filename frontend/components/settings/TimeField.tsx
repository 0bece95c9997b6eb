import { StyleSheet, View } from 'react-native';

import { formatTimeOfDay } from '../../domain/quietHours';
import { useServices } from '../../hooks/useServices';
import { useTimePattern } from '../../hooks/useTimePattern';
import { useTheme } from '../../theme/ThemeProvider';
import { radii, spacing } from '../../theme/tokens';
import type { IconName } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

interface Props {
  label: string;
  icon: IconName;
  /** A time of day in the form HH:MM. */
  value: string;
  isEditing: boolean;
  isDisabled: boolean;
  onPress: () => void;
  onValueChange: (value: string) => void;
}

export function TimeField(props: Props) {
  const { label, icon, value, isEditing, isDisabled, onPress, onValueChange } = props;
  const { TimePicker } = useServices();
  const { scheme, colors } = useTheme();
  const timeText = formatTimeOfDay(value, useTimePattern());
  const backgroundColor = isEditing ? colors.tones.accent.tint : colors.control;

  return (
    <View>
      <Row
        icon={icon}
        title={label}
        aria-label={`${label} ${timeText}`}
        isDisabled={isDisabled}
        onPress={onPress}
        accessory={
          <View style={[styles.time, { backgroundColor }]}>
            <Text variant="bodyStrong" color={isEditing ? 'accent' : 'text'}>
              {timeText}
            </Text>
          </View>
        }
      />
      {isEditing && (
        <TimePicker
          label={`${label} time`}
          value={value}
          scheme={scheme}
          isDisabled={isDisabled}
          onValueChange={onValueChange}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  time: { paddingVertical: 7, paddingHorizontal: spacing.md, borderRadius: radii.tile },
});
