import type { MuteSchedule } from '@dingdot/contract/schemas/owners';
import type { Tier } from '@dingdot/contract/tiers';

export interface Owner {
  /** The API's `ownerRef`. */
  id: string;
  tokenHash: string;
  tier: Tier;
  downgradedAt: Date | null;
  muteSchedule: MuteSchedule | null;
  /** The greatest `updatedAt` among the owner's events and tombstones. */
  lastChangeAt: Date | null;
  /** Increases with every write to the owner's data. */
  revision: number;
}

type OwnerChanges = Partial<Pick<Owner, 'tier' | 'downgradedAt' | 'muteSchedule' | 'lastChangeAt'>>;

export interface OwnerRepository {
  findById(ownerId: string): Promise<Owner | null>;
  findIdByTokenHash(tokenHash: string): Promise<string | null>;
  /** Returns free-tier owners with an event created at or before `createdUntil`, by ascending id. */
  listFreeIdsWithOldEvents(query: {
    createdUntil: Date;
    afterId: string | undefined;
    limit: number;
  }): Promise<string[]>;
  insert(owner: Owner): Promise<void>;
  update(ownerId: string, changes: OwnerChanges): Promise<void>;
  /** Deletes the owner and every row that refers to it. */
  delete(ownerId: string): Promise<void>;
}
