import { MAX_PHOTO_BYTES, MAX_PHOTO_EDGE_PX } from '@dingdot/contract/limits';
import pLimit from 'p-limit';
import sharp from 'sharp';

import type { Photo } from '../events/eventRepository';

export interface PhotoProcessor {
  /** Resolves with null if `bytes` is not a readable JPEG within the limits, or the queue is full. */
  processPhoto(bytes: Buffer): Promise<Photo | null>;
}

/** A baseline JPEG is decoded in strips at a reduced scale, so this limit bounds CPU time. */
export const MAX_BASELINE_PIXELS = 50_000_000;
/** A progressive JPEG is buffered whole, at up to 8 bytes a pixel, so this limit bounds memory. */
export const MAX_PROGRESSIVE_PIXELS = 2048 * 1536;
/** Each scan is a pass over the whole image, yet can be 30 bytes long. libjpeg writes at most 18. */
const MAX_SCAN_COUNT = 100;
const START_OF_SCAN_MARKER = Buffer.from([0xff, 0xda]);

/** A decode holds up to 50 MB and one of libuv's four threads, which DNS and Web Crypto share. */
const MAX_CONCURRENT_DECODES = 1;
export const MAX_QUEUED_PHOTOS = 16;

/** A log row's thumbnail is 44 pt wide, at a display scale of 3. */
const THUMBNAIL_EDGE_PX = 44 * 3;
/** At this quality, even a 1600 px square of noise stays within `MAX_PHOTO_BYTES`. */
const JPEG_QUALITY = 80;

function hasTooManyScans(bytes: Buffer): boolean {
  let offset = -1;
  for (let scanCount = 0; scanCount <= MAX_SCAN_COUNT; scanCount += 1) {
    offset = bytes.indexOf(START_OF_SCAN_MARKER, offset + 1);
    if (offset === -1) return false;
  }
  return true;
}

/** sharp converts the output to sRGB and writes no metadata by default. */
async function encodeImage(bytes: Buffer): Promise<Buffer | null> {
  const source = sharp(bytes, { autoOrient: true, limitInputPixels: MAX_BASELINE_PIXELS });
  const { width, height, isProgressive } = await source.metadata();
  if (isProgressive && (width * height > MAX_PROGRESSIVE_PIXELS || hasTooManyScans(bytes))) {
    return null;
  }

  const image = await source
    .resize(MAX_PHOTO_EDGE_PX, MAX_PHOTO_EDGE_PX, { fit: 'inside', withoutEnlargement: true })
    // Optimized Huffman tables would need the whole image in memory.
    .jpeg({ quality: JPEG_QUALITY, optimizeCoding: false })
    .toBuffer();
  return image.length <= MAX_PHOTO_BYTES ? image : null;
}

async function encodePhoto(bytes: Buffer): Promise<Photo | null> {
  const image = await encodeImage(bytes);
  if (!image) return null;

  const thumbnail = await sharp(image)
    .resize(THUMBNAIL_EDGE_PX, THUMBNAIL_EDGE_PX, { fit: 'cover' })
    .jpeg()
    .toBuffer();
  return { image, thumbnail };
}

/** Also configures sharp for the whole process: from then on, it decodes only JPEG buffers. */
export function createPhotoProcessor(): PhotoProcessor {
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({ operation: ['VipsForeignLoadJpegBuffer'] });
  // No photo is decoded twice, and every additional libvips thread holds its own buffers.
  sharp.cache(false);
  sharp.concurrency(1);

  const limitConcurrency = pLimit(MAX_CONCURRENT_DECODES);

  return {
    async processPhoto(bytes) {
      if (bytes.length > MAX_PHOTO_BYTES) return null;
      if (limitConcurrency.pendingCount >= MAX_QUEUED_PHOTOS) return null;

      // sharp reports all invalid input as plain errors, without a code.
      return limitConcurrency(encodePhoto, bytes).catch(() => null);
    },
  };
}
