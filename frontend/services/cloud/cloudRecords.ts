import { TIERS, type Tier } from '@dingdot/contract/tiers';
import { boolean, number, object, string, type ObjectSchema } from 'yup';

import type { DotRecord } from '../../domain/dots';
import type { CloudRecord } from '../ports';
import { decodeRecord, decodeRecordOrThrow, encodeRecord } from '../versionedRecord';

export const OWNER_KEY = 'owner';
export const SUBSCRIPTION_KEY = 'subscription';
const DOT_KEY_PREFIX = 'dot-';

export interface SubscriptionRecord {
  tier: Tier;
  productId: string | null;
  expiresAt: string | null;
  verifiedAt: string;
}

/** The contents of iCloud at one time. */
export interface CloudSnapshot {
  ownerToken: string | null;
  dots: DotRecord[];
  subscription: SubscriptionRecord | null;
  unreadableKeys: string[];
}

const ownerSchema = object({ ownerToken: string().required() });

const dotSchema: ObjectSchema<DotRecord> = object({
  id: string().required(),
  name: string().required(),
  locationLabel: string().nullable().defined(),
  status: string<DotRecord['status']>().oneOf(['active', 'paused']).required(),
  acceptNotes: boolean().required(),
  acceptPhotos: boolean().required(),
  tokenVersion: number().required(),
  createdAt: string().required(),
  lastRingAt: string().nullable().defined(),
});

const subscriptionSchema: ObjectSchema<SubscriptionRecord> = object({
  tier: string().oneOf(TIERS).required(),
  productId: string().nullable().defined(),
  expiresAt: string().nullable().defined(),
  verifiedAt: string().required(),
});

export function getDotKey(dotId: string): string {
  return `${DOT_KEY_PREFIX}${dotId}`;
}

export function encodeOwnerRecord(ownerToken: string): CloudRecord {
  return { key: OWNER_KEY, value: encodeRecord({ ownerToken }) };
}

export function encodeDotRecord(dot: DotRecord): CloudRecord {
  return { key: getDotKey(dot.id), value: encodeRecord(dot) };
}

export function encodeSubscriptionRecord(subscription: SubscriptionRecord): CloudRecord {
  return { key: SUBSCRIPTION_KEY, value: encodeRecord(subscription) };
}

export function decodeOwnerToken({ key, value }: CloudRecord): string {
  return decodeRecordOrThrow(key, value, ownerSchema).ownerToken;
}

/** Throws if the owner record is unreadable, since no other record has a known owner then. */
export function decodeCloudSnapshot(records: CloudRecord[]): CloudSnapshot {
  const snapshot: CloudSnapshot = {
    ownerToken: null,
    dots: [],
    subscription: null,
    unreadableKeys: [],
  };
  for (const record of records) {
    if (record.key === OWNER_KEY) {
      snapshot.ownerToken = decodeOwnerToken(record);
    } else if (record.key === SUBSCRIPTION_KEY) {
      snapshot.subscription = decodeRecord(record.value, subscriptionSchema);
      if (!snapshot.subscription) snapshot.unreadableKeys.push(record.key);
    } else if (record.key.startsWith(DOT_KEY_PREFIX)) {
      const dot = decodeRecord(record.value, dotSchema);
      if (dot) snapshot.dots.push(dot);
      else snapshot.unreadableKeys.push(record.key);
    }
  }
  return snapshot;
}
