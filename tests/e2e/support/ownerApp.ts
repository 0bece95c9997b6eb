import type { ControlClient } from '@dingdot/dev/backend/controlClient';
import type { SeededOwner } from '@dingdot/dev/backend/controlSchemas';
import { serializeDevice, SNAPSHOT_KEY } from '@dingdot/dev/device/deviceSnapshot';
import { createFakeServices, type FakeServices } from '@dingdot/dev/fakes/fakeServices';
import { arrangeOwner, type OwnerArrangement } from '@dingdot/dev/scenarios/arrangeOwner';
import type { Page } from '@playwright/test';

/** Runs in the browser, so it cannot use variables of the test. */
type FakesCallback<Result = unknown, Argument = undefined> = (
  services: FakeServices,
  argument: Argument,
) => Result;

interface OpenOptions extends OwnerArrangement {
  /** The first route; by default the Dots tab. */
  path?: string | ((owner: SeededOwner) => string);
  /** Changes the fakes before the app starts, on each page load. */
  beforeLaunch?: FakesCallback;
}

export type OwnerApp = ReturnType<typeof createOwnerApp>;

/** Drives the owner's app in `page`. `fixedTime` stops the device's and the backend's clock. */
export function createOwnerApp(
  page: Page,
  appUrl: string,
  backend: ControlClient,
  fixedTime?: string,
) {
  const services = createFakeServices({ apiUrl: backend.url });
  const deviceRegistration = new Promise<void>((resolve) => {
    page.on('response', (response) => response.url().endsWith('/devices') && resolve());
  });

  async function setClocks() {
    if (!fixedTime) return;
    services.clock.setTime(fixedTime);
    await backend.setTime(fixedTime);
  }

  async function launchApp(path: string, beforeLaunch?: FakesCallback) {
    const snapshot = serializeDevice(services, (await backend.getStatus()).storageId);
    await page.addInitScript(`
      if (location.origin === ${JSON.stringify(appUrl)}) {
        window.launchOptions = { apiUrl: ${JSON.stringify(backend.url)}, beforeLaunch: ${beforeLaunch} };
        localStorage[${JSON.stringify(SNAPSHOT_KEY)}] ??= ${JSON.stringify(snapshot)};
      }
    `);
    await page.goto(appUrl + path);
  }

  async function getDevice() {
    return page.waitForFunction(() => window.previewDevice!);
  }

  return {
    /** Opens the app as an onboarded owner. Call it once per test. */
    async open({ path = '/', beforeLaunch, ...arrangement }: OpenOptions = {}) {
      await setClocks();
      const owner = await arrangeOwner(services, backend, arrangement);
      await launchApp(typeof path === 'string' ? path : path(owner), beforeLaunch);
      return owner;
    },

    async openFreshInstall({
      path = '/',
      beforeLaunch,
    }: { path?: string; beforeLaunch?: FakesCallback } = {}) {
      await setClocks();
      await launchApp(path, beforeLaunch);
    },

    /** Runs `callback` on the running app's fakes. `argument` and the result must be JSON. */
    async withFakes<Result, Argument = undefined>(
      callback: FakesCallback<Result, Argument>,
      argument?: Argument,
    ): Promise<Awaited<Result>> {
      await getDevice();
      return page.evaluate(`(${callback})(previewDevice.services, ${JSON.stringify(argument)})`);
    },

    /** A ring reaches the device only after the app has registered it. */
    waitForDeviceRegistration: () => deviceRegistration,

    /** Sends the app to the background and back. */
    async reactivate() {
      await (await getDevice()).evaluate((device) => device.reactivateApp());
    },
  };
}
