// jest-expo provides the in-memory file system that these doubles read and write.
import { File, Paths } from 'expo-file-system';

import { createNativeError, installNativeModule } from './nativeModule';

function createState() {
  return {
    sharedFile: null as File | null,
    printedHtml: null as string | null,
    /** While set, printing rejects with this code. */
    printFailureCode: null as string | null,
  };
}

export const systemSheets = createState();

beforeEach(() => {
  Object.assign(systemSheets, createState());
});

installNativeModule('ExpoSharing', {
  async shareAsync(uri: string) {
    if (!new File(uri).exists) throw createNativeError('ERR_FILE_PERMISSION');
    systemSheets.sharedFile = new File(uri);
  },
});

installNativeModule('ExpoPrint', {
  async print({ html }) {
    if (systemSheets.printFailureCode) throw createNativeError(systemSheets.printFailureCode);
    systemSheets.printedHtml = html;
  },
  async printToFileAsync({ html }) {
    const file = new File(Paths.cache, 'rendered.pdf');
    file.write(`PDF of ${html}`);
    return { uri: file.uri, numberOfPages: 1 };
  },
});
