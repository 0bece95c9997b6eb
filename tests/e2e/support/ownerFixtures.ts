import type { Page } from '@playwright/test';

import { startAppServer } from './appServer';
import { test as base } from './backendFixtures';
import { createOwnerApp, type OwnerApp } from './ownerApp';

interface OwnerFixtures {
  /** An ISO time at which the device's and the backend's clock stand still. */
  fixedTime: string | undefined;
  /** The owner's app, which runs in `page`. */
  app: OwnerApp;
  /** A page in another browser context. */
  visitorPage: Page;
}

export const test = base.extend<OwnerFixtures, { appUrl: string }>({
  fixedTime: [undefined, { option: true }],

  appUrl: [
    async ({}, use) => {
      const server = await startAppServer();
      await use(server.url);
      server.close();
    },
    { scope: 'worker' },
  ],

  app: async ({ page, appUrl, backend, fixedTime }, use) => {
    await use(createOwnerApp(page, appUrl, backend, fixedTime));
  },

  visitorPage: async ({ browser }, use) => {
    const context = await browser.newContext();
    await use(await context.newPage());
    await context.close();
  },
});
