import { APNS_ENVIRONMENTS } from '@dingdot/contract/push';
import { REPLIES } from '@dingdot/contract/replies';
import type { MuteSchedule } from '@dingdot/contract/schemas/owners';
import { TIERS } from '@dingdot/contract/tiers';
import { sql } from 'drizzle-orm';
import {
  boolean,
  customType,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

function defineTimestamp() {
  return timestamp({ withTimezone: true, precision: 3 });
}

function defineOwnerReference() {
  return uuid()
    .notNull()
    .references(() => owners.id, { onDelete: 'cascade' });
}

export const owners = pgTable('owners', {
  id: uuid().primaryKey(),
  tokenHash: text().notNull().unique(),
  tier: text({ enum: TIERS }).notNull(),
  downgradedAt: defineTimestamp(),
  muteSchedule: jsonb().$type<MuteSchedule>(),
  lastChangeAt: defineTimestamp(),
  revision: integer().notNull(),
  /** Kept equal to the count of unread events, which has no upper bound on Premium. */
  unreadCount: integer().notNull().default(0),
});

export const devices = pgTable(
  'devices',
  {
    deviceToken: text().primaryKey(),
    ownerId: defineOwnerReference(),
    environment: text({ enum: APNS_ENVIRONMENTS }).notNull(),
    registeredAt: defineTimestamp().notNull(),
  },
  (table) => [index('devices_owner_index').on(table.ownerId)],
);

export const tokens = pgTable(
  'tokens',
  {
    token: text().primaryKey(),
    ownerId: defineOwnerReference(),
    dotId: uuid().notNull(),
    version: integer().notNull(),
    label: text().notNull(),
    active: boolean().notNull(),
    pausedByDowngrade: boolean().notNull(),
    notesAllowed: boolean().notNull(),
    photosAllowed: boolean().notNull(),
    recentRingTimes: defineTimestamp().array().notNull(),
    createdAt: defineTimestamp().notNull(),
    dotCreatedAt: defineTimestamp().notNull(),
    revokedAt: defineTimestamp(),
  },
  (table) => [uniqueIndex('tokens_version_index').on(table.ownerId, table.dotId, table.version)],
);

export const events = pgTable(
  'events',
  {
    id: uuid().primaryKey(),
    ownerId: defineOwnerReference(),
    dotId: uuid().notNull(),
    token: text().notNull(),
    idempotencyKey: text(),
    note: text(),
    hasPhoto: boolean().notNull(),
    read: boolean().notNull(),
    reply: text({ enum: REPLIES }),
    createdAt: defineTimestamp().notNull(),
    updatedAt: defineTimestamp().notNull(),
  },
  (table) => [
    uniqueIndex('events_sync_index').on(table.ownerId, table.updatedAt),
    index('events_history_index').on(table.ownerId, table.read, table.createdAt),
    uniqueIndex('events_idempotency_index')
      .on(table.token, table.idempotencyKey)
      .where(sql`${table.idempotencyKey} is not null`),
  ],
);

export const eventTombstones = pgTable(
  'event_tombstones',
  {
    id: uuid().notNull(),
    ownerId: defineOwnerReference(),
    updatedAt: defineTimestamp().notNull(),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.updatedAt] })],
);

export const photos = pgTable('photos', {
  eventId: uuid()
    .primaryKey()
    .references(() => events.id, { onDelete: 'cascade' }),
  image: bytea().notNull(),
  thumbnail: bytea().notNull(),
});

export const pendingPushes = pgTable(
  'pending_pushes',
  {
    id: uuid().primaryKey(),
    ownerId: defineOwnerReference(),
    dotId: uuid(),
    title: text().notNull(),
    body: text().notNull(),
    attemptCount: integer().notNull(),
    createdAt: defineTimestamp().notNull(),
    dueAt: defineTimestamp().notNull(),
  },
  (table) => [index('pending_pushes_due_index').on(table.dueAt)],
);

export const subscriptions = pgTable('subscriptions', {
  id: text().primaryKey(),
  productId: text().notNull(),
  purchasedAt: defineTimestamp().notNull(),
  signedAt: defineTimestamp().notNull(),
  expiresAt: defineTimestamp().notNull(),
  revokedAt: defineTimestamp(),
  gracePeriodExpiresAt: defineTimestamp(),
  isEntitled: boolean().notNull(),
});

export const ownerSubscriptions = pgTable(
  'owner_subscriptions',
  {
    ownerId: defineOwnerReference(),
    subscriptionId: text()
      .notNull()
      .references(() => subscriptions.id),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.subscriptionId] }),
    index('owner_subscriptions_subscription_index').on(table.subscriptionId),
  ],
);
