import { MAX_PHOTO_EDGE_PX } from '@dingdot/contract/limits';

const TARGET_PHOTO_BYTES = 250_000;
const JPEG_QUALITIES = [0.8, 0.65, 0.5, 0.35];

/** An image element applies the EXIF orientation; createImageBitmap does not in Safari 15. */
function loadImage(file: Blob): Promise<HTMLImageElement | null> {
  const image = new Image();
  const url = URL.createObjectURL(file);
  return new Promise<HTMLImageElement | null>((resolve) => {
    image.onload = () => resolve(image);
    image.onerror = () => resolve(null);
    image.src = url;
  }).finally(() => URL.revokeObjectURL(url));
}

/** Returns `file` as an upright JPEG without metadata. Rejects if the browser cannot decode it. */
export async function resizePhoto(file: Blob): Promise<Blob> {
  const image = await loadImage(file);
  const canvas = document.createElement('canvas');
  const context = canvas.getContext('2d');
  if (!image || !context) throw new Error('The file could not be decoded.');

  const scale = Math.min(1, MAX_PHOTO_EDGE_PX / Math.max(image.width, image.height));
  canvas.width = Math.max(1, Math.round(image.width * scale));
  canvas.height = Math.max(1, Math.round(image.height * scale));
  // JPEG has no alpha channel, so transparent pixels would turn black.
  context.fillStyle = '#fff';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, canvas.width, canvas.height);

  let jpeg: Blob | null = null;
  for (const quality of JPEG_QUALITIES) {
    jpeg = await new Promise<Blob | null>((resolve) =>
      canvas.toBlob(resolve, 'image/jpeg', quality),
    );
    if (jpeg && jpeg.size <= TARGET_PHOTO_BYTES) break;
  }
  if (!jpeg) throw new Error('The canvas could not be encoded.');
  return jpeg;
}
