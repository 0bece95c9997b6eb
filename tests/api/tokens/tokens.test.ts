import { describe, expect } from 'vitest';

import { test } from '../support/fixtures';

const PREMIUM_REQUIRED = { status: 403, body: { error: 'premium_required' } };

describe('creating', () => {
  test('a new dot gets an active token of 32 URL-safe characters and its ring URL', async ({
    owner,
  }) => {
    const { status, body } = await owner.postToken();

    expect(status).toBe(201);
    expect(body.token).toMatch(/^[\w-]{32}$/);
    expect(body).toMatchObject({
      active: true,
      version: 1,
      revokedAt: null,
      ringUrl: `https://ring.example.com/r/${body.token}`,
    });
  });

  test('a repeated request returns the same token with 200', async ({ owner, dot }) => {
    expect(await owner.postToken({ dotId: dot.dotId })).toMatchObject({ status: 200, body: dot });
  });

  test('a label is cleaned like a note', async ({ owner }) => {
    expect((await owner.createDot({ label: ' Front\r\ndoor\0 ' })).label).toBe('Front door');
  });

  test('a label of 40 emoji sequences is accepted', async ({ owner }) => {
    expect((await owner.postToken({ label: '👨‍👩‍👧‍👦'.repeat(40) })).status).toBe(201);
  });

  test.for(['', ' \n ', 'x'.repeat(41)])(
    'the label %j gets 400 and creates nothing',
    async (label, { owner }) => {
      const response = await owner.postToken({ label });

      expect(response.body).toEqual({
        error: 'invalid_request',
        message: 'label: must have 1 to 40 characters',
      });
      expect(await owner.listDots()).toEqual([]);
    },
  );

  test('dots are listed oldest first, also after a rotation', async ({ premiumOwner }) => {
    const firstDot = await premiumOwner.createDot({ label: 'First' });
    await premiumOwner.createDot({ label: 'Second' });

    await premiumOwner.rotateDot(firstDot);

    expect(await premiumOwner.listDots()).toMatchObject([{ label: 'First' }, { label: 'Second' }]);
  });
});

describe('tier limits', () => {
  test('a second dot on free needs Premium, even if the first is paused', async ({
    owner,
    dot,
  }) => {
    await owner.patchDot(dot, { active: false });

    expect(await owner.postToken()).toMatchObject(PREMIUM_REQUIRED);
  });

  test('concurrent requests on free create one dot', async ({ owner }) => {
    await Promise.all(Array.from({ length: 10 }, () => owner.postToken()));

    expect(await owner.listDots()).toHaveLength(1);
  });

  test('Premium allows ten dots and refuses the eleventh', async ({ premiumOwner }) => {
    await Promise.all(Array.from({ length: 10 }, () => premiumOwner.postToken()));

    const response = await premiumOwner.postToken();

    expect(response).toMatchObject({ status: 403, body: { error: 'dot_limit_reached' } });
    expect(await premiumOwner.listDots()).toHaveLength(10);
  });

  test('creating a dot with photos on free needs Premium', async ({ owner }) => {
    expect(await owner.postToken({ photosAllowed: true })).toMatchObject(PREMIUM_REQUIRED);
  });

  test('turning photos on needs Premium', async ({ owner, dot }) => {
    expect(await owner.patchDot(dot, { photosAllowed: true })).toMatchObject(PREMIUM_REQUIRED);
  });

  test('rotating needs Premium', async ({ owner, dot }) => {
    expect(await owner.rotateDot(dot)).toMatchObject(PREMIUM_REQUIRED);
  });

  test('replacing a revoked token needs Premium', async ({ owner, dot }) => {
    await owner.sendRequest('POST', `/tokens/${dot.token}/revoke`);

    expect(await owner.postToken({ dotId: dot.dotId })).toMatchObject(PREMIUM_REQUIRED);
  });
});

describe('updating and revoking', () => {
  test('a patch changes only the given fields', async ({ owner, dot }) => {
    await owner.patchDot(dot, { label: 'Back' });

    expect(await owner.listDots()).toEqual([{ ...dot, label: 'Back' }]);
  });

  test('pausing leaves revokedAt empty', async ({ owner, dot }) => {
    expect((await owner.patchDot(dot, { active: false })).body).toMatchObject({
      active: false,
      revokedAt: null,
    });
  });

  test('a resumed dot rings again', async ({ backend, owner, dot }) => {
    await owner.patchDot(dot, { active: false });

    await owner.patchDot(dot, { active: true });

    expect((await backend.sendRing(dot)).status).toBe(201);
  });

  test('a revoked token cannot be resumed', async ({ owner, dot }) => {
    await owner.sendRequest('POST', `/tokens/${dot.token}/revoke`);

    expect((await owner.patchDot(dot, { active: true })).status).toBe(404);
  });

  test('revoking is repeatable', async ({ owner, dot }) => {
    await owner.sendRequest('POST', `/tokens/${dot.token}/revoke`);

    expect((await owner.sendRequest('POST', `/tokens/${dot.token}/revoke`)).status).toBe(204);
  });
});

describe('rotating', () => {
  test('the new token has the next version and the same settings', async ({
    premiumOwner,
    photoDot,
  }) => {
    const response = await premiumOwner.rotateDot(photoDot);

    expect(response).toMatchObject({
      status: 201,
      body: {
        version: 2,
        dotId: photoDot.dotId,
        label: 'Front',
        photosAllowed: true,
        active: true,
      },
    });
  });

  test('only the new token rings', async ({ backend, premiumOwner, photoDot }) => {
    const rotatedDot = (await premiumOwner.rotateDot(photoDot)).body;

    expect((await backend.sendRing(photoDot)).status).toBe(404);
    expect((await backend.sendRing(rotatedDot)).status).toBe(201);
  });

  test('a retry returns the same new token with 200', async ({ premiumOwner, photoDot }) => {
    const { body } = await premiumOwner.rotateDot(photoDot);

    expect(await premiumOwner.rotateDot(photoDot)).toMatchObject({ status: 200, body });
  });

  test('a token that is two versions old gets 404', async ({ premiumOwner, photoDot }) => {
    await premiumOwner.rotateDot((await premiumOwner.rotateDot(photoDot)).body);

    expect((await premiumOwner.rotateDot(photoDot)).status).toBe(404);
  });

  test('a paused dot stays paused', async ({ premiumOwner, photoDot }) => {
    await premiumOwner.patchDot(photoDot, { active: false });

    expect((await premiumOwner.rotateDot(photoDot)).body.active).toBe(false);
  });
});
