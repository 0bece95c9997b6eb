import { MAX_PHOTO_EDGE_PX } from '@dingdot/contract/limits';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { PhotoPicker } from '../ports';
import { createTemporaryFileStore } from './temporaryFile';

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

export function createExpoPhotoPicker(): PhotoPicker {
  const { prepareFile, deleteFile } = createTemporaryFileStore('picked-photo');

  return {
    deletePhoto: deleteFile,

    async pickPhoto() {
      // The system's picker runs in its own process, so it needs no photo library permission.
      const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
      if (!assets?.[0]) return null;

      // The picker's result is a full-size copy in the cache directory, with its metadata.
      const original = new File(assets[0].uri);
      const jpeg = new File(await convertToJpeg(original.uri).finally(() => original.delete()));
      const file = await prepareFile(jpeg.name);
      await jpeg.move(file);

      const { uri } = file;
      return { uri, formPart: { uri, name: 'photo.jpg', type: 'image/jpeg' } };
    },
  };
}
