import { photoLibrary } from './doubles/photoLibrary';

import { createExpoPhotoPicker } from '@dingdot/frontend/services/adapters/expoPhotoPicker';
import { File, Paths } from 'expo-file-system';

const photoPicker = createExpoPhotoPicker();

test('cancelling the picker resolves with null', async () => {
  expect(await photoPicker.pickPhoto()).toBeNull();
});

test('a picked photo resolves with the converted file as a form part', async () => {
  photoLibrary.pickedSize = { width: 800, height: 600 };

  const { uri, formPart } = await photoPicker.pickPhoto();

  expect(new File(uri).textSync()).toBe('converted.jpg');
  expect(formPart).toEqual({ uri, name: 'photo.jpg', type: 'image/jpeg' });
});

test('deleting the picked photo leaves no copy of it in the cache directory', async () => {
  photoLibrary.pickedSize = { width: 800, height: 600 };
  await photoPicker.pickPhoto();

  await photoPicker.deletePhoto();

  expect(Paths.cache.list()).toEqual([]);
});

test.each([
  [8064, 6048, 1600, 1200],
  [3024, 4032, 1200, 1600],
  [800, 600, 800, 600],
])('a photo of %i×%i px becomes a JPEG of %i×%i px', async (width, height, ...expectedSize) => {
  photoLibrary.pickedSize = { width, height };

  await photoPicker.pickPhoto();

  expect(photoLibrary.savedImage).toEqual({
    format: 'jpeg',
    width: expectedSize[0],
    height: expectedSize[1],
  });
});
