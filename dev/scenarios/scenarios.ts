import type { ControlClient } from '../backend/controlClient';
import type { FakeServices } from '../fakes/fakeServices';
import { arrangeOwner } from './arrangeOwner';
import { disconnectOnceCached } from './disconnectOnceCached';
import { FREE_FRONT_DOOR, PREMIUM_DOTS } from './sampleDots';
import type { ScenarioId } from './scenarioTitles';

type ArrangeScenario = (services: FakeServices, backend: ControlClient) => unknown;

function arrangeFreeOwner(services: FakeServices, backend: ControlClient) {
  return arrangeOwner(services, backend, { dots: [FREE_FRONT_DOOR] });
}

/** Each function starts from a fresh install. */
export const SCENARIOS: Record<ScenarioId, ArrangeScenario> = {
  'fresh-install': () => undefined,

  free: arrangeFreeOwner,

  premium: (services, backend) =>
    arrangeOwner(services, backend, { tier: 'premium', dots: PREMIUM_DOTS }),

  'expired-premium': (services, backend) =>
    arrangeOwner(services, backend, {
      tier: 'expired',
      dots: PREMIUM_DOTS.map((dot) => ({ ...dot, status: 'active' })),
    }),

  'icloud-unavailable': async (services, backend) => {
    await arrangeFreeOwner(services, backend);
    services.cloudStore.setAccountStatus('noAccount');
  },

  'notifications-denied': async (services, backend) => {
    await arrangeFreeOwner(services, backend);
    services.notificationService.setPermission('denied');
  },

  'no-nfc': async (services, backend) => {
    await arrangeFreeOwner(services, backend);
    services.tagWriter.setSupported(false);
  },

  offline: async (services, backend) => {
    void disconnectOnceCached(services, await arrangeFreeOwner(services, backend));
  },

  'large-log': (services, backend) =>
    arrangeOwner(services, backend, {
      tier: 'premium',
      dots: [
        { name: 'Shop', locationLabel: 'Main entrance', generatedEventCount: 6_000 },
        { name: 'Deliveries', locationLabel: 'Back yard', generatedEventCount: 3_000 },
        { name: 'Office', locationLabel: 'First floor', generatedEventCount: 1_000 },
      ],
    }),
};
