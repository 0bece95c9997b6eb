import { openSettings, openURL } from 'expo-linking';

import type { SystemSettings } from '../ports';

export const expoSystemSettings: SystemSettings = {
  openAppSettings: openSettings,
  async openUrl(url) {
    await openURL(url);
  },
};
