import { OwnerNotFoundError, type Repositories, type Store } from '@dingdot/backend/core/store';
import pLimit from 'p-limit';

import { createMemoryDeviceRepository } from './memoryDeviceRepository';
import { createMemoryEventRepository } from './memoryEventRepository';
import { createMemoryOwnerRepository } from './memoryOwnerRepository';
import { createMemoryPushRepository } from './memoryPushRepository';
import { createMemoryRingRepository } from './memoryRingRepository';
import { createMemorySubscriptionRepository } from './memorySubscriptionRepository';
import { createMemoryTables } from './memoryTables';
import { createMemoryTokenRepository } from './memoryTokenRepository';

/** One mutex stands in for all locks. There is no rollback: services validate before they write. */
export function createMemoryStore(): Store {
  const tables = createMemoryTables();
  const runExclusively = pLimit(1);
  const repositories: Repositories = {
    devices: createMemoryDeviceRepository(tables),
    events: createMemoryEventRepository(tables),
    owners: createMemoryOwnerRepository(tables),
    pushes: createMemoryPushRepository(tables),
    rings: createMemoryRingRepository(tables),
    subscriptions: createMemorySubscriptionRepository(tables),
    tokens: createMemoryTokenRepository(tables),
  };

  return {
    ...repositories,

    rings: {
      findContext: (key) => runExclusively(() => repositories.rings.findContext(key)),
      insertIfUnchanged: (ring) => runExclusively(() => repositories.rings.insertIfUnchanged(ring)),
    },

    withOwnerLock(ownerId, operation) {
      return runExclusively(() => {
        const storedOwner = tables.owners.get(ownerId);
        if (!storedOwner) throw new OwnerNotFoundError();
        const owner = { ...storedOwner, revision: storedOwner.revision + 1 };
        tables.owners.set(ownerId, owner);
        return operation(repositories, owner);
      });
    },

    withSubscriptionLock: (_subscriptionId, operation) =>
      runExclusively(() => operation(repositories)),

    checkHealth: () => Promise.resolve(),
  };
}
