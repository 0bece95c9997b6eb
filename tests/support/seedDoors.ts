/**
 * Inserts `count` owners, each with one dot and one device. The rate limit allows a token one
 * ring in 20 s, so load needs many doors. An owner's bearer token equals its ring token.
 */
export async function seedDoors(database, count: number, tier = 'free') {
  return database.query(
    `with door as (
       select gen_random_uuid() as owner_id, gen_random_uuid() as dot_id,
         md5(gen_random_uuid()::text) as token
       from generate_series(1, $1)
     ), inserted_owner as (
       insert into owners (id, token_hash, tier, revision)
       select owner_id, translate(encode(sha256(token::bytea), 'base64'), '+/=', '-_'), $2, 0 from door
     ), inserted_device as (
       insert into devices (device_token, owner_id, environment, registered_at)
       select token || token, owner_id, 'production', now() from door
     )
     insert into tokens (token, owner_id, dot_id, version, label, active, paused_by_downgrade,
       notes_allowed, photos_allowed, recent_ring_times, created_at, dot_created_at)
     select token, owner_id, dot_id, 1, 'Front', true, false, true, $2 = 'premium', '{}', now(), now()
     from door
     returning token, owner_id as "ownerId", dot_id as "dotId"`,
    [count, tier],
  );
}
