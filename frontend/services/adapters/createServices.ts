import { systemClock } from '@dingdot/contract/time';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { applicationId } from 'expo-application';

import type { Services } from '../ports';
import { cloudKitStore } from './cloudKitStore';
import { createExpoExportService } from './expoExportService';
import { expoNetworkMonitor } from './expoNetworkMonitor';
import { createExpoNotificationService } from './expoNotificationService';
import { createExpoPhotoPicker } from './expoPhotoPicker';
import { expoSystemSettings } from './expoSystemSettings';
import { keychainStore } from './keychainStore';
import { NativeTimePicker } from './NativeTimePicker';
import { createNfcTagWriter } from './nfcTagWriter';
import { createStoreKitBilling } from './storeKitBilling';

export function createServices(): Services {
  // Metro inlines this value, after metro.config.js has validated it.
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error('The bundle was built without EXPO_PUBLIC_API_URL');
  if (!applicationId) throw new Error('The app has no bundle identifier');

  return {
    apiUrl: new URL(apiUrl).origin,
    billing: createStoreKitBilling(applicationId, systemClock),
    cacheStore: AsyncStorage,
    clock: systemClock,
    cloudStore: cloudKitStore,
    exportService: createExpoExportService(),
    networkMonitor: expoNetworkMonitor,
    notificationService: createExpoNotificationService(),
    photoPicker: createExpoPhotoPicker(),
    secretStore: keychainStore,
    systemSettings: expoSystemSettings,
    tagWriter: createNfcTagWriter(),
    TimePicker: NativeTimePicker,
  };
}
