import { KeyObject, randomUUID, sign } from 'node:crypto';

import { getProductId } from '@dingdot/contract/tiers';
import { DAY_MS, systemClock, type Clock } from '@dingdot/contract/time';

import { createAppStoreChain, type ChainOverrides } from './appStoreChain';

type Fields = Record<string, unknown>;

interface AppStoreSignerOptions {
  clock?: Clock;
  chain?: ChainOverrides;
}

const BUNDLE_ID = 'app.dingdot';
const ORIGINAL_TRANSACTION_ID = '2000000000000001';

function encodeSegment(value: unknown): string {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

/** Signs data as the App Store does. Fields use Apple's names; `undefined` removes a default. */
export async function createAppStoreSigner(options: AppStoreSignerOptions = {}) {
  const { clock = systemClock } = options;
  const { x5c, rootSha256, leafKey } = await createAppStoreChain(options.chain);
  const productId = getProductId(BUNDLE_ID, 'monthly');

  function signPayload(payload: Fields, headerFields: Fields = {}): string {
    const header = { alg: 'ES256', x5c, ...headerFields };
    const signedPayload = { signedDate: clock.now().getTime(), ...payload };
    const signingInput = `${encodeSegment(header)}.${encodeSegment(signedPayload)}`;
    const signature = sign(
      header.alg === 'ES384' ? 'sha384' : 'sha256',
      Buffer.from(signingInput),
      {
        key: KeyObject.from(leafKey),
        dsaEncoding: 'ieee-p1363',
      },
    );
    return `${signingInput}.${signature.toString('base64url')}`;
  }

  return {
    rootSha256,
    x5c,

    /** By default, a monthly subscription that was purchased now and expires in 30 days. */
    signTransaction(fields: Fields = {}, headerFields: Fields = {}): string {
      const nowMs = clock.now().getTime();
      const defaults = {
        transactionId: '2000000000000002',
        originalTransactionId: ORIGINAL_TRANSACTION_ID,
        bundleId: BUNDLE_ID,
        productId,
        type: 'Auto-Renewable Subscription',
        inAppOwnershipType: 'PURCHASED',
        environment: 'Production',
        purchaseDate: nowMs,
        expiresDate: nowMs + 30 * DAY_MS,
      };
      return signPayload({ ...defaults, ...fields }, headerFields);
    },

    signRenewalInfo(fields: Fields = {}): string {
      return signPayload({
        originalTransactionId: ORIGINAL_TRANSACTION_ID,
        productId,
        autoRenewProductId: productId,
        autoRenewStatus: 1,
        environment: 'Production',
        ...fields,
      });
    },

    /** `data` holds `signedTransactionInfo` and `signedRenewalInfo`; null omits the object. */
    signNotification(notificationType: string, data: Fields | null = {}): string {
      return signPayload({
        notificationType,
        notificationUUID: randomUUID(),
        version: '2.0',
        data: data ? { bundleId: BUNDLE_ID, environment: 'Production', ...data } : undefined,
      });
    },
  };
}
