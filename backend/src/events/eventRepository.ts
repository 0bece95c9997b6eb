import type { Reply } from '@dingdot/contract/replies';

export interface EventRecord {
  id: string;
  ownerId: string;
  dotId: string;
  token: string;
  note: string | null;
  hasPhoto: boolean;
  read: boolean;
  reply: Reply | null;
  createdAt: Date;
  updatedAt: Date;
}

/** An event's id with the time of its latest change. A tombstone holds nothing else. */
export interface EventVersion {
  id: string;
  updatedAt: Date;
}

export type ChangeRecord = (EventRecord & { deleted: false }) | (EventVersion & { deleted: true });

export interface EventFilter {
  dotId?: string;
  /** Inclusive. */
  createdUntil?: Date;
  read?: boolean;
}

export interface EventChanges {
  read: boolean;
  reply?: Reply;
}

export interface Photo {
  image: Buffer;
  thumbnail: Buffer;
}

export interface EventRepository {
  find(eventId: string): Promise<EventRecord | null>;
  listIds(ownerId: string, filter: EventFilter, limit: number): Promise<string[]>;
  /** Returns events and tombstones with `updatedAt` after `since`, ascending, from one snapshot. */
  listChanges(ownerId: string, since: Date | null, limit: number): Promise<ChangeRecord[]>;
  /** Counts unread events created at or after `createdFrom`, or all of them if it is null. */
  countUnread(query: { ownerId: string; createdFrom: Date | null }): Promise<number>;
  update(ownerId: string, versions: EventVersion[], changes: EventChanges): Promise<void>;
  /** Deletes the events with their photos and pending pushes, and stores the tombstones. */
  replaceWithTombstones(ownerId: string, tombstones: EventVersion[]): Promise<void>;
  hasTombstone(ownerId: string, eventId: string): Promise<boolean>;
  findPhoto(ownerId: string, eventId: string, size: keyof Photo): Promise<Buffer | null>;
  insertPhoto(eventId: string, photo: Photo): Promise<void>;
}
