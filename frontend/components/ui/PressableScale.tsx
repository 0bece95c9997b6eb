import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { motion } from '../../theme/tokens';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_OPACITY = 0.75;

interface Props extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
}

/** Shrinks and dims while pressed. With Reduce Motion, it only dims. */
export function PressableScale({ style, ...props }: Props) {
  const progress = useSharedValue(0);
  const pressedScale = useReducedMotion() ? 1 : motion.pressedScale;
  const pressStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.get() * (1 - PRESSED_OPACITY),
    transform: [{ scale: 1 - progress.get() * (1 - pressedScale) }],
  }));

  return (
    <AnimatedPressable
      role="button"
      onPressIn={() => progress.set(withTiming(1, { duration: motion.pressMs }))}
      onPressOut={() => progress.set(withTiming(0, { duration: motion.pressMs }))}
      style={[style, pressStyle]}
      {...props}
    />
  );
}
