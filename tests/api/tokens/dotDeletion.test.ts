import { expect } from 'vitest';

import { createJpeg } from '../../support/images';
import { createRingForm } from '../../support/ringForm';
import { test } from '../support/fixtures';

test('the events of every token version become tombstones', async ({
  backend,
  premiumOwner,
  photoDot,
}) => {
  await backend.createEvent(photoDot);
  await backend.createEvent((await premiumOwner.rotateDot(photoDot)).body);

  await premiumOwner.sendRequest('DELETE', `/dots/${photoDot.dotId}`);

  expect(await premiumOwner.listChanges()).toMatchObject([{ deleted: true }, { deleted: true }]);
});

test("the dot's photos are deleted", async ({ backend, premiumOwner, photoDot, database }) => {
  await backend.createEvent(photoDot, createRingForm({ photo: await createJpeg() }));

  await premiumOwner.sendRequest('DELETE', `/dots/${photoDot.dotId}`);

  expect(await database.query('select event_id from photos')).toEqual([]);
});

test('other dots keep their events', async ({ backend, premiumOwner, photoDot }) => {
  const eventId = await backend.createEvent(await premiumOwner.createDot());

  await premiumOwner.sendRequest('DELETE', `/dots/${photoDot.dotId}`);

  expect(await premiumOwner.listEvents()).toMatchObject([{ id: eventId }]);
});

test('a free owner can add a dot afterwards', async ({ owner, dot }) => {
  await owner.sendRequest('DELETE', `/dots/${dot.dotId}`);

  expect((await owner.postToken()).status).toBe(201);
});

test('deleting is repeatable', async ({ owner, dot }) => {
  await owner.sendRequest('DELETE', `/dots/${dot.dotId}`);

  expect((await owner.sendRequest('DELETE', `/dots/${dot.dotId}`)).status).toBe(204);
});
