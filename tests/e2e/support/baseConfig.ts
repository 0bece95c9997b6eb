import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { findChromium } from './chromium';

// Workers inherit the variable. A directory per run lets several runs share one checkout.
process.env.PLAYWRIGHT_RUN_ID ??= String(process.pid);
const RUN_DIRECTORY = path.join(__dirname, '../../test-results', process.env.PLAYWRIGHT_RUN_ID);

export const APP_EXPORT_DIRECTORY = path.join(RUN_DIRECTORY, 'app');

export const baseConfig = defineConfig({
  globalSetup: path.join(__dirname, 'globalSetup.ts'),
  outputDir: path.join(RUN_DIRECTORY, 'output'),
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  reporter: 'list',
  timeout: 60_000,
  expect: { timeout: 10_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      // Tests use only loopback, so no other host name may resolve.
      args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost'],
    },
  },
});
