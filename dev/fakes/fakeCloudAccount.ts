import type { CloudRecord } from '@dingdot/frontend/services/ports';
import { createStore } from 'zustand/vanilla';

import { createRandomHex } from './randomHex';

export type FakeCloudAccount = ReturnType<typeof createFakeCloudAccount>;

/** The server side of iCloud. Devices that share an account see the same records. */
export function createFakeCloudAccount() {
  const state = createStore(() => ({
    id: `_${createRandomHex(32)}`,
    records: [] as CloudRecord[],
    isFull: false,
  }));

  const getRecords = () => state.getState().records;
  const getOtherRecords = (key: string) => getRecords().filter((record) => record.key !== key);

  return {
    state,
    getRecords,
    getId: () => state.getState().id,
    putRecord: ({ key, value }: CloudRecord) =>
      state.setState({ records: [...getOtherRecords(key), { key, value }] }),
    removeRecord: (key: string) => state.setState({ records: getOtherRecords(key) }),
    /** While the account is full, saves reject with 'quotaExceeded'. */
    setFull: (isFull: boolean) => state.setState({ isFull }),
    /** Deletes all records and keeps the account id, like a reset of the encrypted data. */
    resetData: () => state.setState({ records: [] }),
  };
}
