import { generateKeyPairSync, verify } from 'node:crypto';

const KEY_ID = 'KEY1234567';
const TEAM_ID = 'TEAM123456';

function decodeSegment(segment: string) {
  return JSON.parse(Buffer.from(segment, 'base64url').toString());
}

/** Generates an APNs signing key, and a verifier that shares no code with the backend's signer. */
export function createApnsCredentials() {
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const verifiedTokens = new Set<string>();

  function verifyToken(token: string): boolean {
    const [header, claims, signature] = token.split('.');
    if (!signature) return false;
    const { alg, kid } = decodeSegment(header);
    const { iss, iat } = decodeSegment(claims);
    return (
      alg === 'ES256' &&
      kid === KEY_ID &&
      iss === TEAM_ID &&
      Number.isInteger(iat) &&
      verify(
        'sha256',
        Buffer.from(`${header}.${claims}`),
        { key: publicKey, dsaEncoding: 'ieee-p1363' },
        Buffer.from(signature, 'base64url'),
      )
    );
  }

  return {
    credentials: {
      key: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
      keyId: KEY_ID,
      teamId: TEAM_ID,
    },

    /** Verifies each distinct token once, which keeps the double cheap in benchmarks. */
    isAuthorized(authorization = ''): boolean {
      if (verifiedTokens.has(authorization)) return true;
      const isValid = authorization.startsWith('bearer ') && verifyToken(authorization.slice(7));
      if (isValid) verifiedTokens.add(authorization);
      return isValid;
    },
  };
}
