import { openTestBackend } from '@dingdot/dev/backend/host/hostClient';
import { createFakeServices, type FakeServices } from '@dingdot/dev/fakes/fakeServices';
import { arrangeOwner, type OwnerArrangement } from '@dingdot/dev/scenarios/arrangeOwner';
import { act } from '@testing-library/react-native';

import { setAppState, startAppProcess } from './appProcess';
import { waitForIdle } from './requestTracker';

/** A Wednesday, 9:41 AM in the tests' time zone. */
const START_TIME = '2026-06-10T13:41:00.000Z';

type TestBackend = Awaited<ReturnType<typeof openTestBackend>>;

interface LaunchOptions {
  location?: string;
  /** Pass false when a request hangs, to see a loading state. */
  waitsForSync?: boolean;
}

interface SetupOptions extends OwnerArrangement {
  now?: Date | string;
}

const openBackends: TestBackend[] = [];
let terminateRunningApp: (() => void) | null = null;

function terminateApp() {
  terminateRunningApp?.();
  terminateRunningApp = null;
}

afterEach(async () => {
  terminateApp();
  await Promise.all(openBackends.splice(0).map((backend) => backend.close()));
});

function createDevice(backend: TestBackend, services: FakeServices) {
  const { clock, networkMonitor, notificationService } = services;

  async function deliverPushes() {
    const pushes = await backend.listPushes();
    act(() => pushes.forEach(notificationService.deliverPush));
    await waitForIdle();
  }

  async function setTime(time: Date | string) {
    clock.setTime(time);
    await backend.setTime(time);
  }

  async function setConnected(isConnected: boolean) {
    act(() => networkMonitor.setConnected(isConnected));
    await waitForIdle();
  }

  return {
    backend,
    services,
    deliverPushes,
    setTime,
    terminate: terminateApp,
    advanceClock: (durationMs: number) => setTime(new Date(clock.now().getTime() + durationMs)),
    goOffline: () => setConnected(false),
    goOnline: () => setConnected(true),

    /** Starts or restarts the app. The router is global, so any other running app ends first. */
    async launch({ location = '/', waitsForSync = true }: LaunchOptions = {}) {
      terminateApp();
      terminateRunningApp = startAppProcess(services, location);
      if (waitsForSync) await waitForIdle();
    },

    async foreground() {
      setAppState('background');
      setAppState('active');
      await waitForIdle();
    },

    /** Rings as a visitor, and delivers the push to this device. */
    async ring(...ringArguments: Parameters<TestBackend['ring']>) {
      const receipt = await backend.ring(...ringArguments);
      await deliverPushes();
      return receipt;
    },

    /** Returns a fresh install with the same iCloud account, store account, clock and backend. */
    addDevice() {
      const otherServices = createFakeServices({
        apiUrl: backend.url,
        clock,
        cloudAccount: services.cloudStore.getAccount(),
        storeAccount: services.billing.account,
      });
      return createDevice(backend, otherServices);
    },
  };
}

export type TestDevice = ReturnType<typeof createDevice>;

/** Returns a fresh install and an empty backend, on one stopped clock. Nothing is rendered yet. */
export async function setUpFreshInstall({ now = START_TIME }: Pick<SetupOptions, 'now'> = {}) {
  const backend = await openTestBackend();
  openBackends.push(backend);
  const device = createDevice(backend, createFakeServices({ apiUrl: backend.url }));
  await device.setTime(now);
  return device;
}

/** Returns the device of an onboarded owner. Nothing is rendered yet. */
export async function setUpOwner({ now, ...arrangement }: SetupOptions = {}) {
  const device = await setUpFreshInstall({ now });
  return { ...device, ...(await arrangeOwner(device.services, device.backend, arrangement)) };
}

/** Launches the app of an onboarded owner, and waits for its first sync. */
export async function launchOwnerApp({ location, ...options }: SetupOptions & LaunchOptions = {}) {
  const app = await setUpOwner(options);
  await app.launch({ location });
  return app;
}

/** Like `launchOwnerApp`, on the detail screen of the first dot. */
export async function launchDotDetail(options: SetupOptions) {
  const app = await setUpOwner(options);
  await app.launch({ location: `/dots/${app.tokens[0].dotId}` });
  return app;
}
