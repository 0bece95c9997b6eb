import { CloudStoreError } from '@dingdot/frontend/services/cloudStoreError';
import type { CloudAccountStatus, CloudRecord, CloudStore } from '@dingdot/frontend/services/ports';
import { createStore } from 'zustand/vanilla';

import { createFakeCloudAccount, type FakeCloudAccount } from './fakeCloudAccount';
import type { FakeNetworkMonitor } from './fakeNetworkMonitor';
import { createFaultInjector } from './faultInjector';

const RECORD_KEY_PATTERN = /^(?!_)[\x20-\x7e]{1,255}$/;

/** One device's connection to an iCloud account. */
export function createFakeCloudStore(
  initialAccount: FakeCloudAccount,
  networkMonitor: FakeNetworkMonitor,
) {
  const state = createStore<{ status: CloudAccountStatus }>(() => ({ status: 'available' }));
  const faults = createFaultInjector<keyof CloudStore>(() => new CloudStoreError('failed'));
  let account = initialAccount;

  async function beginRequest(operation: keyof CloudStore) {
    await faults.intercept(operation);
    if (state.getState().status !== 'available') throw new CloudStoreError('notSignedIn');
    if (!networkMonitor.isConnected()) throw new CloudStoreError('unreachable');
  }

  function writeRecord(record: CloudRecord) {
    if (!RECORD_KEY_PATTERN.test(record.key)) throw new CloudStoreError('failed');
    if (account.state.getState().isFull) throw new CloudStoreError('quotaExceeded');
    account.putRecord(record);
  }

  const port: CloudStore = {
    async getAccountStatus() {
      await faults.intercept('getAccountStatus');
      return state.getState().status;
    },
    async getAccountId() {
      await beginRequest('getAccountId');
      return account.getId();
    },
    async listRecords() {
      await beginRequest('listRecords');
      return [...account.getRecords()];
    },
    async saveRecord(record) {
      await beginRequest('saveRecord');
      writeRecord(record);
    },
    async createRecordIfAbsent(record) {
      await beginRequest('createRecordIfAbsent');
      const existingRecord = account.getRecords().find(({ key }) => key === record.key);
      if (!existingRecord) writeRecord(record);
      return existingRecord ?? record;
    },
    async deleteRecord(key) {
      await beginRequest('deleteRecord');
      account.removeRecord(key);
    },
  };

  return {
    ...port,
    state,
    faults,
    getAccount: () => account,
    setAccountStatus: (status: CloudAccountStatus) => state.setState({ status }),
    /** Signs in to `nextAccount`, by default a new and empty one. */
    switchAccount: (nextAccount = createFakeCloudAccount()) => {
      account = nextAccount;
      state.setState({ status: 'available' });
    },
  };
}
