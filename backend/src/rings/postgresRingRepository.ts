import { batchCalls } from '../core/batching';
import { runStatement, type Database } from '../core/database';
import type { NewRing, RingContext, RingRepository } from './ringRepository';

/** $1: tokens; $2: for each, an idempotency key or null. `index` counts from 0. */
const FIND_CONTEXTS = {
  name: 'find_ring_contexts',
  text: `
    select request.ordinal::integer - 1 as index,
      tokens.owner_id as "ownerId", tokens.dot_id as "dotId", tokens.label, tokens.active,
      tokens.notes_allowed as "notesAllowed", tokens.photos_allowed as "photosAllowed",
      tokens.recent_ring_times as "recentRingTimes",
      owners.tier, owners.mute_schedule as "muteSchedule",
      owners.last_change_at as "lastChangeAt", owners.revision,
      (select json_build_object(
          'eventId', id, 'noteAccepted', note is not null, 'photoAccepted', has_photo)
        from events
        where token = request.token and idempotency_key = request.idempotency_key
      ) as "previousReceipt"
    from unnest($1::text[], $2::text[]) with ordinality as request(token, idempotency_key, ordinal)
    join tokens on tokens.token = request.token
    join owners on owners.id = tokens.owner_id`,
};

/**
 * $1: the rows of `toRingRow` as JSON. Returns the ids of the stored events. At most one ring per
 * owner is stored, because it changes the revision that the others expect.
 */
const INSERT_RINGS = {
  name: 'insert_rings',
  text: `
    with candidate as (
      select distinct on (owner_id) *
      from json_to_recordset($1) as candidate(
        id uuid, owner_id uuid, dot_id uuid, token text, idempotency_key text, note text,
        has_photo boolean, created_at timestamptz, updated_at timestamptz,
        recent_ring_times timestamptz[], expected_revision integer,
        title text, body text, attempt_count integer, due_at timestamptz)
    ), ring as (
      select candidate.*
      from candidate
      join owners on owners.id = candidate.owner_id and owners.revision = expected_revision
      for no key update of owners skip locked
    ), updated_owner as (
      update owners
      set revision = revision + 1, unread_count = unread_count + 1, last_change_at = ring.updated_at
      from ring where owners.id = ring.owner_id
    ), updated_token as (
      update tokens set recent_ring_times = ring.recent_ring_times
      from ring where tokens.token = ring.token
    ), inserted_push as (
      insert into pending_pushes (id, owner_id, dot_id, title, body, attempt_count, created_at, due_at)
      select id, owner_id, dot_id, title, body, attempt_count, created_at, due_at from ring
    )
    insert into events
      (id, owner_id, dot_id, token, idempotency_key, note, has_photo, read, created_at, updated_at)
    select id, owner_id, dot_id, token, idempotency_key, note, has_photo, false, created_at, updated_at
    from ring
    returning id`,
};

function toRingRow({ event, push, idempotencyKey, recentRingTimes, expectedRevision }: NewRing) {
  return {
    id: event.id,
    owner_id: event.ownerId,
    dot_id: event.dotId,
    token: event.token,
    idempotency_key: idempotencyKey,
    note: event.note,
    has_photo: event.hasPhoto,
    created_at: event.createdAt,
    updated_at: event.updatedAt,
    recent_ring_times: recentRingTimes,
    expected_revision: expectedRevision,
    title: push.title,
    body: push.body,
    attempt_count: push.attemptCount,
    due_at: push.dueAt,
  };
}

export function createPostgresRingRepository(database: Database): RingRepository {
  return {
    findContext: batchCalls(async (keys) => {
      const rows = await runStatement<RingContext & { index: number }>(database, FIND_CONTEXTS, [
        keys.map(({ token }) => token),
        keys.map(({ idempotencyKey }) => idempotencyKey),
      ]);
      const contextsByIndex = new Map(rows.map((row) => [row.index, row]));
      return keys.map((_key, index) => contextsByIndex.get(index) ?? null);
    }),

    insertIfUnchanged: batchCalls(async (rings) => {
      const rows = await runStatement<{ id: string }>(database, INSERT_RINGS, [
        JSON.stringify(rings.map(toRingRow)),
      ]);
      const storedIds = new Set(rows.map(({ id }) => id));
      return rings.map(({ event }) => storedIds.has(event.id));
    }),
  };
}
