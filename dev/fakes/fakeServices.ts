import type { Services } from '@dingdot/frontend/services/ports';

import { createFakeBilling } from './fakeBilling';
import { createFakeClock, type FakeClock } from './fakeClock';
import { createFakeCloudAccount, type FakeCloudAccount } from './fakeCloudAccount';
import { createFakeCloudStore } from './fakeCloudStore';
import { createFakeExportService } from './fakeExportService';
import { createFakeKeyValueStore } from './fakeKeyValueStore';
import { createFakeNetworkMonitor } from './fakeNetworkMonitor';
import { createFakeNotificationService } from './fakeNotificationService';
import { createFakePhotoPicker } from './fakePhotoPicker';
import { createFakeStoreAccount, type FakeStoreAccount } from './fakeStoreAccount';
import { createFakeSystemSettings } from './fakeSystemSettings';
import { createFakeTagWriter } from './fakeTagWriter';

const KEYCHAIN_KEY_PATTERN = /^[\w.-]+$/;

interface FakeServicesOptions {
  apiUrl: string;
  clock?: FakeClock;
  cloudAccount?: FakeCloudAccount;
  storeAccount?: FakeStoreAccount;
}

export type FakeServices = ReturnType<typeof createFakeServices>;

/**
 * Returns one simulated iPhone: a fresh install, online, signed in to iCloud and on free. Whoever
 * renders the app adds `TimePicker`, so that this module also loads in Node.
 */
export function createFakeServices({
  apiUrl,
  clock = createFakeClock(),
  cloudAccount = createFakeCloudAccount(),
  storeAccount = createFakeStoreAccount(clock),
}: FakeServicesOptions) {
  const networkMonitor = createFakeNetworkMonitor();

  return {
    apiUrl,
    billing: createFakeBilling(storeAccount, networkMonitor),
    cacheStore: createFakeKeyValueStore(),
    clock,
    cloudStore: createFakeCloudStore(cloudAccount, networkMonitor),
    exportService: createFakeExportService(),
    networkMonitor,
    notificationService: createFakeNotificationService(),
    photoPicker: createFakePhotoPicker(),
    secretStore: createFakeKeyValueStore(KEYCHAIN_KEY_PATTERN),
    systemSettings: createFakeSystemSettings(),
    tagWriter: createFakeTagWriter(),
  } satisfies Omit<Services, 'TimePicker'>;
}
