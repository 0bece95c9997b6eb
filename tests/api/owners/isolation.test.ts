import { expect } from 'vitest';

import { createJpeg } from '../../support/images';
import { createRingForm } from '../../support/ringForm';
import { test as baseTest } from '../support/fixtures';

const test = baseTest.extend({
  eventId: async ({ backend, photoDot }, use) =>
    use(await backend.createEvent(photoDot, createRingForm({ photo: await createJpeg() }))),
  otherOwner: async ({ backend }, use) => use(await backend.createOwner({ tier: 'premium' })),
});

async function readOwnerData(owner) {
  return { dots: await owner.listDots(), changes: await owner.listChanges() };
}

test.for([
  ['PATCH', '/tokens/:token', { label: 'Back' }],
  ['POST', '/tokens/:token/rotate', undefined],
  ['POST', '/tokens/:token/revoke', undefined],
  ['PATCH', '/events/:eventId', { read: true }],
  ['PUT', '/events/:eventId/reply', { reply: 'on_my_way' }],
  ['DELETE', '/events/:eventId', undefined],
  ['GET', '/events/:eventId/photo', undefined],
  ['GET', '/events/:eventId/thumbnail', undefined],
])(
  '%s %s by another owner gets 404 and changes nothing',
  async ([method, pattern, payload], { premiumOwner, photoDot, eventId, otherOwner }) => {
    const expectedData = await readOwnerData(premiumOwner);
    const url = pattern.replace(':token', photoDot.token).replace(':eventId', eventId);

    const response = await otherOwner.sendRequest(method, url, payload);

    expect(response).toMatchObject({ status: 404, body: { error: 'not_found' } });
    expect(await readOwnerData(premiumOwner)).toEqual(expectedData);
  },
);

test("an owner's lists hold nothing of another owner", async ({ eventId, otherOwner }) => {
  expect(eventId).toBeDefined();
  expect(await readOwnerData(otherOwner)).toEqual({ dots: [], changes: [] });
});

test("deleting another owner's dot id changes nothing", async ({
  premiumOwner,
  photoDot,
  eventId,
  otherOwner,
}) => {
  await otherOwner.sendRequest('DELETE', `/dots/${photoDot.dotId}`);

  expect(await readOwnerData(premiumOwner)).toMatchObject({
    dots: [photoDot],
    changes: [{ id: eventId, deleted: false }],
  });
});

test("marking another owner's dot id read changes nothing", async ({
  backend,
  premiumOwner,
  photoDot,
  eventId,
  otherOwner,
}) => {
  await otherOwner.sendRequest('POST', '/events/read', {
    createdBefore: backend.clock.now(),
    dotId: photoDot.dotId,
  });

  expect(await premiumOwner.listEvents()).toMatchObject([{ id: eventId, read: false }]);
});

test("reusing another owner's dot id gives a separate token", async ({ photoDot, otherOwner }) => {
  const response = await otherOwner.postToken({ dotId: photoDot.dotId });

  expect(response.status).toBe(201);
  expect(response.body.token).not.toBe(photoDot.token);
});

test("unregistering another owner's device changes nothing", async ({
  premiumOwner,
  photoDot,
  otherOwner,
  store,
}) => {
  await premiumOwner.sendRequest('POST', '/devices', { deviceToken: 'ab', environment: 'sandbox' });

  await otherOwner.sendRequest('POST', '/devices/unregister', { deviceToken: 'ab' });

  expect(await store.devices.listByOwner(photoDot.ownerRef)).toHaveLength(1);
});
