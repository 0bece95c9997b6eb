import {
  createPhotoProcessor,
  MAX_BASELINE_PIXELS,
  MAX_PROGRESSIVE_PIXELS,
  MAX_QUEUED_PHOTOS,
} from '@dingdot/backend/rings/photoProcessor';
import { MAX_PHOTO_BYTES } from '@dingdot/contract/limits';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';

import {
  createJpeg,
  createNoiseJpeg,
  createQuadrantImage,
  readQuadrantColors,
} from '../../support/images';

const { processPhoto } = createPhotoProcessor();

async function processImage(bytes: Buffer): Promise<Buffer> {
  return (await processPhoto(bytes))!.image;
}

function padJpeg(jpeg: Buffer, byteCount: number): Buffer {
  return Buffer.concat([jpeg], byteCount);
}

describe('size', () => {
  test.each([
    { input: [4000, 3000], width: 1600, height: 1200 },
    { input: [1800, 3600], width: 800, height: 1600 },
    { input: [640, 480], width: 640, height: 480 },
    { input: [1, 1], width: 1, height: 1 },
    { input: [16_000, 2], width: 1600, height: 1 },
  ])('a photo of $input becomes $width by $height', async ({ input, width, height }) => {
    const image = await processImage(await createJpeg(...input));

    expect(await sharp(image).metadata()).toMatchObject({ format: 'jpeg', width, height });
  });

  test('the thumbnail is a square of 132 px', async () => {
    const photo = await processPhoto(await createJpeg(800, 600));

    expect(await sharp(photo!.thumbnail).metadata()).toMatchObject({ width: 132, height: 132 });
  });

  test('noise that grows when it is encoded again stays within the byte limit', async () => {
    const image = await processImage(await createNoiseJpeg(1600, { quality: 70 }));

    expect(image.length).toBeLessThanOrEqual(MAX_PHOTO_BYTES);
  });
});

describe('content', () => {
  test.each([
    [1, ['red', 'green', 'blue', 'white']],
    [2, ['green', 'red', 'white', 'blue']],
    [3, ['white', 'blue', 'green', 'red']],
    [4, ['blue', 'white', 'red', 'green']],
    [5, ['red', 'blue', 'green', 'white']],
    [6, ['blue', 'red', 'white', 'green']],
    [7, ['white', 'green', 'blue', 'red']],
    [8, ['green', 'white', 'red', 'blue']],
  ])('EXIF orientation %i is applied to both images', async (orientation, expectedColors) => {
    const jpeg = await createQuadrantImage(400, 300)
      .withMetadata({ orientation })
      .jpeg()
      .toBuffer();

    const photo = await processPhoto(jpeg);

    expect(await readQuadrantColors(photo!.image)).toEqual(expectedColors);
    expect(await readQuadrantColors(photo!.thumbnail)).toEqual(expectedColors);
  });

  test('EXIF, XMP and the color profile are removed', async () => {
    const jpeg = await createQuadrantImage(400, 300)
      .withExif({ IFD0: { Make: 'Camera' }, IFD3: { GPSLatitude: '51/1 30/1 0/1' } })
      .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/"></x:xmpmeta>')
      .withIccProfile('p3')
      .jpeg()
      .toBuffer();

    const { exif, xmp, icc } = await sharp(await processImage(jpeg)).metadata();

    expect([exif, xmp, icc]).toEqual([undefined, undefined, undefined]);
  });

  test('data after the end of the image is removed', async () => {
    const jpeg = Buffer.concat([await createJpeg(), Buffer.from('trailing data')]);

    expect((await processImage(jpeg)).includes('trailing data')).toBe(false);
  });

  test.each(['cmyk', 'b-w'])('a %s photo becomes sRGB', async (colorSpace) => {
    const jpeg = await createQuadrantImage(400, 300).toColorspace(colorSpace).jpeg().toBuffer();

    expect(await sharp(await processImage(jpeg)).metadata()).toMatchObject({ space: 'srgb' });
  });

  test('a progressive photo keeps its content', async () => {
    const image = await processImage(await createJpeg(400, 300, { progressive: true }));

    expect(await readQuadrantColors(image)).toEqual(['red', 'green', 'blue', 'white']);
  });
});

describe('refusals', () => {
  test.each(['png', 'webp', 'gif', 'tiff', 'avif'] as const)('%s gives null', async (format) => {
    const bytes = await createQuadrantImage(32, 32).toFormat(format).toBuffer();

    expect(await processPhoto(bytes)).toBeNull();
  });

  test.each([
    ['an empty file', ''],
    ['text', 'Parcel'],
    ['SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>'],
    ['a JPEG signature without an image', '\xff\xd8\xff\xe0'],
  ])('%s gives null', async (_name, content) => {
    expect(await processPhoto(Buffer.from(content, 'latin1'))).toBeNull();
  });

  test('a truncated JPEG gives null', async () => {
    const jpeg = await createNoiseJpeg(400);

    expect(await processPhoto(jpeg.subarray(0, jpeg.length / 2))).toBeNull();
  });

  test('a file at the byte limit is accepted', async () => {
    expect(await processPhoto(padJpeg(await createJpeg(), MAX_PHOTO_BYTES))).not.toBeNull();
  });

  test('a file over the byte limit gives null', async () => {
    expect(await processPhoto(padJpeg(await createJpeg(), MAX_PHOTO_BYTES + 1))).toBeNull();
  });

  test('a baseline photo over the pixel limit gives null', async () => {
    const jpeg = await createJpeg(10_000, MAX_BASELINE_PIXELS / 10_000 + 1);

    expect(await processPhoto(jpeg)).toBeNull();
  });

  test('a progressive photo at its pixel limit is accepted', async () => {
    const jpeg = await createJpeg(2048, MAX_PROGRESSIVE_PIXELS / 2048, { progressive: true });

    expect(await processPhoto(jpeg)).not.toBeNull();
  });

  test('a progressive photo over its pixel limit gives null', async () => {
    const jpeg = await createJpeg(2049, MAX_PROGRESSIVE_PIXELS / 2048, { progressive: true });

    expect(await processPhoto(jpeg)).toBeNull();
  });

  test('a progressive photo with over 100 scans gives null', async () => {
    const jpeg = await createJpeg(64, 64, { progressive: true });
    const lastScan = jpeg.subarray(jpeg.lastIndexOf('ffda', undefined, 'hex'), -2);
    // With both successive approximation bits at 0, the decoder accepts a repeated scan.
    const repeatedScan = Buffer.from(lastScan).fill(0, 9, 10);
    const scans = Array(100).fill(repeatedScan);

    const bytes = Buffer.concat([jpeg.subarray(0, -2), ...scans, jpeg.subarray(-2)]);

    expect(await processPhoto(bytes)).toBeNull();
  });
});

describe('queue', () => {
  function fillQueue(jpeg: Buffer) {
    return Promise.all(Array.from({ length: MAX_QUEUED_PHOTOS }, () => processPhoto(jpeg)));
  }

  test('a full queue gives null before the queued photos complete', async () => {
    const jpeg = await createJpeg(64, 64);
    const queuedPhotos = fillQueue(jpeg);

    expect(await Promise.race([queuedPhotos, processPhoto(jpeg)])).toBeNull();
    expect(await queuedPhotos).not.toContain(null);
  });

  test('unreadable photos release their slots', async () => {
    await fillQueue(Buffer.from('not a photo'));

    expect(await processPhoto(await createJpeg())).not.toBeNull();
  });
});
