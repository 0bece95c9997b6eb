/** $1: owner id; $2: exclusive lower bound of updated_at; $3: row limit. */
export const LIST_CHANGES = {
  text: `
    (select id, updated_at as "updatedAt", false as deleted, owner_id as "ownerId",
        dot_id as "dotId", token, note, has_photo as "hasPhoto", read, reply,
        created_at as "createdAt"
      from events where owner_id = $1 and updated_at > $2 order by updated_at limit $3)
    union all
    (select id, updated_at, true, null, null, null, null, null, null, null, null
      from event_tombstones where owner_id = $1 and updated_at > $2 order by updated_at limit $3)
    order by "updatedAt"
    limit $3`,
};

/** $1: owner ids; $2: for each, the lower bound of created_at or null. One row per owner id. */
export const COUNT_UNREAD = {
  name: 'count_unread_events',
  text: `
    select case
      when query.created_from is null
        then coalesce((select unread_count from owners where id = query.owner_id), 0)
      else (select count(*)::integer from events
        where owner_id = query.owner_id and not read and created_at >= query.created_from)
      end as count
    from unnest($1::uuid[], $2::timestamptz[]) with ordinality as query(owner_id, created_from, index)
    order by query.index`,
};

/** $1: owner id; $2: EventVersion[] as JSON; $3: read; $4: reply, or null to keep it. */
export const UPDATE_EVENTS = {
  text: `
    with version as (
      select version.*, (select read from events where id = version.id) as was_read
      from json_to_recordset($2) as version(id uuid, "updatedAt" timestamptz)
    ), updated as (
      update events set read = $3, reply = coalesce($4, reply), updated_at = version."updatedAt"
      from version
      where events.id = version.id
      returning version.was_read::integer - events.read::integer as unread_delta
    )
    update owners
    set unread_count = unread_count + (select coalesce(sum(unread_delta), 0) from updated)
    where id = $1`,
};

/** $1: owner id; $2: EventVersion[] as JSON. */
export const REPLACE_WITH_TOMBSTONES = {
  text: `
    with tombstone as (
      insert into event_tombstones (id, owner_id, updated_at)
      select id, $1, "updatedAt" from json_to_recordset($2) as version(id uuid, "updatedAt" timestamptz)
      returning id
    ), deleted_push as (
      delete from pending_pushes where id in (select id from tombstone)
    ), deleted_event as (
      delete from events where id in (select id from tombstone) returning read
    )
    update owners
    set unread_count = unread_count - (select count(*) from deleted_event where not read)
    where id = $1`,
};
