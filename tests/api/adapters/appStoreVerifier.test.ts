import { ApiError } from '@dingdot/backend/core/apiError';
import { createAppStoreVerifier } from '@dingdot/backend/subscriptions/appStoreVerifier';
import { DAY_MS } from '@dingdot/contract/time';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import type { ChainOverrides } from '../../support/appStoreChain';
import { createAppStoreSigner } from '../../support/appStoreSigner';
import { generateKeyPair } from '../../support/certificates';

const NOW = new Date('2024-03-01T12:00:00Z');
const YESTERDAY = new Date(NOW.getTime() - DAY_MS);
const TOMORROW = new Date(NOW.getTime() + DAY_MS);

async function createFixture(chain?: ChainOverrides) {
  const signer = await createAppStoreSigner({ clock: { now: () => NOW }, chain });
  const verifier = createAppStoreVerifier({ ...signer, bundleId: 'app.dingdot' });
  return { signer, verifier };
}

const { signer, verifier } = await createFixture();
const { signer: untrustedSigner } = await createFixture();
const { privateKey: unrelatedKey } = await generateKeyPair('P-384');

function verifyPurchase(signedTransaction: string, signedRenewalInfo?: string) {
  return verifier.verifyPurchase({ signedTransaction, signedRenewalInfo });
}

async function expectRefusal(verification: Promise<unknown>) {
  await expect(verification).rejects.toMatchObject({
    name: 'ApiError',
    code: 'invalid_transaction',
  });
}

describe('transactions', () => {
  test('a valid transaction gives its fields', async () => {
    const jws = signer.signTransaction({
      originalTransactionId: '42',
      purchaseDate: YESTERDAY.getTime(),
      expiresDate: TOMORROW.getTime(),
    });

    expect(await verifyPurchase(jws)).toEqual({
      environment: 'Production',
      originalTransactionId: '42',
      productId: 'app.dingdot.premium.monthly',
      purchasedAt: YESTERDAY,
      signedAt: NOW,
      expiresAt: TOMORROW,
      revokedAt: null,
      renewal: null,
    });
  });

  test.each([
    ['a Sandbox purchase', { environment: 'Sandbox' }, { environment: 'Sandbox' }],
    ['an expired subscription', { expiresDate: YESTERDAY.getTime() }, { expiresAt: YESTERDAY }],
    ['a refund', { revocationDate: NOW.getTime() }, { revokedAt: NOW }],
    [
      'the yearly product',
      { productId: 'app.dingdot.premium.yearly' },
      { productId: 'app.dingdot.premium.yearly' },
    ],
  ])('%s is verified', async (_name, fields, expected) => {
    expect(await verifyPurchase(signer.signTransaction(fields))).toMatchObject(expected);
  });

  test.each([
    ['another app', { bundleId: 'com.example.other' }],
    ['another product', { productId: 'app.dingdot.tip' }],
    ['the Xcode environment', { environment: 'Xcode' }],
    ['the LocalTesting environment', { environment: 'LocalTesting' }],
    ['no expiresDate', { expiresDate: undefined }],
    ['no signedDate', { signedDate: undefined }],
    ['an expiresDate out of range', { expiresDate: 1e20 }],
  ])('a transaction with %s is refused', async (_name, fields) => {
    await expectRefusal(verifyPurchase(signer.signTransaction(fields)));
  });
});

describe('certificate chain', () => {
  test.each<[string, ChainOverrides]>([
    ['a leaf without its OID', { leaf: { oid: null } }],
    ['an intermediate without its OID', { intermediate: { oid: null } }],
    ['an intermediate that is not a CA', { intermediate: { isCa: false } }],
    ['a leaf signed by another key', { leaf: { signingKey: unrelatedKey } }],
    ['an intermediate signed by another key', { intermediate: { signingKey: unrelatedKey } }],
    ['a leaf with another issuer name', { leaf: { issuerName: 'CN=Other' } }],
    ['a leaf that expired before signedDate', { leaf: { notAfter: YESTERDAY } }],
    ['a leaf issued after signedDate', { leaf: { notBefore: TOMORROW } }],
    ['an expired intermediate', { intermediate: { notAfter: YESTERDAY } }],
    ['an expired root', { root: { notAfter: YESTERDAY } }],
  ])('%s is refused', async (_name, chain) => {
    const fixture = await createFixture(chain);
    const signedTransaction = fixture.signer.signTransaction();

    await expectRefusal(fixture.verifier.verifyPurchase({ signedTransaction }));
  });

  test('a leaf that expired after signedDate is accepted', async () => {
    const fixture = await createFixture({ leaf: { notAfter: TOMORROW } });
    const signedTransaction = fixture.signer.signTransaction();

    expect(await fixture.verifier.verifyPurchase({ signedTransaction })).toBeDefined();
  });

  test('a valid chain with another root is refused', async () => {
    await expectRefusal(verifyPurchase(untrustedSigner.signTransaction()));
  });

  test('an untrusted chain that ends in a copy of the pinned root is refused', async () => {
    const x5c = [...untrustedSigner.x5c.slice(0, 2), signer.x5c[2]];

    await expectRefusal(verifyPurchase(untrustedSigner.signTransaction({}, { x5c })));
  });

  test.each([
    ['no certificates', undefined],
    ['two certificates', signer.x5c.slice(0, 2)],
    ['four certificates', [...signer.x5c, signer.x5c[2]]],
  ])('a header with %s is refused', async (_name, x5c) => {
    await expectRefusal(verifyPurchase(signer.signTransaction({}, { x5c })));
  });
});

