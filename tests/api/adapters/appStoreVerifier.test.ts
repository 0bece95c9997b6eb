import { describe, expect, test } from 'vitest';

import type { ChainOverrides } from '../../support/appStoreChain';
import { generateKeyPair } from '../../support/certificates';
import {
  createFixture,
  expectRefusal,
  NOW,
  signer,
  TOMORROW,
  untrustedSigner,
  verifyPurchase,
  YESTERDAY,
} from './appStoreFixtures';

const { privateKey: unrelatedKey } = await generateKeyPair('P-384');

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
