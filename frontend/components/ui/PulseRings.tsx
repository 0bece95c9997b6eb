import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { applyOpacity, getToneTextColor, type Tone } from '../../theme/palettes';
import { useTheme } from '../../theme/ThemeProvider';
import { radii } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Mark } from './Mark';
import { usePulse } from './usePulse';

const RINGS = [
  { sizeRatio: 1, fillOpacity: 0.03, borderOpacity: 0.16, pulseGrowth: 0.08 },
  { sizeRatio: 0.8, fillOpacity: 0.04, borderOpacity: 0.28, pulseGrowth: 0.06 },
  { sizeRatio: 0.58, fillOpacity: 0.08, borderOpacity: 0.48, pulseGrowth: 0.03 },
] as const;

interface Props {
  size?: number;
  tone?: Tone;
  /** Replaces the mark in the center. */
  icon?: IconName;
  isPulsing?: boolean;
}

export function PulseRings({ size = 180, tone = 'accent', icon, isPulsing = false }: Props) {
  const { colors } = useTheme();
  const progress = usePulse(isPulsing);
  const { hue } = colors.tones[tone];

  return (
    <View aria-hidden style={[styles.container, { width: size, height: size }]}>
      {RINGS.map((ring) => (
        <Ring key={ring.sizeRatio} ring={ring} size={size} color={hue} progress={progress} />
      ))}
      {icon ? (
        <Icon
          name={icon}
          size={Math.round(size * 0.28)}
          maxScale={1}
          color={getToneTextColor(tone)}
        />
      ) : (
        <Mark size={Math.round(size * 0.4)} isMuted={tone === 'neutral'} />
      )}
    </View>
  );
}

interface RingProps {
  ring: (typeof RINGS)[number];
  size: number;
  color: string;
  progress: SharedValue<number>;
}

function Ring({ ring, size, color, progress }: RingProps) {
  const pulseStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 + progress.get() * ring.pulseGrowth }],
  }));
  const shapeStyle = {
    width: size * ring.sizeRatio,
    height: size * ring.sizeRatio,
    backgroundColor: applyOpacity(color, ring.fillOpacity),
    borderColor: applyOpacity(color, ring.borderOpacity),
  };

  return <Animated.View style={[styles.ring, shapeStyle, pulseStyle]} />;
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', borderWidth: 1, borderRadius: radii.pill },
});
