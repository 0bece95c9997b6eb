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

installNativeModule('ExponentImagePicker', {
  launchImageLibraryAsync: async () =>
    photoLibrary.pickedSize
      ? { canceled: false, assets: [{ uri: 'file:///picked.heic', width: 0, height: 0 }] }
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
          return { uri: 'file:///converted.jpg' };
        }
        return { ...renderedSize, saveAsync };
      },
    };
  },
});
