import type { Repositories } from '../core/store';
import { getNextTimestamp } from '../core/timestamps';
import type { Owner } from '../owners/ownerRepository';
import type { EventVersion } from './eventRepository';

/**
 * Assigns each event a new `updatedAt` that is unique for the owner. Call it once per
 * transaction, under the owner's lock: values then commit in order, and a client that syncs by
 * `updatedAt` misses no change.
 */
export async function allocateVersions(
  transaction: Repositories,
  owner: Owner,
  eventIds: string[],
  now: Date,
): Promise<EventVersion[]> {
  let { lastChangeAt } = owner;
  const versions = eventIds.map((id) => {
    lastChangeAt = getNextTimestamp(lastChangeAt, now);
    return { id, updatedAt: lastChangeAt };
  });
  await transaction.owners.update(owner.id, { lastChangeAt });
  return versions;
}
