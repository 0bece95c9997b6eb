import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { ExportService } from '../ports';
import { getNativeErrorCode } from './nativeError';
import { createTemporaryFileStore } from './temporaryFile';

export function createExpoExportService(): ExportService {
  // A receiving app can still be reading an export when `shareAsync` resolves, so it is kept.
  const { prepareFile, deleteFile } = createTemporaryFileStore('exports');

  return {
    deleteExports: deleteFile,

    async shareFile({ name, content, encoding }) {
      const file = await prepareFile(name);
      // Text is passed as bytes, so that no native string conversion can drop a byte order mark.
      if (encoding === 'utf8') file.write(new TextEncoder().encode(content));
      else file.write(content, { encoding });
      await shareAsync(file.uri);
    },

    async sharePdf({ name, html }) {
      const { uri } = await printToFileAsync({ html });
      const file = await prepareFile(name);
      await new File(uri).move(file);
      await shareAsync(file.uri);
    },

    async printHtml(html) {
      try {
        await printAsync({ html });
      } catch (error) {
        // expo-print rejects with this code when the user cancels the print dialog.
        if (getNativeErrorCode(error) !== 'ERR_PRINT_INCOMPLETE') throw error;
      }
    },
  };
}
