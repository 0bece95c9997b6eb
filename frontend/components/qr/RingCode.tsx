import QRCode from 'react-native-qrcode-svg';

import { brand } from '../../theme/brand';
import { ERROR_CORRECTION_LEVEL } from './qrGeometry';

/** Black on white in both color schemes. The parent draws the quiet zone. */
export function RingCode({ ringUrl, size }: { ringUrl: string; size: number }) {
  return (
    <QRCode
      value={ringUrl}
      size={size}
      ecl={ERROR_CORRECTION_LEVEL}
      color={brand.black}
      backgroundColor={brand.white}
    />
  );
}
