import { systemSheets } from './doubles/systemSheets';

import { createExpoExportService } from '@dingdot/frontend/services/adapters/expoExportService';

const PNG_FILE = {
  name: 'Front.png',
  mimeType: 'image/png',
  content: 'iVBORw==',
  encoding: 'base64',
};
const CSV_FILE = { name: 'Log.csv', mimeType: 'text/csv', content: '\uFEFFé', encoding: 'utf8' };

const exportService = createExpoExportService();

test('base64 content is shared as the bytes that it encodes', async () => {
  await exportService.shareFile(PNG_FILE);

  expect([...systemSheets.sharedFile.bytesSync()]).toEqual([0x89, 0x50, 0x4e, 0x47]);
});

test('text is shared as UTF-8 with its byte order mark', async () => {
  await exportService.shareFile(CSV_FILE);

  expect([...systemSheets.sharedFile.bytesSync()]).toEqual([0xef, 0xbb, 0xbf, 0xc3, 0xa9]);
});

test('a shared file keeps a name that contains URL syntax', async () => {
  await exportService.shareFile({ ...PNG_FILE, name: 'Café #2 100%.png' });

  expect(systemSheets.sharedFile.name).toBe('Café #2 100%.png');
});

test('a PDF is rendered from the HTML and shared under its name', async () => {
  await exportService.sharePdf({ name: 'Front sign.pdf', html: '<h1>Front</h1>' });

  expect(systemSheets.sharedFile.name).toBe('Front sign.pdf');
  expect(systemSheets.sharedFile.textSync()).toBe('PDF of <h1>Front</h1>');
});

test('an export is deleted by the next export', async () => {
  await exportService.shareFile(CSV_FILE);
  const firstFile = systemSheets.sharedFile;

  await exportService.shareFile(PNG_FILE);

  expect(firstFile.exists).toBe(false);
});

test('an export is deleted at the next launch', async () => {
  await exportService.shareFile(CSV_FILE);

  createExpoExportService();

  expect(systemSheets.sharedFile.exists).toBe(false);
});

test('an export is deleted on request', async () => {
  await exportService.shareFile(CSV_FILE);

  await exportService.deleteExports();

  expect(systemSheets.sharedFile.exists).toBe(false);
});

test('printing passes the HTML to the print dialog', async () => {
  await exportService.printHtml('<h1>Front</h1>');

  expect(systemSheets.printedHtml).toBe('<h1>Front</h1>');
});

test('cancelling the print dialog resolves', async () => {
  systemSheets.printFailureCode = 'ERR_PRINT_INCOMPLETE';

  await expect(exportService.printHtml('<h1>Front</h1>')).resolves.toBeUndefined();
});

test('a failed print job rejects', async () => {
  systemSheets.printFailureCode = 'ERR_PRINTING_JOB_FAILED';

  await expect(exportService.printHtml('<h1>Front</h1>')).rejects.toThrow();
});
