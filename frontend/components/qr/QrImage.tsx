import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Rect, Text } from 'react-native-svg';

import { brand } from '../../theme/brand';
import { layOutName } from './nameLayout';
import { getCodeSize } from './qrGeometry';
import { RingCode } from './RingCode';

/** In points. The PNG has this size times the display's scale. */
const IMAGE_SIZE = { width: 1024, height: 1312 };
const CENTER_X = IMAGE_SIZE.width / 2;
const NAME_BOX = { width: 880, centerY: 1090, maxFontSize: 92 };

interface Props {
  ref: Ref<Svg>;
  name: string;
  ringUrl: string;
}

/**
 * The source of the exported PNG, mounted off screen at full size: on iOS, the size options of
 * `toDataURL` set the canvas but do not scale the drawing.
 */
export function QrImage({ ref, name, ringUrl }: Props) {
  const codeSize = getCodeSize(ringUrl, IMAGE_SIZE.width);
  const codeOffset = Math.round((IMAGE_SIZE.width - codeSize) / 2);
  const { fontSize, lines } = layOutName(name, NAME_BOX);

  return (
    <View aria-hidden style={styles.offscreen}>
      <Svg ref={ref} {...IMAGE_SIZE}>
        <Rect {...IMAGE_SIZE} fill={brand.white} />
        <G fill={brand.black} fontFamily="System" textAnchor="middle">
          {lines.map(({ text, baselineY }) => (
            <Text
              key={baselineY}
              transform={`translate(${CENTER_X} ${baselineY})`}
              fontSize={fontSize}
              fontWeight="700"
            >
              {text}
            </Text>
          ))}
          <Text transform={`translate(${CENTER_X} 1220)`} fontSize={42}>
            Scan to ring
          </Text>
        </G>
        <G transform={`translate(${codeOffset} ${codeOffset})`}>
          <RingCode ringUrl={ringUrl} size={codeSize} />
        </G>
      </Svg>
    </View>
  );
}

/** Resolves with a mounted `QrImage` as a base64 PNG. */
export function captureQrImage(image: Svg | null): Promise<string> {
  return new Promise((resolve, reject) => {
    if (!image) throw new Error('QrImage is not mounted');
    // Without the size, iOS uses the area last drawn, which an off-screen view may not have.
    image.toDataURL((base64: string | undefined) => {
      if (base64) resolve(base64);
      else reject(new Error('toDataURL returned no image'));
    }, IMAGE_SIZE);
  });
}

const styles = StyleSheet.create({
  offscreen: {
    position: 'absolute',
    top: -IMAGE_SIZE.height,
    left: -IMAGE_SIZE.width,
    opacity: 0,
    pointerEvents: 'none',
  },
});
