import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { ExportService } from '../ports';
import { getNativeErrorCode } from './nativeError';

export function createExpoExportService(): ExportService {
  const exportDirectory = new Directory(Paths.cache, 'exports');

  // Exports hold notes and ring URLs. A receiving app can still be reading one when `shareAsync`
  // resolves, so each is deleted at the next export or the next launch.
  function deleteExports() {
    if (exportDirectory.exists) exportDirectory.delete();
  }

  function prepareFile(name: string): File {
    deleteExports();
    exportDirectory.create();
    return new File(exportDirectory, name);
  }

  deleteExports();

  return {
    async shareFile({ name, content, encoding }) {
      const file = prepareFile(name);
      // Text is passed as bytes, so that no native string conversion can drop a byte order mark.
      if (encoding === 'utf8') file.write(new TextEncoder().encode(content));
      else file.write(content, { encoding });
      await shareAsync(file.uri);
    },

    async sharePdf({ name, html }) {
      const { uri } = await printToFileAsync({ html });
      const file = prepareFile(name);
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
