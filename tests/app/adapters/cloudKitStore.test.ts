import { cloudKit } from './doubles/cloudKit';

import { REQUEST_TIMEOUT_MS } from '@dingdot/contract/limits';
import { cloudKitStore } from '@dingdot/frontend/services/adapters/cloudKitStore';

const RECORD = { key: 'owner', value: 'first' };
const RIVAL_RECORD = { key: 'owner', value: 'second' };
const MISSING_ZONE_CODES = ['zoneNotFound', 'userDeletedZone', 'userDidResetEncryptedData'];

test('the account status is that of CloudKit', async () => {
  cloudKit.accountStatus = 'noAccount';

  expect(await cloudKitStore.getAccountStatus()).toBe('noAccount');
});

test('the account id is the name of the user record', async () => {
  expect(await cloudKitStore.getAccountId()).toBe('_user-record');
});

test('an account lookup that never answers rejects as unreachable', async () => {
  cloudKit.accountStatus = new Promise(() => undefined);
  jest.useFakeTimers();

  const lookup = cloudKitStore.getAccountStatus();
  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);
  jest.useRealTimers();

  await expect(lookup).rejects.toMatchObject({ code: 'unreachable' });
});

test('saving under an existing key replaces the value', async () => {
  await cloudKitStore.saveRecord(RECORD);

  await cloudKitStore.saveRecord(RIVAL_RECORD);

  expect(await cloudKitStore.listRecords()).toEqual([RIVAL_RECORD]);
});

test('two concurrent creations both resolve with the record that was saved first', async () => {
  const results = await Promise.all([
    cloudKitStore.createRecordIfAbsent(RECORD),
    cloudKitStore.createRecordIfAbsent(RIVAL_RECORD),
  ]);

  expect(results).toEqual([RECORD, RECORD]);
});

test('a creation that loses the race leaves the stored value unchanged', async () => {
  await cloudKitStore.saveRecord(RECORD);

  await cloudKitStore.createRecordIfAbsent(RIVAL_RECORD);

  expect(await cloudKitStore.listRecords()).toEqual([RECORD]);
});

test('a deleted record is not listed', async () => {
  await cloudKitStore.saveRecord(RECORD);

  await cloudKitStore.deleteRecord(RECORD.key);

  expect(await cloudKitStore.listRecords()).toEqual([]);
});

test('deleting an unknown key resolves', async () => {
  await cloudKitStore.saveRecord(RECORD);

  await expect(cloudKitStore.deleteRecord('unknown')).resolves.toBeUndefined();
});

describe.each(MISSING_ZONE_CODES)('when CloudKit reports %s', (code) => {
  beforeEach(() => {
    cloudKit.missingZoneCode = code;
  });

  test('the list is empty', async () => {
    expect(await cloudKitStore.listRecords()).toEqual([]);
  });

  test('listing creates no zone', async () => {
    await cloudKitStore.listRecords();

    expect(cloudKit.zone).toBeNull();
  });

  test('saving creates the zone and stores the record', async () => {
    await cloudKitStore.saveRecord(RECORD);

    expect(await cloudKitStore.listRecords()).toEqual([RECORD]);
  });

  test('deleting resolves', async () => {
    await expect(cloudKitStore.deleteRecord(RECORD.key)).resolves.toBeUndefined();
  });
});

test.each([
  ['notAuthenticated', 'notSignedIn'],
  ['managedAccountRestricted', 'notSignedIn'],
  ['quotaExceeded', 'quotaExceeded'],
  ['accountTemporarilyUnavailable', 'unreachable'],
  ['networkUnavailable', 'unreachable'],
  ['requestRateLimited', 'unreachable'],
  ['CKError5', 'failed'],
])('the CloudKit error %s rejects with the code %s', async (nativeCode, expectedCode) => {
  cloudKit.failureCode = nativeCode;

  await expect(cloudKitStore.saveRecord(RECORD)).rejects.toMatchObject({ code: expectedCode });
});

test.each([
  ['getAccountStatus', undefined],
  ['getAccountId', undefined],
  ['listRecords', undefined],
  ['createRecordIfAbsent', RECORD],
  ['deleteRecord', RECORD.key],
])('%s rejects with a CloudStoreError after a network failure', async (method, argument) => {
  cloudKit.failureCode = 'networkFailure';

  await expect(cloudKitStore[method](argument)).rejects.toMatchObject({
    name: 'CloudStoreError',
    code: 'unreachable',
  });
});
