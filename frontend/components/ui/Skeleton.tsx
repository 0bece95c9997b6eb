import { View, type DimensionValue, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useTheme } from '../../theme/ThemeProvider';
import { usePulse } from './usePulse';

interface Props {
  width?: DimensionValue;
  height: number;
  radius?: number;
}

/** A placeholder with the size of the content that replaces it. */
export function Skeleton({ width = '100%', height, radius = 6 }: Props) {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius: radius, backgroundColor: colors.control }} />;
}

/** Pulses the placeholders inside it, and presents them to VoiceOver as one element. */
export function SkeletonGroup({ label, style, children }: ViewProps & { label: string }) {
  const progress = usePulse(true);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: 1 - progress.get() * 0.4 }));

  return (
    <Animated.View accessible role="progressbar" aria-label={label} style={[style, pulseStyle]}>
      {children}
    </Animated.View>
  );
}
