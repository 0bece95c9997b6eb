import type { ExportFile, ExportService } from '@dingdot/frontend/services/ports';

import { createEmitter } from './emitter';
import { createFaultInjector } from './faultInjector';

export type RecordedExport =
  | ({ kind: 'file' } & ExportFile)
  | { kind: 'pdf'; name: string; html: string }
  | { kind: 'print'; html: string };

export function createFakeExportService() {
  const faults = createFaultInjector<keyof ExportService>();
  const recordedExports: RecordedExport[] = [];
  const newExports = createEmitter<RecordedExport>();

  async function recordExport(operation: keyof ExportService, recordedExport: RecordedExport) {
    await faults.intercept(operation);
    recordedExports.push(recordedExport);
    newExports.emit(recordedExport);
  }

  const port: ExportService = {
    shareFile: (file) => recordExport('shareFile', { kind: 'file', ...file }),
    sharePdf: ({ name, html }) => recordExport('sharePdf', { kind: 'pdf', name, html }),
    printHtml: (html) => recordExport('printHtml', { kind: 'print', html }),
    async deleteExports() {
      await faults.intercept('deleteExports');
      recordedExports.length = 0;
    },
  };

  return {
    ...port,
    faults,
    getExports: () => [...recordedExports],
    subscribeToExports: newExports.subscribe,
  };
}
