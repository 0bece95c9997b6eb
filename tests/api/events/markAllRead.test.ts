import { expect } from 'vitest';

import { test } from '../support/fixtures';

async function listUnreadIds(owner) {
  return (await owner.listEvents()).filter(({ read }) => !read).map(({ id }) => id);
}

test('events up to and including createdBefore become read', async ({ backend, owner, dot }) => {
  await backend.createEvent(dot);
  const createdBefore = backend.clock.now();
  const laterEventId = await backend.createEvent(dot);

  await owner.sendRequest('POST', '/events/read', { createdBefore });

  expect(await listUnreadIds(owner)).toEqual([laterEventId]);
});

test("with dotId, only that dot's events become read", async ({
  backend,
  premiumOwner,
  photoDot,
}) => {
  await backend.createEvent(photoDot);
  const otherEventId = await backend.createEvent(await premiumOwner.createDot());

  await premiumOwner.sendRequest('POST', '/events/read', {
    createdBefore: backend.clock.now(),
    dotId: photoDot.dotId,
  });

  expect(await listUnreadIds(premiumOwner)).toEqual([otherEventId]);
});

test('more events than one batch holds all become read', async ({
  backend,
  owner,
  dot,
  database,
}) => {
  await database.query(
    `insert into events (id, owner_id, dot_id, token, has_photo, read, created_at, updated_at)
     select gen_random_uuid(), $1, $2, $3, false, false, time, time
     from generate_series(1, 2500) as index, lateral (select $4::timestamptz - index * interval '1 second') as row(time)`,
    [dot.ownerRef, dot.dotId, dot.token, backend.clock.now()],
  );

  await owner.sendRequest('POST', '/events/read', { createdBefore: backend.clock.now() });

  expect(await database.query('select read, count(*) from events group by read')).toEqual([
    { read: true, count: '2500' },
  ]);
});
