// @peculiar/x509 requires this polyfill to be loaded first.
import 'reflect-metadata';

import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';

import { BasicConstraintsExtension, X509Certificate } from '@peculiar/x509';
import { compactVerify, decodeJwt, decodeProtectedHeader, importSPKI } from 'jose';
import { z } from 'zod';

import { signedDataSchema } from './appStoreSchemas';

/** Apple's root also certifies developers' keys. These extensions mark the App Store's own. */
const RECEIPT_SIGNER_OID = '1.2.840.113635.100.6.11.1';
const WWDR_INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';

const derSchema = z.base64().transform((text) => Buffer.from(text, 'base64'));
const headerSchema = z.object({ x5c: z.tuple([derSchema, derSchema, derSchema]) });

async function verifyIssuer(certificate: X509Certificate, issuer: X509Certificate): Promise<void> {
  assert(certificate.issuer === issuer.subject, 'x5c: issuer name does not match');
  assert(issuer.getExtension(BasicConstraintsExtension)?.ca, 'x5c: issuer is not a CA');
  assert(
    await certificate.verify({ publicKey: issuer.publicKey, signatureOnly: true }),
    'x5c: certificate signature is invalid',
  );
}

/** Returns the leaf of the `x5c` chain of `jws`, if the chain was valid at `signedAt`. */
async function verifyChain(jws: string, rootSha256: string, signedAt: Date) {
  const [leafDer, intermediateDer, rootDer] = headerSchema.parse(decodeProtectedHeader(jws)).x5c;
  const rootFingerprint = createHash('sha256').update(rootDer).digest('hex');
  assert(rootFingerprint === rootSha256.toLowerCase(), 'x5c: root does not match rootSha256');

  const root = new X509Certificate(rootDer);
  const intermediate = new X509Certificate(intermediateDer);
  const leaf = new X509Certificate(leafDer);
  await verifyIssuer(intermediate, root);
  await verifyIssuer(leaf, intermediate);

  assert(intermediate.getExtension(WWDR_INTERMEDIATE_OID), 'x5c: intermediate lacks its OID');
  assert(leaf.getExtension(RECEIPT_SIGNER_OID), 'x5c: leaf lacks its OID');
  for (const { notBefore, notAfter } of [root, intermediate, leaf]) {
    assert(notBefore <= signedAt && signedAt <= notAfter, 'x5c: not valid at signedDate');
  }
  return leaf;
}

/** Returns the payload of a JWS that the App Store signed. Rejects for any other input. */
export async function verifyAppStoreJws(jws: string, rootSha256: string): Promise<unknown> {
  const payload = decodeJwt(jws);
  // A transaction outlives its certificate, so validity is checked at the time of signing.
  const leaf = await verifyChain(jws, rootSha256, signedDataSchema.parse(payload).signedDate);
  const publicKey = await importSPKI(leaf.publicKey.toString('pem'), 'ES256');
  await compactVerify(jws, publicKey, { algorithms: ['ES256'] });
  return payload;
}
