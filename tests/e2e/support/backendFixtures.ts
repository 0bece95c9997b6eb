import type { Token } from '@dingdot/contract/schemas/tokens';
import type { DotSeed } from '@dingdot/dev/backend/controlSchemas';
import { openTestBackend } from '@dingdot/dev/backend/host/hostClient';
import { createFakeClock } from '@dingdot/dev/fakes/fakeClock';
import { createFakeStoreAccount } from '@dingdot/dev/fakes/fakeStoreAccount';
import { test as base } from '@playwright/test';

interface BackendFixtures {
  /** The origin of ring URLs; by default the backend's own address. */
  publicUrl: string | undefined;
  /** An empty backend for this test alone. */
  backend: Awaited<ReturnType<typeof openTestBackend>>;
  /** Creates an owner with one dot, on Premium if the dot accepts photos. */
  createDot: (dot?: Partial<DotSeed>) => Promise<Token & { ownerToken: string }>;
}

export const test = base.extend<BackendFixtures>({
  publicUrl: [undefined, { option: true }],

  backend: async ({ publicUrl }, use) => {
    const backend = await openTestBackend({ publicUrl });
    await use(backend);
    await backend.close();
  },

  createDot: async ({ backend }, use) => {
    await use(async (dot = {}) => {
      const storeAccount = createFakeStoreAccount(createFakeClock());
      if (dot.acceptPhotos) storeAccount.startSubscription();

      const { ownerToken, tokens } = await backend.seedOwner({
        purchase: storeAccount.getEntitlement().latestPurchase,
        dots: [{ name: 'Front', ...dot }],
      });
      return { ...tokens[0], ownerToken };
    });
  },
});
