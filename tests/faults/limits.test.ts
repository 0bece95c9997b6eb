import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';

import { expect, onTestFinished } from 'vitest';

import { createJpeg, createNoiseJpeg } from '../support/images';
import { createRingForm } from '../support/ringForm';
import { seedDoors } from '../support/seedDoors';
import { test as baseTest } from './support/fixtures';
import { postRing } from './support/ringLoad';

const test = baseTest.extend({
  /** A process that exceeds this heap ends, which fails the test. */
  backend: async ({ startBackend }, use) =>
    use(await startBackend({ variables: { NODE_OPTIONS: '--max-old-space-size=64' } })),
  doors: async ({ backend, database }, use) => {
    expect(backend.isRunning()).toBe(true);
    await use(await seedDoors(database, 101, 'premium'));
  },
});

const PHOTO_PART_HEADER =
  '--b\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\n';

/** Sends the headers of an upload and the first bytes of its body. */
async function startUpload(backend, door, lengthHeader: string, bodyStart = PHOTO_PART_HEADER) {
  const socket = connect({ host: '127.0.0.1', port: Number(new URL(backend.url).port) });
  onTestFinished(() => void socket.destroy());
  socket.on('error', () => {});
  await once(socket, 'connect');
  socket.write(
    `POST /ring/${door.token} HTTP/1.1\r\nHost: localhost\r\n${lengthHeader}\r\n` +
      `Content-Type: multipart/form-data; boundary=b\r\n\r\n${bodyStart}`,
  );
  return socket;
}

test('an upload that declares more than 4 MB is refused before its body arrives', async ({
  backend,
  doors,
}) => {
  const socket = await startUpload(backend, doors[0], 'Content-Length: 1000000000');

  expect(String(await once(socket, 'data'))).toMatch(/^HTTP\/1.1 413 [^]*payload_too_large/);
});

test('a chunked upload is refused once it passes 4 MB', async ({ backend, doors }) => {
  const chunk = PHOTO_PART_HEADER + 'x'.repeat(5 * 1024 * 1024);

  const socket = await startUpload(
    backend,
    doors[0],
    'Transfer-Encoding: chunked',
    `${chunk.length.toString(16)}\r\n${chunk}\r\n`,
  );

  expect(String(await once(socket, 'data'))).toMatch(/^HTTP\/1.1 413 [^]*payload_too_large/);
});

test('a stalled upload gets 408', async ({ backend, doors }) => {
  const socket = await startUpload(backend, doors[0], 'Content-Length: 100000');

  expect(await text(socket)).toMatch(/^HTTP\/1.1 408 /);
});

test('other doors ring while 100 uploads stall', async ({
  backend,
  doors: [otherDoor, ...doors],
}) => {
  const bodyStart = PHOTO_PART_HEADER + 'x'.repeat(1_500_000);
  await Promise.all(
    doors.map((door) => startUpload(backend, door, 'Content-Length: 2000000', bodyStart)),
  );

  expect((await postRing(backend, otherDoor)).status).toBe(201);
});

test('stalled uploads to an unknown token leave the upload buffer to real doors', async ({
  backend,
  doors,
}) => {
  const bodyStart = PHOTO_PART_HEADER + 'x'.repeat(1_900_000);
  for (let index = 0; index < 20; index += 1) {
    const socket = await startUpload(
      backend,
      { token: 'unknown' },
      'Content-Length: 2000000',
      bodyStart,
    );
    await new Promise((resolve) => socket.write('x', resolve));
  }
  const photo = Buffer.concat([await createJpeg()], 2_000_000);

  const response = await postRing(backend, doors[0], createRingForm({ photo }));

  expect(await response.json()).toMatchObject({ photoAccepted: true });
});

test('abandoned uploads release their share of the upload buffer', async ({
  backend,
  doors: [otherDoor, ...doors],
}) => {
  const bodyStart = PHOTO_PART_HEADER + 'x'.repeat(1_500_000);
  for (const door of doors.slice(0, 20)) {
    const socket = await startUpload(backend, door, 'Content-Length: 2000000', bodyStart);
    await once(socket.end().resume(), 'close');
  }
  const photo = Buffer.concat([await createJpeg()], 2_000_000);

  const response = await postRing(backend, otherDoor, createRingForm({ photo }));

  expect(await response.json()).toMatchObject({ photoAccepted: true });
});

test('100 concurrent rings with large photos all go through', async ({ backend, doors }) => {
  const photo = await createNoiseJpeg(1_400);

  const responses = await Promise.all(
    doors.map((door) => postRing(backend, door, createRingForm({ photo }))),
  );

  expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([201]));
});

test('a photo over the pixel limit is dropped and the ring goes through', async ({
  backend,
  doors,
}) => {
  const photo = await createJpeg(8_000, 8_000, { quality: 10 });

  const response = await postRing(backend, doors[0], createRingForm({ photo }));

  expect(await response.json()).toMatchObject({
    eventId: expect.any(String),
    photoAccepted: false,
  });
});
