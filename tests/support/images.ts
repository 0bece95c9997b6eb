import { createHash } from 'node:crypto';

import sharp, { type JpegOptions } from 'sharp';

const QUADRANT_COLORS = {
  red: [255, 0, 0],
  green: [0, 255, 0],
  blue: [0, 0, 255],
  white: [255, 255, 255],
};

/** Returns a sharp pipeline with red and green quadrants above blue and white ones. */
export function createQuadrantImage(width: number, height: number) {
  const pixels = Buffer.from(Object.values(QUADRANT_COLORS).flat());
  return sharp(pixels, { raw: { width: 2, height: 2, channels: 3 } }).resize(width, height, {
    fit: 'fill',
    kernel: 'nearest',
  });
}

export function createJpeg(width = 800, height = 600, options?: JpegOptions): Promise<Buffer> {
  return createQuadrantImage(width, height).jpeg(options).toBuffer();
}

/** Returns deterministic black and white noise, which is the worst case for compression. */
export function createNoiseJpeg(edge: number, options?: JpegOptions): Promise<Buffer> {
  const noise = createHash('shake128', { outputLength: edge * edge }).digest();
  const pixels = noise.map((value) => (value < 128 ? 0 : 255));
  return sharp(pixels, { raw: { width: edge, height: edge, channels: 1 } })
    .jpeg(options)
    .toBuffer();
}

/** Returns the nearest quadrant color of each quadrant, in reading order. */
export async function readQuadrantColors(jpeg: Buffer): Promise<string[]> {
  const pixels = await sharp(jpeg).resize(2, 2, { fit: 'fill' }).raw().toBuffer();
  return [0, 3, 6, 9].map((offset) => {
    const getDistance = (color: number[]) =>
      Math.hypot(...color.map((value, channel) => value - pixels[offset + channel]));
    return Object.entries(QUADRANT_COLORS).sort(
      ([, left], [, right]) => getDistance(left) - getDistance(right),
    )[0][0];
  });
}
