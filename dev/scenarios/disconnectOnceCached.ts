import type { SeededOwner } from '../backend/controlSchemas';
import type { FakeServices } from '../fakes/fakeServices';

/** Disconnects the device as soon as the app has cached the dots and events of `owner`. */
export function disconnectOnceCached(
  { cacheStore, networkMonitor }: FakeServices,
  owner: SeededOwner,
): Promise<void> {
  const expectedValues = [
    ...owner.tokens.map(({ ringUrl }) => ringUrl),
    ...owner.events.map(({ id }) => id),
  ];

  return new Promise((resolve) => {
    const unsubscribe = cacheStore.state.subscribe(({ items }) => {
      const cacheContent = Object.values(items).join();
      if (!expectedValues.every((value) => cacheContent.includes(value))) return;

      unsubscribe();
      networkMonitor.setConnected(false);
      resolve();
    });
  });
}
