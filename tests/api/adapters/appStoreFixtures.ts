import { createAppStoreVerifier } from '@dingdot/backend/subscriptions/appStoreVerifier';
import { DAY_MS } from '@dingdot/contract/time';
import { expect } from 'vitest';

import type { ChainOverrides } from '../../support/appStoreChain';
import { createAppStoreSigner } from '../../support/appStoreSigner';

export const NOW = new Date('2024-03-01T12:00:00Z');
export const YESTERDAY = new Date(NOW.getTime() - DAY_MS);
export const TOMORROW = new Date(NOW.getTime() + DAY_MS);

export async function createFixture(chain?: ChainOverrides) {
  const signer = await createAppStoreSigner({ clock: { now: () => NOW }, chain });
  const verifier = createAppStoreVerifier({ ...signer, bundleId: 'app.dingdot' });
  return { signer, verifier };
}

export const { signer, verifier } = await createFixture();
export const { signer: untrustedSigner } = await createFixture();

export function verifyPurchase(signedTransaction: string, signedRenewalInfo?: string) {
  return verifier.verifyPurchase({ signedTransaction, signedRenewalInfo });
}

export async function expectRefusal(verification: Promise<unknown>) {
  await expect(verification).rejects.toMatchObject({
    name: 'ApiError',
    code: 'invalid_transaction',
  });
}
