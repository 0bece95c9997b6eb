import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.35;

/** Returns true if Dynamic Type is so large that side-by-side texts should stack. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
