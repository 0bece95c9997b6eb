import { CloudStoreError } from '../cloudStoreError';
import type { CloudStore } from '../ports';
import { OWNER_KEY } from './cloudRecords';

/** The account status is not 'available', but the owner has not signed out. */
class CloudAccountPendingError extends CloudStoreError {
  constructor() {
    super('notSignedIn');
  }
}

export async function getSignedInAccountId(cloudStore: CloudStore): Promise<string> {
  const status = await cloudStore.getAccountStatus();
  if (status === 'noAccount' || status === 'restricted') throw new CloudStoreError('notSignedIn');
  if (status !== 'available') throw new CloudAccountPendingError();
  return cloudStore.getAccountId();
}

export function isSignedOutError(error: unknown): boolean {
  return (
    error instanceof CloudStoreError &&
    error.code === 'notSignedIn' &&
    !(error instanceof CloudAccountPendingError)
  );
}

export async function deleteAllRecords(cloudStore: CloudStore): Promise<void> {
  const records = await cloudStore.listRecords();
  // The owner record goes first: another device that still finds it would register a new owner.
  await cloudStore.deleteRecord(OWNER_KEY);
  for (const { key } of records) {
    if (key !== OWNER_KEY) await cloudStore.deleteRecord(key);
  }
}
