import { photoLibrary } from './doubles/photoLibrary';

import { expoPhotoPicker } from '@dingdot/frontend/services/adapters/expoPhotoPicker';

test('cancelling the picker resolves with null', async () => {
  expect(await expoPhotoPicker.pickPhoto()).toBeNull();
});

test('a picked photo resolves with the converted file as a form part', async () => {
  photoLibrary.pickedSize = { width: 800, height: 600 };

  expect(await expoPhotoPicker.pickPhoto()).toEqual({
    uri: 'file:///converted.jpg',
    formPart: { uri: 'file:///converted.jpg', name: 'photo.jpg', type: 'image/jpeg' },
  });
});

test.each([
  [8064, 6048, 1600, 1200],
  [3024, 4032, 1200, 1600],
  [800, 600, 800, 600],
])('a photo of %i×%i px becomes a JPEG of %i×%i px', async (width, height, ...expectedSize) => {
  photoLibrary.pickedSize = { width, height };

  await expoPhotoPicker.pickPhoto();

  expect(photoLibrary.savedImage).toEqual({
    format: 'jpeg',
    width: expectedSize[0],
    height: expectedSize[1],
  });
});
