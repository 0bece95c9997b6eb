import type { DotSeed } from '@dingdot/dev/backend/controlSchemas';

import { test as base } from '../../support/backendFixtures';
import { createOutage } from './outage';
import { createOwnerClient } from './ownerClient';
import { createVisitorPage } from './visitorPage';

type OpenedDot = ReturnType<typeof createOwnerClient> & { token: string; ringUrl: string };

export interface VisitorFixtures {
  visitor: ReturnType<typeof createVisitorPage>;
  /** Creates a dot and opens its ring URL, followed by `urlSuffix`. */
  openDot: (dot?: Partial<DotSeed>, urlSuffix?: string) => Promise<OpenedDot>;
  outage: ReturnType<typeof createOutage>;
}

export const test = base.extend<VisitorFixtures>({
  visitor: async ({ page }, use) => {
    await use(createVisitorPage(page));
  },

  openDot: async ({ page, request, backend, createDot }, use) => {
    // A stopped clock keeps the rate limit independent of how long a test takes.
    await backend.setTime(new Date());
    await use(async (seed, urlSuffix = '') => {
      const dot = await createDot(seed);
      await page.goto(dot.ringUrl + urlSuffix);
      return { ...dot, ...createOwnerClient(request, dot) };
    });
  },

  outage: async ({ page }, use) => {
    const outage = createOutage(page);
    await use(outage);
    await outage.end();
  },
});
