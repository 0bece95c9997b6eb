import jsQR from 'jsqr';
import sharp from 'sharp';

/** Resolves with the text of the dark-on-light QR code in `image`, or with undefined. */
export async function decodeQrCode(image: Buffer) {
  const { data, info } = await sharp(image)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const options = { inversionAttempts: 'dontInvert' } as const;
  return jsQR(new Uint8ClampedArray(data), info.width, info.height, options)?.data;
}
