import { createPrivateKey } from 'node:crypto';

import { MINUTE_MS, type Clock } from '@dingdot/contract/time';
import { SignJWT } from 'jose';

export interface ApnsCredentials {
  /** The contents of the .p8 file: a PKCS #8 P-256 key in PEM format. */
  key: string;
  keyId: string;
  teamId: string;
}

export interface ProviderTokenCache {
  getToken(): Promise<string>;
  /** Makes the next `getToken` sign a new token, unless `token` has already been replaced. */
  invalidateToken(token: string): void;
}

/** APNs refuses a renewal within 20 minutes, and a token older than 60 minutes. */
const TOKEN_LIFETIME_MS = 40 * MINUTE_MS;

export function createProviderTokenCache(
  credentials: ApnsCredentials,
  clock: Clock,
): ProviderTokenCache {
  const privateKey = createPrivateKey(credentials.key);

  let cached: { signing: Promise<string>; expiresAtMs: number; token?: string } | null = null;

  function signToken(issuedAt: Date): Promise<string> {
    return new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: credentials.keyId })
      .setIssuer(credentials.teamId)
      .setIssuedAt(issuedAt)
      .sign(privateKey);
  }

  return {
    async getToken() {
      const now = clock.now();
      if (!cached || now.getTime() >= cached.expiresAtMs) {
        // Caching the promise gives concurrent requests one token.
        cached = { signing: signToken(now), expiresAtMs: now.getTime() + TOKEN_LIFETIME_MS };
      }
      const entry = cached;
      entry.token ??= await entry.signing;
      return entry.token;
    },

    invalidateToken(token) {
      if (cached?.token === token) cached = null;
    },
  };
}
