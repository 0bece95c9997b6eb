import 'reflect-metadata';

import { createHash } from 'node:crypto';

import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';

import { generateKeyPair } from './certificates';

interface CertificateOptions {
  isCa?: boolean;
  /** The marker extension; null omits it. */
  oid?: string | null;
  issuerName?: string;
  signingKey?: CryptoKey;
  namedCurve?: string;
  notBefore?: Date;
  notAfter?: Date;
}

export type ChainOverrides = Partial<Record<'root' | 'intermediate' | 'leaf', CertificateOptions>>;

const DER_NULL = new Uint8Array([0x05, 0x00]);

async function createCertificate(name: string, options: CertificateOptions) {
  const keys = await generateKeyPair(options.namedCurve ?? 'P-384');
  const certificate = await X509CertificateGenerator.create({
    subject: name,
    issuer: options.issuerName ?? name,
    notBefore: options.notBefore ?? new Date('2000-01-01T00:00:00Z'),
    notAfter: options.notAfter ?? new Date('2100-01-01T00:00:00Z'),
    publicKey: keys.publicKey,
    signingKey: options.signingKey ?? keys.privateKey,
    signingAlgorithm: { name: 'ECDSA', hash: 'SHA-384' },
    extensions: [
      new BasicConstraintsExtension(options.isCa ?? true, undefined, true),
      ...(options.oid ? [new Extension(options.oid, false, DER_NULL)] : []),
    ],
  });
  return {
    der: Buffer.from(certificate.rawData),
    asIssuer: { issuerName: name, signingKey: keys.privateKey },
  };
}

/** Generates a chain with the structure of Apple's: P-384 CAs, a P-256 leaf and the marker OIDs. */
export async function createAppStoreChain(overrides: ChainOverrides = {}) {
  const root = await createCertificate('CN=Test Root CA', { ...overrides.root });
  const intermediate = await createCertificate('CN=Test Intermediate CA', {
    ...root.asIssuer,
    oid: '1.2.840.113635.100.6.2.1',
    ...overrides.intermediate,
  });
  const leaf = await createCertificate('CN=Test Receipt Signer', {
    ...intermediate.asIssuer,
    oid: '1.2.840.113635.100.6.11.1',
    isCa: false,
    namedCurve: 'P-256',
    ...overrides.leaf,
  });

  return {
    x5c: [leaf, intermediate, root].map(({ der }) => der.toString('base64')),
    rootSha256: createHash('sha256').update(root.der).digest('hex'),
    leafKey: leaf.asIssuer.signingKey,
  };
}
