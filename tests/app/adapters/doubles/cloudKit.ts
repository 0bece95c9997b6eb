import { createNativeError, installNativeModule } from './nativeModule';

function createState() {
  return {
    accountStatus: 'available' as string | Promise<string>,
    /** The zone's records, or null while the zone does not exist. */
    zone: null as Map<string, string> | null,
    missingZoneCode: 'zoneNotFound',
    /** While set, every call rejects with this code. */
    failureCode: null as string | null,
  };
}

export const cloudKit = createState();

beforeEach(() => {
  Object.assign(cloudKit, createState());
});

function checkAvailability() {
  if (cloudKit.failureCode) throw createNativeError(cloudKit.failureCode);
}

function getZone() {
  checkAvailability();
  if (!cloudKit.zone) throw createNativeError(cloudKit.missingZoneCode);
  return cloudKit.zone;
}

installNativeModule('CloudStore', {
  async getAccountStatus() {
    checkAvailability();
    return cloudKit.accountStatus;
  },
  async getUserRecordName() {
    checkAvailability();
    return '_user-record';
  },
  async createZone() {
    checkAvailability();
    if (cloudKit.missingZoneCode === 'userDidResetEncryptedData') {
      throw createNativeError(cloudKit.missingZoneCode);
    }
    cloudKit.zone ??= new Map();
  },
  async deleteZone() {
    checkAvailability();
    Object.assign(cloudKit, { zone: null, missingZoneCode: 'zoneNotFound' });
  },
  listRecords: async () => Array.from(getZone(), ([key, value]) => ({ key, value })),
  async insertRecord(key: string, value: string) {
    if (getZone().has(key)) throw createNativeError('serverRecordChanged');
    getZone().set(key, value);
  },
  async upsertRecord(key: string, value: string) {
    getZone().set(key, value);
  },
  async deleteRecord(key: string) {
    if (!getZone().delete(key)) throw createNativeError('unknownItem');
  },
});
