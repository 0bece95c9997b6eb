import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { runFrontendCommand } from './runCommand';

const API_URL = 'https://first.example.com';
const MAX_BYTECODE_BYTES = 5_500_000;
const BUILD_TIMEOUT_MS = 600_000;

let temporaryDirectory: string;

beforeAll(async () => {
  temporaryDirectory = await mkdtemp(join(tmpdir(), 'dingdot-ios-'));
});

afterAll(() => rm(temporaryDirectory, { recursive: true }));

async function buildBundle(apiUrl?: string) {
  const outputDirectory = await mkdtemp(join(temporaryDirectory, 'dist-'));
  await runFrontendCommand(['npm', 'run', 'build', '--', '--output-dir', outputDirectory], {
    EXPO_PUBLIC_API_URL: apiUrl,
  });

  const fileNames = await readdir(outputDirectory, { recursive: true });
  const bytecodePath = join(
    outputDirectory,
    fileNames.find((name) => name.endsWith('.hbc'))!,
  );
  const { sources } = JSON.parse(await readFile(`${bytecodePath}.map`, 'utf8'));
  return { bytecode: await readFile(bytecodePath), sources: sources as string[] };
}

describe('the production bundle', () => {
  let bundle: Awaited<ReturnType<typeof buildBundle>>;

  beforeAll(async () => {
    bundle = await buildBundle(API_URL);
  }, BUILD_TIMEOUT_MS);

  test('contains the real adapters and the screens', () => {
    expect(bundle.sources).toEqual(
      expect.arrayContaining([
        '/frontend/services/adapters/createServices.ts',
        '/frontend/app/onboarding.tsx',
      ]),
    );
  });

  test('contains no file from dev/, tests/ or backend/', () => {
    expect(bundle.sources.filter((path) => /^\/(dev|tests|backend)\//.test(path))).toEqual([]);
  });

  test.each(['zod', 'react-dom', 'react-native-web'])('does not contain %s', (packageName) => {
    const directory = `/node_modules/${packageName}/`;

    expect(bundle.sources.filter((path) => path.includes(directory))).toEqual([]);
  });

  test('has at most 5.5 MB of bytecode', () => {
    expect(bundle.bytecode.length).toBeLessThanOrEqual(MAX_BYTECODE_BYTES);
  });

  test('contains the backend URL', () => {
    expect(bundle.bytecode.includes(API_URL)).toBe(true);
  });
});

test("a different URL gets a different version of Metro's cache", async () => {
  const command = ['node', '--print', "require('./metro.config.js')().cacheVersion"];

  const [firstVersion, secondVersion] = await Promise.all([
    runFrontendCommand(command, { EXPO_PUBLIC_API_URL: API_URL }),
    runFrontendCommand(command, { EXPO_PUBLIC_API_URL: 'https://second.example.com' }),
  ]);

  expect(firstVersion).not.toBe(secondVersion);
});

test.each([undefined, 'ring.example.com', 'http://ring.example.com', 'https://example.com/api'])(
  'a build with EXPO_PUBLIC_API_URL=%s fails and names the variable',
  async (apiUrl) => {
    await expect(buildBundle(apiUrl)).rejects.toThrow(
      "EXPO_PUBLIC_API_URL must be the backend's HTTPS origin",
    );
  },
);

test("the bundling command of Xcode's release build fails without EXPO_PUBLIC_API_URL", async () => {
  const options = ['--platform', 'ios', '--dev', 'false', '--entry-file', 'index.tsx'];
  const output = ['--bundle-output', join(temporaryDirectory, 'main.jsbundle')];

  await expect(
    runFrontendCommand(['npx', 'expo', 'export:embed', ...options, ...output]),
  ).rejects.toThrow("EXPO_PUBLIC_API_URL must be the backend's HTTPS origin");
});
