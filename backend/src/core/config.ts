import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { isIP } from 'node:net';
import { z } from 'zod';

export interface AppConfig {
  /** The origin of ring URLs, without a trailing slash. */
  publicUrl: string;
  trustProxy?: string[];
  registrationLimitPerHour: number;
  requestLimitPerMinute: number;
}

const APPLE_ROOT_CA_G3_SHA256 = '63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179';
const LOOPBACK_HOSTNAME = /^(localhost|127(\.\d+){3}|\[::1\])$/;

export class ConfigError extends Error {}

function isAddressRange(text: string): boolean {
  return isIP(text) !== 0 || z.union([z.cidrv4(), z.cidrv6()]).safeParse(text).success;
}

function isSigningKeyFile(path: string): boolean {
  try {
    return createPrivateKey(readFileSync(path)).asymmetricKeyDetails?.namedCurve === 'prime256v1';
  } catch {
    return false;
  }
}

const requiredSchema = z.string('is required');
const limitSchema = z.coerce.number('must be a number').int().positive();
const appleIdSchema = requiredSchema.regex(/^[A-Z0-9]{10}$/, 'must be 10 capitals or digits');

const originSchema = requiredSchema
  .pipe(z.url({ protocol: /^https?$/, error: 'must be an HTTP or HTTPS URL' }))
  .transform((text) => new URL(text))
  .refine((url) => url.href === `${url.origin}/`, 'must be an origin, without a path or query')
  .refine(
    (url) => url.protocol === 'https:' || LOOPBACK_HOSTNAME.test(url.hostname),
    'must use HTTPS unless its host is loopback',
  )
  .transform((url) => url.origin);

const environmentSchema = z
  .object({
    DATABASE_URL: requiredSchema.regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
    PUBLIC_URL: originSchema,
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number('must be a number').int().min(0).max(65_535).default(3000),
    TRUST_PROXY: z
      .string()
      .transform((list) => list.split(/[\s,]+/).filter(Boolean))
      .refine((list) => list.every(isAddressRange), 'must list IP addresses or CIDR ranges')
      .optional(),
    BUNDLE_ID: z
      .string()
      .regex(/^[A-Za-z0-9.-]+$/, 'must contain only letters, digits, "." and "-"')
      .default('app.dingdot'),
    APNS_KEY_FILE: requiredSchema.refine(
      isSigningKeyFile,
      'must be the path of a readable .p8 file with a P-256 key',
    ),
    APNS_KEY_ID: appleIdSchema,
    APNS_TEAM_ID: appleIdSchema,
    APNS_PRODUCTION_URL: originSchema.default('https://api.push.apple.com'),
    APNS_SANDBOX_URL: originSchema.default('https://api.sandbox.push.apple.com'),
    APP_STORE_ROOT_SHA256: z
      .string()
      .transform((text) => text.replace(/[:\s]/g, '').toLowerCase())
      .refine((text) => /^[0-9a-f]{64}$/.test(text), 'must be 32 bytes in hexadecimal')
      .default(APPLE_ROOT_CA_G3_SHA256),
    REGISTRATION_LIMIT_PER_HOUR: limitSchema.default(30),
    REQUEST_LIMIT_PER_MINUTE: limitSchema.default(600),
  })
  .refine(({ PUBLIC_URL, TRUST_PROXY }) => TRUST_PROXY ?? PUBLIC_URL.startsWith('http:'), {
    when: ({ issues }) => issues.length === 0,
    path: ['TRUST_PROXY'],
    error: "is required when PUBLIC_URL is HTTPS, or all clients share the proxy's request limit",
  });

/** Throws a `ConfigError` with one line per missing or invalid variable. */
export function parseConfig(environment: NodeJS.ProcessEnv) {
  const nonEmptyEntries = Object.entries(environment)
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value);
  const result = environmentSchema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (!result.success) {
    const lines = result.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
    throw new ConfigError(lines.join('\n'));
  }

  const variables = result.data;
  return {
    databaseUrl: variables.DATABASE_URL,
    listen: { host: variables.HOST, port: variables.PORT },
    app: {
      publicUrl: variables.PUBLIC_URL,
      trustProxy: variables.TRUST_PROXY,
      registrationLimitPerHour: variables.REGISTRATION_LIMIT_PER_HOUR,
      requestLimitPerMinute: variables.REQUEST_LIMIT_PER_MINUTE,
    } satisfies AppConfig,
    apns: {
      key: readFileSync(variables.APNS_KEY_FILE, 'utf8'),
      keyId: variables.APNS_KEY_ID,
      teamId: variables.APNS_TEAM_ID,
      bundleId: variables.BUNDLE_ID,
      productionUrl: variables.APNS_PRODUCTION_URL,
      sandboxUrl: variables.APNS_SANDBOX_URL,
    },
    appStore: { bundleId: variables.BUNDLE_ID, rootSha256: variables.APP_STORE_ROOT_SHA256 },
  };
}
