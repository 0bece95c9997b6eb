import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

import { brand } from '../../theme/brand';
import { useTheme } from '../../theme/ThemeProvider';
import { INNER_ARCS, OUTER_ARCS } from './markPaths';

/** The Dingdot mark: a dot between two pairs of arcs. */
export function Mark({ size, isMuted }: { size: number; isMuted?: boolean }) {
  const { colors } = useTheme();
  const gradientId = useId();
  const paint = isMuted ? colors.textTertiary : `url(#${gradientId})`;

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Defs>
          <LinearGradient
            id={gradientId}
            gradientUnits="userSpaceOnUse"
            x1={4}
            y1={38}
            x2={44}
            y2={10}
          >
            {brand.decorativeGradient.map((color, index) => (
              <Stop key={color} offset={index / 2} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Circle cx={24} cy={24} r={7.5} fill={paint} />
        <G fill="none" stroke={paint} strokeWidth={3.2} strokeLinecap="round">
          <Path d={INNER_ARCS} />
          <Path d={OUTER_ARCS} opacity={0.55} />
        </G>
      </Svg>
    </View>
  );
}
