import { ApiError } from '@dingdot/backend/core/apiError';
import fc from 'fast-check';
import { describe, test } from 'vitest';

import { expectRefusal, signer, verifier, verifyPurchase } from './appStoreFixtures';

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
