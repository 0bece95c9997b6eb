import { expect, test } from 'vitest';

import {
  expectRefusal,
  NOW,
  signer,
  TOMORROW,
  untrustedSigner,
  verifier,
} from './appStoreFixtures';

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
