import { View } from 'react-native';

import {
  formatTimeOfDay,
  getMutedRanges,
  MINUTES_PER_DAY,
  type QuietHours,
} from '../../domain/quietHours';
import { useTimePattern } from '../../hooks/useTimePattern';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { radii, spacing } from '../../theme/tokens';
import { Text } from '../ui/Text';

const AXIS_TIMES = ['00:00', '12:00', '24:00'];

function convertToPercentage(minuteCount: number) {
  return `${(minuteCount / MINUTES_PER_DAY) * 100}%` as const;
}

/** Draws a day from midnight to midnight. VoiceOver skips it, because the rows state the times. */
export function DayTimeline({ quietHours }: { quietHours: QuietHours }) {
  const styles = useStyles();
  const timePattern = useTimePattern();

  return (
    <View aria-hidden style={styles.timeline}>
      <View style={styles.track}>
        {getMutedRanges(quietHours).map(({ startMinute, endMinute }) => (
          <View
            key={startMinute}
            style={[
              styles.mutedRange,
              {
                left: convertToPercentage(startMinute),
                width: convertToPercentage(endMinute - startMinute),
              },
            ]}
          />
        ))}
      </View>
      <View style={styles.axis}>
        {AXIS_TIMES.map((time) => (
          <Text key={time} variant="caption" color="textTertiary" allowFontScaling={false}>
            {formatTimeOfDay(time, timePattern)}
          </Text>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  timeline: {
    gap: spacing.sm,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
    paddingHorizontal: 14,
  },
  track: {
    height: 12,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.control,
  },
  mutedRange: { position: 'absolute', height: '100%', backgroundColor: colors.accentFill },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
}));
