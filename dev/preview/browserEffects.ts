import type { ExportFile } from '@dingdot/frontend/services/ports';

import { createControlClient } from '../backend/controlClient';
import type { FakeServices } from '../fakes/fakeServices';
import { APP_SETTINGS_URL } from '../fakes/fakeSystemSettings';

/** react-native-web derives `AppState` from the document's visibility. */
export function reactivateApp() {
  Object.defineProperty(document, 'visibilityState', { value: 'hidden', configurable: true });
  document.dispatchEvent(new Event('visibilitychange'));
  Reflect.deleteProperty(document, 'visibilityState');
  document.dispatchEvent(new Event('visibilitychange'));
}

function downloadFile({ name, mimeType, content, encoding }: ExportFile) {
  const data =
    encoding === 'base64' ? Uint8Array.from(atob(content), (char) => char.charCodeAt(0)) : content;
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([data], { type: mimeType }));
  link.download = name;
  link.click();
}

/** The browser's print dialog can also save a PDF. */
function printHtml(html: string) {
  const frame = document.createElement('iframe');
  frame.className = 'print-frame';
  frame.srcdoc = html;
  frame.addEventListener('load', () => {
    frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
    frame.contentWindow?.print();
  });
  document.body.append(frame);
}

function showAppSettings({ notificationService }: FakeServices) {
  if (!confirm('iOS Settings: allow notifications from Dingdot?')) return;
  notificationService.setPermission('granted');
  reactivateApp();
}

/** Emulates the share sheet, Settings, Safari and the photo library in the browser. */
export async function connectBrowserEffects(services: FakeServices): Promise<void> {
  services.exportService.subscribeToExports((recordedExport) => {
    if (recordedExport.kind === 'file') downloadFile(recordedExport);
    else printHtml(recordedExport.html);
  });

  services.systemSettings.subscribeToOpenedUrls((url) => {
    if (url === APP_SETTINGS_URL) showAppSettings(services);
    else window.open(url, '_blank', 'noopener');
  });

  const jpeg = await createControlClient(services.apiUrl).getPhoto('parcel');
  const formPart = new Blob([jpeg], { type: 'image/jpeg' });
  services.photoPicker.setPhoto({ uri: URL.createObjectURL(formPart), formPart });
}
