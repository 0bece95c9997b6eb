import { DAY_MS } from '@dingdot/contract/time';
import { describe, expect } from 'vitest';

import { createAppStoreSigner } from '../../support/appStoreSigner';
import { test } from '../support/fixtures';

async function getTier(owner) {
  return (await owner.sendRequest('GET', '/subscription')).body.tier;
}

describe('from the app', () => {
  test('a new owner is on free', async ({ owner }) => {
    expect((await owner.sendRequest('GET', '/subscription')).body).toEqual({
      tier: 'free',
      productId: null,
      expiresAt: null,
      downgradedAt: null,
    });
  });

  test('a current transaction gives Premium', async ({ owner }) => {
    expect((await owner.upgrade()).body).toEqual({
      tier: 'premium',
      productId: 'app.dingdot.premium.monthly',
      expiresAt: '2027-02-10T12:00:00.000Z',
      downgradedAt: null,
    });
  });

  test('a transaction from an untrusted chain gets 422 and changes nothing', async ({
    backend,
    owner,
  }) => {
    const untrustedSigner = await createAppStoreSigner({ clock: backend.clock });

    const response = await owner.submitTransaction(untrustedSigner.signTransaction());

    expect(response).toMatchObject({ status: 422, body: { error: 'invalid_transaction' } });
    expect(await getTier(owner)).toBe('free');
  });

  test('time alone does not end Premium', async ({ backend, premiumOwner }) => {
    backend.clock.advance(60 * DAY_MS);

    expect(await getTier(premiumOwner)).toBe('premium');
  });

  test('the same transaction, sent again after its expiry, ends Premium', async ({
    backend,
    owner,
  }) => {
    const transaction = owner.signTransaction();
    await owner.submitTransaction(transaction);
    backend.clock.advance(30 * DAY_MS);

    const { body } = await owner.submitTransaction(transaction);

    expect(body).toMatchObject({ tier: 'free', downgradedAt: backend.clock.now().toISOString() });
  });

  test('an expired transaction does not replace its renewal', async ({ backend, owner }) => {
    const firstTransaction = owner.signTransaction();
    backend.clock.advance(31 * DAY_MS);
    await owner.upgrade();

    expect((await owner.submitTransaction(firstTransaction)).body.tier).toBe('premium');
  });

  test('a transaction signed before its refund does not restore Premium', async ({
    backend,
    owner,
  }) => {
    const purchaseDate = backend.clock.now().getTime();
    const originalTransaction = owner.signTransaction();
    backend.clock.advance(DAY_MS);
    await owner.submitTransaction(
      owner.signTransaction({ purchaseDate, revocationDate: purchaseDate + DAY_MS }),
    );

    expect((await owner.submitTransaction(originalTransaction)).body.tier).toBe('free');
  });

  test('a grace period keeps Premium, also when the next request omits it', async ({
    backend,
    owner,
  }) => {
    const transaction = owner.signTransaction();
    backend.clock.advance(31 * DAY_MS);
    const gracePeriodExpiresDate = backend.clock.now().getTime() + DAY_MS;
    await owner.submitTransaction(transaction, owner.signRenewalInfo({ gracePeriodExpiresDate }));

    expect((await owner.submitTransaction(transaction)).body.tier).toBe('premium');
  });

  test('older renewal info without the grace period does not end it', async ({
    backend,
    owner,
  }) => {
    const [transaction, oldRenewalInfo] = [owner.signTransaction(), owner.signRenewalInfo()];
    backend.clock.advance(31 * DAY_MS);
    const gracePeriodExpiresDate = backend.clock.now().getTime() + DAY_MS;
    await owner.submitTransaction(transaction, owner.signRenewalInfo({ gracePeriodExpiresDate }));

    expect((await owner.submitTransaction(transaction, oldRenewalInfo)).body.tier).toBe('premium');
  });

  test('an earlier signed copy of the stored purchase ends Premium after its expiry', async ({
    backend,
    owner,
  }) => {
    const purchaseDate = backend.clock.now().getTime();
    const deviceCopy = owner.signTransaction();
    backend.clock.advance(5_000);
    await owner.submitTransaction(owner.signTransaction({ purchaseDate }));
    backend.clock.advance(31 * DAY_MS);

    expect((await owner.submitTransaction(deviceCopy)).body.tier).toBe('free');
  });

  test('an owner stays Premium while any subscription is entitled', async ({ premiumOwner }) => {
    await premiumOwner.submitTransaction(
      premiumOwner.signTransaction({ originalTransactionId: '2' }),
    );

    expect((await premiumOwner.downgrade()).body.tier).toBe('premium');
  });

  test('one subscription serves five owners and refuses a sixth', async ({ backend }) => {
    const transaction = backend.appStore.signTransaction();
    const owners = await Promise.all(Array.from({ length: 6 }, () => backend.createOwner()));

    const responses = await Promise.all(
      owners.map((owner) => owner.submitTransaction(transaction)),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 200, 200, 200, 422]);
  });
});

describe('from the App Store', () => {
  function sendNotification(backend, signedPayload) {
    return backend.sendRequest('POST', '/app-store/notifications', { signedPayload });
  }

  test('an expiry downgrades every owner of the subscription', async ({
    backend,
    premiumOwner,
    owner,
  }) => {
    await owner.submitTransaction(premiumOwner.signTransaction());
    const signedTransactionInfo = premiumOwner.signTransaction();
    backend.clock.advance(30 * DAY_MS);

    await sendNotification(
      backend,
      backend.appStore.signNotification('EXPIRED', { signedTransactionInfo }),
    );

    expect([await getTier(premiumOwner), await getTier(owner)]).toEqual(['free', 'free']);
  });

  test("a renewal of an erased owner's subscription stores nothing", async ({
    backend,
    premiumOwner,
    database,
  }) => {
    await premiumOwner.sendRequest('DELETE', '/owners/me');
    const signedTransactionInfo = premiumOwner.signTransaction();

    await sendNotification(
      backend,
      backend.appStore.signNotification('DID_RENEW', { signedTransactionInfo }),
    );

    expect(await database.query('select id from subscriptions')).toEqual([]);
  });

  test('a test notification gets 200', async ({ backend }) => {
    expect(
      (await sendNotification(backend, backend.appStore.signNotification('TEST'))).status,
    ).toBe(200);
  });

  test('an unsigned notification gets 422', async ({ backend }) => {
    expect((await sendNotification(backend, 'a.b.c')).status).toBe(422);
  });
});
