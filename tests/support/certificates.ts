import 'reflect-metadata';

import { KeyObject } from 'node:crypto';
import { mkdtemp, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { SubjectAlternativeNameExtension, X509CertificateGenerator } from '@peculiar/x509';

export function generateKeyPair(namedCurve = 'P-256') {
  return crypto.subtle.generateKey({ name: 'ECDSA', namedCurve }, true, ['sign', 'verify']);
}

function exportPrivateKey(key: CryptoKey): string {
  return KeyObject.from(key).export({ type: 'pkcs8', format: 'pem' }).toString();
}

export function getCertificateFiles(directory: string) {
  return {
    certificateFile: join(directory, 'certificate.pem'),
    keyFile: join(directory, 'key.pem'),
  };
}

/** Writes a self-signed TLS certificate for 127.0.0.1 and its key to a new temporary directory. */
export async function createCertificateDirectory(): Promise<string> {
  const keys = await generateKeyPair();
  const certificate = await X509CertificateGenerator.createSelfSigned({
    name: 'CN=127.0.0.1',
    keys,
    signingAlgorithm: { name: 'ECDSA', hash: 'SHA-256' },
    extensions: [new SubjectAlternativeNameExtension([{ type: 'ip', value: '127.0.0.1' }])],
  });

  const directory = await mkdtemp(join(tmpdir(), 'dingdot-tls-'));
  const { certificateFile, keyFile } = getCertificateFiles(directory);
  await writeFile(certificateFile, certificate.toString('pem'));
  await writeFile(keyFile, exportPrivateKey(keys.privateKey));
  return directory;
}
