import { REQUEST_TIMEOUT_MS } from '@dingdot/contract/limits';

import { cloudStoreModule } from '../../modules/cloud-store/cloudStoreModule';
import { CloudStoreError, type CloudStoreErrorCode } from '../cloudStoreError';
import type { CloudRecord, CloudStore } from '../ports';
import { getNativeErrorCode } from './nativeError';

const ERROR_CODES: Partial<Record<string, CloudStoreErrorCode>> = {
  notAuthenticated: 'notSignedIn',
  managedAccountRestricted: 'notSignedIn',
  quotaExceeded: 'quotaExceeded',
  // The account still exists in this state, so the app keeps its cache and retries.
  accountTemporarilyUnavailable: 'unreachable',
  networkFailure: 'unreachable',
  networkUnavailable: 'unreachable',
  requestRateLimited: 'unreachable',
  serverResponseLost: 'unreachable',
  serviceUnavailable: 'unreachable',
  zoneBusy: 'unreachable',
};

/** The zone was never created, or the user removed the app's data or reset the encryption keys. */
const MISSING_ZONE_CODES = ['zoneNotFound', 'userDeletedZone', 'userDidResetEncryptedData'];

function isZoneMissing(error: unknown): boolean {
  return MISSING_ZONE_CODES.includes(getNativeErrorCode(error));
}

async function mapErrors<Result>(operation: Promise<Result>): Promise<Result> {
  try {
    return await operation;
  } catch (error) {
    throw new CloudStoreError(ERROR_CODES[getNativeErrorCode(error)] ?? 'failed', { cause: error });
  }
}

/** The Swift module limits the duration of database requests, but not of account lookups. */
function applyTimeout<Result>(lookup: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new CloudStoreError('unreachable')), REQUEST_TIMEOUT_MS);
    void lookup.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

async function listRecords(): Promise<CloudRecord[]> {
  try {
    return await cloudStoreModule.listRecords();
  } catch (error) {
    if (isZoneMissing(error)) return [];
    throw error;
  }
}

async function ignoreMissingItem(deletion: Promise<void>): Promise<void> {
  try {
    await deletion;
  } catch (error) {
    if (!isZoneMissing(error) && getNativeErrorCode(error) !== 'unknownItem') throw error;
  }
}

/** Runs `write`. If the zone is missing, creates the zone and runs `write` again. */
async function writeToZone(write: () => Promise<void>): Promise<void> {
  try {
    await write();
  } catch (error) {
    if (!isZoneMissing(error)) throw error;
    // After a key reset, the undecryptable zone must be deleted before its name is reused.
    if (getNativeErrorCode(error) === 'userDidResetEncryptedData') {
      await ignoreMissingItem(cloudStoreModule.deleteZone());
    }
    await cloudStoreModule.createZone();
    await write();
  }
}

async function createRecordIfAbsent({ key, value }: CloudRecord): Promise<CloudRecord> {
  try {
    await writeToZone(() => cloudStoreModule.insertRecord(key, value));
    return { key, value };
  } catch (error) {
    if (getNativeErrorCode(error) !== 'serverRecordChanged') throw error;
    const existingRecord = (await listRecords()).find((record) => record.key === key);
    if (!existingRecord) throw error;
    return existingRecord;
  }
}

export const cloudKitStore: CloudStore = {
  getAccountStatus: () => applyTimeout(mapErrors(cloudStoreModule.getAccountStatus())),
  getAccountId: () => applyTimeout(mapErrors(cloudStoreModule.getUserRecordName())),
  listRecords: () => mapErrors(listRecords()),
  saveRecord: ({ key, value }) =>
    mapErrors(writeToZone(() => cloudStoreModule.upsertRecord(key, value))),
  createRecordIfAbsent: (record) => mapErrors(createRecordIfAbsent(record)),
  deleteRecord: (key) => mapErrors(ignoreMissingItem(cloudStoreModule.deleteRecord(key))),
};
