import { resolveOwnerTokenConflict, type OwnerState } from '../../domain/ownerTokenConflict';
import { ignoreFailure } from '../api/apiError';
import type { OwnerApi } from '../api/ownerApi';
import type { PublicApi } from '../api/publicApi';
import { decodeCloudSnapshot, decodeOwnerToken, encodeOwnerRecord } from '../cloud/cloudRecords';
import { CloudStoreError } from '../cloudStoreError';
import type { CloudStore } from '../ports';

interface OwnerTokenSyncOptions {
  cloudStore: CloudStore;
  /** The iCloud account that was signed in when the sync started. */
  accountId: string;
  publicApi: PublicApi;
  getOwnerApi: (ownerToken: string) => OwnerApi;
  /** Stores a token on the device. It runs before the iCloud write, so a retry reuses the token. */
  adoptToken: (ownerToken: string) => Promise<void>;
}

type OwnerTokenSyncResult =
  | { outcome: 'unchanged' | 'uploaded'; ownerToken: string }
  /** Neither iCloud nor the backend knows the device's token: another device erased the owner. */
  | { outcome: 'erased' };

/** Makes the device and iCloud agree on an owner token that the backend knows. */
export async function syncOwnerToken(
  options: OwnerTokenSyncOptions,
  deviceOwnerToken: string | null,
): Promise<OwnerTokenSyncResult> {
  const { cloudStore, accountId, publicApi, getOwnerApi, adoptToken } = options;

  async function getOwnerState(ownerToken: string | null): Promise<OwnerState> {
    if (ownerToken === null) return 'unknown';
    const tokens = await ignoreFailure('unauthorized', getOwnerApi(ownerToken).listTokens());
    if (tokens === null) return 'unknown';
    return tokens.length > 0 ? 'hasDots' : 'empty';
  }

  async function registerOwner(): Promise<string> {
    const ownerToken = await publicApi.registerOwner();
    await adoptToken(ownerToken);
    return ownerToken;
  }

  const cloudToken = decodeCloudSnapshot(await cloudStore.listRecords()).ownerToken;
  const deviceState = await getOwnerState(deviceOwnerToken);
  const validToken = deviceState === 'unknown' ? null : deviceOwnerToken;
  if (validToken !== null && validToken === cloudToken) {
    return { outcome: 'unchanged', ownerToken: validToken };
  }

  // iOS can suspend the app during these reads, and the account can change before it resumes.
  if ((await cloudStore.getAccountId()) !== accountId) throw new CloudStoreError('failed');

  if (cloudToken === null) {
    if (deviceOwnerToken !== null && validToken === null) return { outcome: 'erased' };
    const ownerToken = validToken ?? (await registerOwner());
    const storedRecord = await cloudStore.createRecordIfAbsent(encodeOwnerRecord(ownerToken));
    // If another device saved its token first, the second pass resolves the conflict.
    return decodeOwnerToken(storedRecord) === ownerToken
      ? { outcome: 'uploaded', ownerToken }
      : syncOwnerToken(options, ownerToken);
  }

  const resolution = resolveOwnerTokenConflict(deviceState, await getOwnerState(cloudToken));
  if (resolution === 'adoptCloudToken') {
    await adoptToken(cloudToken);
    return { outcome: 'unchanged', ownerToken: cloudToken };
  }

  const ownerToken = validToken ?? (await registerOwner());
  if (resolution === 'keepBoth') return { outcome: 'unchanged', ownerToken };
  await cloudStore.saveRecord(encodeOwnerRecord(ownerToken));
  return { outcome: 'uploaded', ownerToken };
}
