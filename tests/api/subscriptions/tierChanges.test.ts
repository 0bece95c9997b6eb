import { expect } from 'vitest';

import { test as baseTest } from '../support/fixtures';

const test = baseTest.extend({
  dots: async ({ premiumOwner }, use) =>
    use({
      front: await premiumOwner.createDot({ label: 'Front', photosAllowed: true }),
      studio: await premiumOwner.createDot({ label: 'Studio', photosAllowed: true }),
      gate: await premiumOwner.createDot({ label: 'Gate' }),
    }),
});

async function listActiveLabels(owner) {
  return (await owner.listDots()).filter(({ active }) => active).map(({ label }) => label);
}

test('a downgrade keeps the oldest dot, even if its token is the newest', async ({
  backend,
  premiumOwner,
  dots,
}) => {
  backend.clock.advance(1_000);
  await premiumOwner.rotateDot(dots.front);

  await premiumOwner.downgrade();

  expect(await listActiveLabels(premiumOwner)).toEqual(['Front']);
});

test('a downgrade keeps the oldest dot that is active', async ({ premiumOwner, dots }) => {
  await premiumOwner.patchDot(dots.front, { active: false });

  await premiumOwner.downgrade();

  expect(await listActiveLabels(premiumOwner)).toEqual(['Studio']);
});

test('photos stay off after a downgrade and an upgrade', async ({ premiumOwner, dots }) => {
  await premiumOwner.downgrade();
  await premiumOwner.upgrade();

  expect(await premiumOwner.listDots()).toMatchObject(
    Object.values(dots).map(() => ({ photosAllowed: false })),
  );
});

test('a downgrade pushes the names of the paused dots', async ({ backend, premiumOwner, dots }) => {
  await premiumOwner.downgrade();
  await backend.app.close();

  expect(backend.pushSender.messages).toMatchObject([
    {
      ownerRef: dots.front.ownerRef,
      eventId: null,
      body: 'Visitors can no longer ring Studio and Gate.',
    },
  ]);
});

test('a downgrade that pauses nothing sends no push', async ({ backend, premiumOwner }) => {
  await premiumOwner.createDot();

  await premiumOwner.downgrade();
  await backend.app.close();

  expect(backend.pushSender.messages).toEqual([]);
});

test('an upgrade resumes only the dots that the downgrade paused', async ({
  premiumOwner,
  dots,
}) => {
  await premiumOwner.patchDot(dots.gate, { active: false });
  await premiumOwner.downgrade();

  await premiumOwner.upgrade();

  expect(await listActiveLabels(premiumOwner)).toEqual(['Front', 'Studio']);
});

test('on free, resuming a second dot needs Premium', async ({ premiumOwner, dots }) => {
  await premiumOwner.downgrade();

  expect((await premiumOwner.patchDot(dots.studio, { active: true })).body).toEqual({
    error: 'premium_required',
  });
});

test('on free, the owner can swap which dot is active', async ({ premiumOwner, dots }) => {
  await premiumOwner.downgrade();

  await premiumOwner.patchDot(dots.front, { active: false });
  await premiumOwner.patchDot(dots.gate, { active: true });

  expect(await listActiveLabels(premiumOwner)).toEqual(['Gate']);
});