describe('signature', () => {
  test('a signature by a key other than the leaf is refused', async () => {
    await expectRefusal(verifyPurchase(untrustedSigner.signTransaction({}, { x5c: signer.x5c })));
  });

  test('a payload that was changed after signing is refused', async () => {
    const [header, , signature] = signer.signTransaction().split('.');
    const [, payload] = signer.signTransaction({ expiresDate: TOMORROW.getTime() }).split('.');

    await expectRefusal(verifyPurchase(`${header}.${payload}.${signature}`));
  });

  test.each(['none', 'HS256'])('the algorithm %s is refused', async (alg) => {
    await expectRefusal(verifyPurchase(signer.signTransaction({}, { alg })));
  });

  test('a correct ES384 signature is refused', async () => {
    const fixture = await createFixture({ leaf: { namedCurve: 'P-384' } });
    const signedTransaction = fixture.signer.signTransaction({}, { alg: 'ES384' });

    await expectRefusal(fixture.verifier.verifyPurchase({ signedTransaction }));
  });
});

describe('renewal info', () => {
  test.each([
    [TOMORROW.getTime(), TOMORROW],
    [undefined, null],
  ])('gracePeriodExpiresDate %s is passed on', async (gracePeriodExpiresDate, expected) => {
    const renewalInfo = signer.signRenewalInfo({ gracePeriodExpiresDate });

    const { renewal } = await verifyPurchase(signer.signTransaction(), renewalInfo);

    expect(renewal).toEqual({ gracePeriodExpiresAt: expected });
  });

  test.each([
    ['another subscription', signer.signRenewalInfo({ originalTransactionId: '7' })],
    ['another environment', signer.signRenewalInfo({ environment: 'Sandbox' })],
    ['an untrusted signer', untrustedSigner.signRenewalInfo()],
  ])('renewal info from %s is refused', async (_name, renewalInfo) => {
    await expectRefusal(verifyPurchase(signer.signTransaction(), renewalInfo));
  });
});

describe('notifications', () => {
  const signedTransactionInfo = signer.signTransaction();

  test('a notification gives its transaction and renewal info', async () => {
    const signedRenewalInfo = signer.signRenewalInfo({
      gracePeriodExpiresDate: TOMORROW.getTime(),
    });
    const data = { signedTransactionInfo, signedRenewalInfo };

    const result = await verifier.verifyNotification(
      signer.signNotification('DID_FAIL_TO_RENEW', data),
    );

    expect(result).toMatchObject({ purchasedAt: NOW, renewal: { gracePeriodExpiresAt: TOMORROW } });
  });

  test.each([
    ['TEST', {}],
    ['RENEWAL_EXTENSION', null],
  ])('%s without a transaction gives null', async (type, data) => {
    expect(await verifier.verifyNotification(signer.signNotification(type, data))).toBeNull();
  });

  test('a notification about another product gives null', async () => {
    const tip = signer.signTransaction({ productId: 'app.dingdot.tip', expiresDate: undefined });
    const notification = signer.signNotification('ONE_TIME_CHARGE', { signedTransactionInfo: tip });

    expect(await verifier.verifyNotification(notification)).toBeNull();
  });

  test('a notification from an untrusted signer is refused', async () => {
    const notification = untrustedSigner.signNotification('DID_RENEW', { signedTransactionInfo });

    await expectRefusal(verifier.verifyNotification(notification));
  });

  test.each([
    ['another app', { signedTransactionInfo, bundleId: 'com.example.other' }],
    ['another environment than its transaction', { signedTransactionInfo, environment: 'Sandbox' }],
    ['an untrusted transaction', { signedTransactionInfo: untrustedSigner.signTransaction() }],
  ])('a notification with %s is refused', async (_name, data) => {
    await expectRefusal(verifier.verifyNotification(signer.signNotification('DID_RENEW', data)));
  });

  test('a transaction in place of a notification is refused', async () => {
    await expectRefusal(verifier.verifyNotification(signedTransactionInfo));
  });
});

describe('properties', { timeout: 120_000 }, () => {
  const PARAMETERS = { seed: 20_240_301, numRuns: 200 };
  const validJws = signer.signTransaction();

  function createFieldsArbitrary(...names: string[]) {
    return fc.dictionary(fc.constantFrom(...names), fc.jsonValue(), { minKeys: 1 });
  }

  test('changing any character of the header or payload causes a refusal', async () => {
    const indexArbitrary = fc.nat(validJws.lastIndexOf('.') - 1);
    const property = fc.asyncProperty(indexArbitrary, async (index) => {
      const character = validJws[index] === 'A' ? 'B' : 'A';
      const jws = validJws.slice(0, index) + character + validJws.slice(index + 1);
      await expectRefusal(verifyPurchase(jws));
    });

    await fc.assert(property, PARAMETERS);
  });

  test('any input gives a result or invalid_transaction', async () => {
    const jwsArbitrary = fc.oneof(
      fc.string({ unit: 'binary' }),
      createFieldsArbitrary('alg', 'x5c', 'crit', 'b64').map((header) =>
        signer.signTransaction({}, header),
      ),
      createFieldsArbitrary('signedDate', 'expiresDate', 'revocationDate', 'productId').map(
        (fields) => signer.signTransaction(fields),
      ),
      createFieldsArbitrary('bundleId', 'signedTransactionInfo', 'signedRenewalInfo').map((data) =>
        signer.signNotification('DID_RENEW', data),
      ),
    );
    const property = fc.asyncProperty(jwsArbitrary, async (jws) => {
      const results = await Promise.allSettled([
        verifyPurchase(jws),
        verifyPurchase(validJws, jws),
        verifier.verifyNotification(jws),
      ]);
      return results.every(
        (result) =>
          result.status === 'fulfilled' ||
          (result.reason instanceof ApiError && result.reason.code === 'invalid_transaction'),
      );
    });

    await fc.assert(property, PARAMETERS);
  });
});
