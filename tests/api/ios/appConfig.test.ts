import { readFile } from 'node:fs/promises';
import { basename, resolve } from 'node:path';

import { RING_SOUND_FILE } from '@dingdot/contract/push';
import sharp from 'sharp';
import { beforeAll, expect, test } from 'vitest';

import { REPOSITORY_DIRECTORY } from '../../support/backendBuild';
import { runFrontendCommand } from './runCommand';

async function introspectConfig(variables = {}) {
  const command = ['npx', 'expo', 'config', '--type', 'introspect', '--json'];
  return JSON.parse(await runFrontendCommand(command, variables));
}

let config;

beforeAll(async () => {
  config = await introspectConfig();
});

test('the entitlements are push, time-sensitive alerts, CloudKit and NFC tags', () => {
  expect(config._internal.modResults.ios.entitlements).toEqual({
    'aps-environment': 'development',
    'com.apple.developer.usernotifications.time-sensitive': true,
    'com.apple.developer.icloud-container-identifiers': ['iCloud.app.dingdot'],
    'com.apple.developer.icloud-services': ['CloudKit'],
    'com.apple.developer.nfc.readersession.formats': ['TAG'],
  });
});

test('no usage string asks for the camera, the microphone, Face ID or tracking', () => {
  const keys = Object.keys(config._internal.modResults.ios.infoPlist);

  expect(keys.filter((key) => key.endsWith('UsageDescription')).sort()).toEqual([
    'NFCReaderUsageDescription',
    // expo-dev-client adds this string, and a build phase that removes it from release builds.
    'NSLocalNetworkUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test('the privacy manifest declares no tracking', () => {
  expect(config.ios.privacyManifests).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
  });
});

test('over-the-air updates are off', () => {
  expect(config._internal.modResults.ios.expoPlist.EXUpdatesEnabled).toBe(false);
});

test('the bundled sound is a WAV file with the name that the push payload uses', async () => {
  const [, { sounds }] = config.plugins.find(([name]) => name === 'expo-notifications');
  const sound = await readFile(resolve(REPOSITORY_DIRECTORY, 'frontend', sounds[0]));

  expect(basename(sounds[0])).toBe(RING_SOUND_FILE);
  expect(sound.toString('ascii', 8, 12)).toBe('WAVE');
});

test('the icon is 1024 px and opaque', async () => {
  const icon = sharp(resolve(REPOSITORY_DIRECTORY, 'frontend', config.ios.icon.light));

  expect(await icon.metadata()).toMatchObject({ width: 1024, height: 1024, hasAlpha: false });
});

test('BUNDLE_ID sets the bundle identifier and the iCloud container', async () => {
  const { ios } = await introspectConfig({ BUNDLE_ID: 'com.example.bell' });

  expect(ios).toMatchObject({
    bundleIdentifier: 'com.example.bell',
    entitlements: {
      'com.apple.developer.icloud-container-identifiers': ['iCloud.com.example.bell'],
    },
  });
});

test('autolinking finds both local Swift modules', async () => {
  const command = ['npx', 'expo-modules-autolinking', 'resolve', '--platform', 'apple', '--json'];
  const { modules } = JSON.parse(await runFrontendCommand(command));

  const classNames = modules.flatMap((module) => module.modules.map((entry) => entry.class));
  expect(classNames).toEqual(expect.arrayContaining(['BillingModule', 'CloudStoreModule']));
});
