import { MAX_PHOTO_EDGE_PX } from '@dingdot/contract/limits';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { PhotoPicker } from '../ports';

const JPEG_QUALITY = 0.7;

/** Resolves with the URI of an upright JPEG copy that has no metadata. */
async function convertToJpeg(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  // The rendered size accounts for the orientation; the picker's reported size can be zero.
  const { width, height } = await context.renderAsync();
  if (Math.max(width, height) > MAX_PHOTO_EDGE_PX) {
    context.resize(width > height ? { width: MAX_PHOTO_EDGE_PX } : { height: MAX_PHOTO_EDGE_PX });
  }
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return uri;
}

export const expoPhotoPicker: PhotoPicker = {
  async pickPhoto() {
    // The system's picker runs in its own process, so it needs no photo library permission.
    const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
    if (!assets?.[0]) return null;

    const uri = await convertToJpeg(assets[0].uri);
    return { uri, formPart: { uri, name: 'photo.jpg', type: 'image/jpeg' } };
  },
};
