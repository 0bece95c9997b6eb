import type { Token } from '@dingdot/contract/schemas/tokens';

import { convertDotToRecord, mergeDots, type Dot, type DotRecord } from './dots';

export interface DotCache {
  dots: Dot[];
  /** The dots with a change that only this device holds, because iCloud has not confirmed it. */
  unsyncedDotIds: string[];
}

export type CloudWrite =
  { type: 'create' | 'save'; record: DotRecord } | { type: 'delete'; dotId: string };

/** Rebuilds the dots from both stores. `cloudRecords` is null if iCloud could not be read. */
export function refreshDots(
  cache: DotCache,
  cloudRecords: DotRecord[] | null,
  tokens: Token[],
): Dot[] {
  const cachedRecords = cache.dots.map(convertDotToRecord);
  if (cloudRecords === null) return mergeDots(cachedRecords, tokens);

  const currentRecords = cloudRecords.filter(({ id }) => !cache.unsyncedDotIds.includes(id));
  // A cached dot with a token and no record was lost from iCloud. One with neither was deleted.
  const localRecords = cachedRecords.filter(
    ({ id }) =>
      cache.unsyncedDotIds.includes(id) ||
      (tokens.some(({ dotId }) => dotId === id) && !cloudRecords.some((cloud) => cloud.id === id)),
  );
  return mergeDots([...currentRecords, ...localRecords], tokens);
}

function areRecordsEqual(left: DotRecord, right: DotRecord): boolean {
  return (Object.keys(left) as (keyof DotRecord)[]).every((field) => left[field] === right[field]);
}

/** Returns the writes that make iCloud match `cache`. */
export function planCloudWrites(cache: DotCache, cloudRecords: DotRecord[]): CloudWrite[] {
  const writes: CloudWrite[] = cache.unsyncedDotIds
    .filter((dotId) => !cache.dots.some(({ id }) => id === dotId))
    .map((dotId) => ({ type: 'delete', dotId }));

  for (const dot of cache.dots) {
    const record = convertDotToRecord(dot);
    const cloudRecord = cloudRecords.find(({ id }) => id === dot.id);
    if (cloudRecord && areRecordsEqual(record, cloudRecord)) continue;

    if (cache.unsyncedDotIds.includes(dot.id)) {
      writes.push({ type: 'save', record });
    } else if (dot.token !== null) {
      // 'create' yields to the device that is saving this dot with its location label. A dot
      // without a token is not written, because another device may be deleting it.
      writes.push({ type: cloudRecord ? 'save' : 'create', record });
    }
  }
  return writes;
}

/** Returns the dots of `current` that are still unsynced once iCloud holds `saved`. */
export function findUnsyncedDotIds(current: DotCache, saved: DotCache): string[] {
  return current.unsyncedDotIds.filter((dotId) => {
    if (!saved.unsyncedDotIds.includes(dotId)) return true;
    const currentDot = current.dots.find(({ id }) => id === dotId);
    const savedDot = saved.dots.find(({ id }) => id === dotId);
    if (!currentDot || !savedDot) return currentDot !== savedDot;
    // A new ring is no edit.
    const currentRecord = convertDotToRecord({ ...currentDot, lastRingAt: savedDot.lastRingAt });
    return !areRecordsEqual(currentRecord, convertDotToRecord(savedDot));
  });
}
