import { MAX_PHOTO_BYTES } from '@dingdot/contract/limits';
import sharp from 'sharp';
import { expect } from 'vitest';

import { createJpeg } from '../../support/images';
import { createRingForm } from '../../support/ringForm';
import { test } from '../support/fixtures';

const RING_WITHOUT_PHOTO = { status: 201, body: { noteAccepted: true, photoAccepted: false } };

test.for([
  ['photo', 800],
  ['thumbnail', 132],
])(
  'the owner gets the %s as a JPEG',
  async ([size, width], { backend, premiumOwner, photoDot }) => {
    const eventId = await backend.createEvent(
      photoDot,
      createRingForm({ photo: await createJpeg(800, 600) }),
    );

    const { headers, body } = await premiumOwner.sendRequest('GET', `/events/${eventId}/${size}`);

    expect(headers['content-type']).toBe('image/jpeg');
    expect(await sharp(body).metadata()).toMatchObject({ format: 'jpeg', width });
  },
);

test('a photo needs the owner token', async ({ backend, photoDot }) => {
  const eventId = await backend.createEvent(
    photoDot,
    createRingForm({ photo: await createJpeg() }),
  );

  expect((await backend.sendRequest('GET', `/events/${eventId}/photo`)).status).toBe(401);
});

test('a dot without photos rings and drops the photo', async ({ backend, dot }) => {
  const form = createRingForm({ note: 'Parcel', photo: await createJpeg() });

  expect(await backend.sendRing(dot, form)).toMatchObject(RING_WITHOUT_PHOTO);
});

test('an unreadable photo is dropped and the ring goes through', async ({ backend, photoDot }) => {
  const form = createRingForm({ note: 'Parcel', photo: Buffer.from('not an image') });

  expect(await backend.sendRing(photoDot, form)).toMatchObject(RING_WITHOUT_PHOTO);
});

test('a photo over 2 MB is dropped and the ring goes through', async ({ backend, photoDot }) => {
  const photo = Buffer.concat([await createJpeg()], MAX_PHOTO_BYTES + 1);

  expect(await backend.sendRing(photoDot, createRingForm({ note: 'Parcel', photo }))).toMatchObject(
    RING_WITHOUT_PHOTO,
  );
});

test('a photo of exactly 2 MB is accepted', async ({ backend, photoDot }) => {
  const photo = Buffer.concat([await createJpeg()], MAX_PHOTO_BYTES);

  expect((await backend.sendRing(photoDot, createRingForm({ photo }))).body.photoAccepted).toBe(
    true,
  );
});

test('a photo stays viewable after a downgrade', async ({ backend, premiumOwner, photoDot }) => {
  const eventId = await backend.createEvent(
    photoDot,
    createRingForm({ photo: await createJpeg() }),
  );

  await premiumOwner.downgrade();

  expect((await premiumOwner.sendRequest('GET', `/events/${eventId}/photo`)).status).toBe(200);
});
