import { boolean, object, string, type InferType, type Schema } from 'yup';

import type { KeyValueStore, Services } from '../ports';
import { decodeRecordOrThrow, encodeRecord } from '../versionedRecord';

const identitySchema = object({
  /** The iCloud account that `ownerToken` belongs to. */
  accountId: string().required(),
  ownerToken: string().required(),
  /** Set before the request that erases the owner, because its response can be lost. */
  isErasurePending: boolean().required(),
});

export type Identity = InferType<typeof identitySchema>;

function bindRecord<Data extends object>(store: KeyValueStore, key: string, schema: Schema<Data>) {
  return {
    async read(): Promise<Data | null> {
      const text = await store.getItem(key);
      return text === null ? null : decodeRecordOrThrow(key, text, schema);
    },
    write: (data: Data) => store.setItem(key, encodeRecord(data)),
    remove: () => store.removeItem(key),
  };
}

export function createDeviceRecords({
  secretStore,
  cacheStore,
}: Pick<Services, 'secretStore' | 'cacheStore'>) {
  return {
    identity: bindRecord(secretStore, 'identity', identitySchema),
    /** The device token that was registered last, for unregistering after an account change. */
    device: bindRecord(secretStore, 'device', object({ deviceToken: string().required() })),
    /** Not in the keychain, which survives a reinstall while the notification permission does not. */
    onboarding: bindRecord(cacheStore, 'onboarding', object({ isComplete: boolean().required() })),
  };
}

export type DeviceRecords = ReturnType<typeof createDeviceRecords>;
