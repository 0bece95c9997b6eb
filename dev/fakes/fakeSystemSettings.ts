import type { SystemSettings } from '@dingdot/frontend/services/ports';

import { createEmitter } from './emitter';
import { createFaultInjector } from './faultInjector';

/** The URL with which iOS opens the app's page in Settings. */
export const APP_SETTINGS_URL = 'app-settings:';

export function createFakeSystemSettings() {
  const faults = createFaultInjector<keyof SystemSettings>();
  const openedUrls: string[] = [];
  const newUrls = createEmitter<string>();

  async function recordUrl(operation: keyof SystemSettings, url: string) {
    await faults.intercept(operation);
    openedUrls.push(url);
    newUrls.emit(url);
  }

  return {
    faults,
    openAppSettings: () => recordUrl('openAppSettings', APP_SETTINGS_URL),
    openUrl: (url: string) => recordUrl('openUrl', url),
    getOpenedUrls: () => [...openedUrls],
    subscribeToOpenedUrls: newUrls.subscribe,
  };
}
