import { File, Paths } from 'expo-file-system';

import { installNativeModule } from './nativeModule';

interface Size {
  width: number;
  height: number;
}

function createState() {
  return {
    /** The size of the photo that the user picks, or null if the user cancels. */
    pickedSize: null as Size | null,
    savedImage: null as (Size & { format: string }) | null,
  };
}

export const photoLibrary = createState();

beforeEach(() => {
  Object.assign(photoLibrary, createState());
});

/** Both modules write their results to the cache directory. */
function writeCacheFile(name: string) {
  const file = new File(Paths.cache, name);
  file.write(name);
  return file.uri;
}

installNativeModule('ExponentImagePicker', {
  launchImageLibraryAsync: async () =>
    photoLibrary.pickedSize
      ? { canceled: false, assets: [{ uri: writeCacheFile('picked.heic'), width: 0, height: 0 }] }
      : { canceled: true, assets: null },
});

installNativeModule('ExpoImageManipulator', {
  manipulate() {
    let size = photoLibrary.pickedSize!;
    return {
      resize({ width, height }: Partial<Size>) {
        const scale = width ? width / size.width : height! / size.height;
        size = { width: Math.round(size.width * scale), height: Math.round(size.height * scale) };
      },
      async renderAsync() {
        const renderedSize = size;
        async function saveAsync({ format }) {
          photoLibrary.savedImage = { ...renderedSize, format };
          return { uri: writeCacheFile('converted.jpg') };
        }
        return { ...renderedSize, saveAsync };
      },
    };
  },
});
