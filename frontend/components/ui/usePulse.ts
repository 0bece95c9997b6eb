import { useEffect } from 'react';
import { useReducedMotion, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { motion } from '../../theme/tokens';

/** Returns a value that oscillates between 0 and 1. It is 0 if inactive or with Reduce Motion. */
export function usePulse(isActive: boolean) {
  const progress = useSharedValue(0);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (!isActive || isMotionReduced) return;

    progress.set(withRepeat(withTiming(1, { duration: motion.pulseMs / 2 }), -1, true));
    return () => progress.set(0);
  }, [isActive, isMotionReduced, progress]);

  return progress;
}
