import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import type { Page } from '@playwright/test';

const PAGE_URLS = '**/r/*';

/**
 * Simulates a database outage for the HTML routes. The faults of the dev backend cannot: they
 * answer with JSON before those routes run.
 */
export function createOutage(page: Page) {
  let server: ChildProcess | undefined;

  return {
    async start() {
      server = fork(path.join(__dirname, 'outageServer.mts'), { execArgv: ['--import', 'tsx'] });
      const [origin] = await once(server, 'message');
      await page.route(PAGE_URLS, async (route) => {
        const url = origin + new URL(route.request().url()).pathname;
        await route.fulfill({ response: await route.fetch({ url }) });
      });
    },

    async end() {
      await page.unroute(PAGE_URLS);
      server?.kill();
    },
  };
}
