import { generateKeyPairSync } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseEnv } from 'node:util';
import { afterAll, expect, test } from 'vitest';

import { parseConfig } from './config';

const keyDirectory = mkdtempSync(join(tmpdir(), 'dingdot-config-'));
const ENVIRONMENT = {
  DATABASE_URL: 'postgres://127.0.0.1/dingdot',
  PUBLIC_URL: 'http://localhost:3000',
  APNS_KEY_FILE: join(keyDirectory, 'AuthKey.p8'),
  APNS_KEY_ID: 'KEY1234567',
  APNS_TEAM_ID: 'TEAM123456',
};
const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
writeFileSync(ENVIRONMENT.APNS_KEY_FILE, privateKey.export({ type: 'pkcs8', format: 'pem' }));

afterAll(() => rmSync(keyDirectory, { recursive: true }));

test('the server listens on loopback by default', () => {
  expect(parseConfig(ENVIRONMENT).listen).toEqual({ host: '127.0.0.1', port: 3000 });
});

test('the optional values in .env.example are the defaults', () => {
  const example = parseEnv(readFileSync(new URL('../../.env.example', import.meta.url), 'utf8'));

  expect(parseConfig({ ...example, ...ENVIRONMENT })).toEqual(parseConfig(ENVIRONMENT));
});

test.each(Object.keys(ENVIRONMENT))('an empty %s is reported as required', (name) => {
  expect(() => parseConfig({ ...ENVIRONMENT, [name]: '' })).toThrow(`${name}: is required`);
});

test.each([
  ['PUBLIC_URL', 'ring.example.com'],
  ['PUBLIC_URL', 'http://ring.example.com'],
  ['PUBLIC_URL', 'https://ring.example.com/doors'],
  ['PORT', 'eighty'],
  ['TRUST_PROXY', 'true'],
  ['APNS_KEY_FILE', join(keyDirectory, 'missing.p8')],
  ['APP_STORE_ROOT_SHA256', 'abc'],
  ['REQUEST_LIMIT_PER_MINUTE', '0'],
])('%s=%s is reported by name', (name, value) => {
  expect(() => parseConfig({ ...ENVIRONMENT, [name]: value })).toThrow(new RegExp(`^${name}: `));
});

test('an HTTPS PUBLIC_URL requires TRUST_PROXY', () => {
  expect(() => parseConfig({ ...ENVIRONMENT, PUBLIC_URL: 'https://ring.example.com' })).toThrow(
    /^TRUST_PROXY: /,
  );
});

test('spaces and a trailing slash are ignored', () => {
  const environment = {
    ...ENVIRONMENT,
    PUBLIC_URL: ' https://Ring.example.com/ ',
    TRUST_PROXY: '127.0.0.1, ::1',
  };

  expect(parseConfig(environment).app).toMatchObject({
    publicUrl: 'https://ring.example.com',
    trustProxy: ['127.0.0.1', '::1'],
  });
});

test('a signing key that is not P-256 is reported by name', () => {
  const keyFile = join(keyDirectory, 'Ed25519.p8');
  writeFileSync(
    keyFile,
    generateKeyPairSync('ed25519').privateKey.export({ type: 'pkcs8', format: 'pem' }),
  );

  expect(() => parseConfig({ ...ENVIRONMENT, APNS_KEY_FILE: keyFile })).toThrow(/^APNS_KEY_FILE: /);
});
