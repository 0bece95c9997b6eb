import type { FakeServices } from '../fakes/fakeServices';

interface StateStore {
  getState(): object;
  setState(state: object): void;
  subscribe(listener: () => void): unknown;
}

interface DeviceSnapshot {
  /** The backend storage that the states refer to. */
  storageId: string;
  states: Record<string, object>;
}

export const SNAPSHOT_KEY = 'dingdot.dev.device';

function getStateStores(services: FakeServices): Record<string, StateStore> {
  return {
    billing: services.billing.state,
    cacheStore: services.cacheStore.state,
    clock: services.clock.state,
    cloudAccount: services.cloudStore.getAccount().state,
    cloudStore: services.cloudStore.state,
    networkMonitor: services.networkMonitor.state,
    notificationService: services.notificationService.state,
    secretStore: services.secretStore.state,
    storeAccount: services.billing.account.state,
    tagWriter: services.tagWriter.state,
  };
}

/** Serializes the state of the fakes, without their injected faults. */
export function serializeDevice(services: FakeServices, storageId: string): string {
  const entries = Object.entries(getStateStores(services));
  const states = Object.fromEntries(entries.map(([name, store]) => [name, store.getState()]));
  return JSON.stringify({ storageId, states } satisfies DeviceSnapshot);
}

/** Ignores a snapshot with another `storageId`, because the backend no longer has its owner. */
export function restoreDevice(services: FakeServices, storageId: string, serialized: string) {
  const snapshot = JSON.parse(serialized) as DeviceSnapshot;
  if (snapshot.storageId !== storageId) return;

  for (const [name, store] of Object.entries(getStateStores(services))) {
    store.setState(snapshot.states[name] ?? {});
  }
}

export function subscribeToDevice(services: FakeServices, listener: () => void) {
  for (const store of Object.values(getStateStores(services))) store.subscribe(listener);
}
