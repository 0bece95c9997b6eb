import type { TagResult } from '@dingdot/frontend/services/ports';

export interface FakeTag {
  /** The size of the largest NDEF message that fits. */
  capacityBytes: number;
  isLocked: boolean;
  url: string | null;
}

const NTAG215_CAPACITY_BYTES = 492;
/** The record header, type and URI prefix code. */
const URI_RECORD_OVERHEAD_BYTES = 5;

/** Returns a blank NTAG215, except for `overrides`. */
export function createFakeTag(overrides: Partial<FakeTag> = {}): FakeTag {
  return { capacityBytes: NTAG215_CAPACITY_BYTES, isLocked: false, url: null, ...overrides };
}

export function writeFakeTag(tag: FakeTag, url: string): TagResult {
  const messageBytes = URI_RECORD_OVERHEAD_BYTES + url.replace(/^https?:\/\//, '').length;
  if (tag.isLocked || messageBytes > tag.capacityBytes) return 'notWritable';
  tag.url = url;
  return 'succeeded';
}

export function lockFakeTag(tag: FakeTag, expectedUrl: string): TagResult {
  if (tag.url !== expectedUrl) return 'urlMismatch';
  tag.isLocked = true;
  return 'succeeded';
}
