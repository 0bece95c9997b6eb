import pLimit, { type LimitFunction } from 'p-limit';

/** Returns a function that runs operations with the same key one at a time, in call order. */
export function createKeyedQueue() {
  const queuesByKey = new Map<string, LimitFunction>();

  return function enqueueOperation<T>(key: string, operation: () => Promise<T>): Promise<T> {
    const queue = queuesByKey.get(key) ?? pLimit(1);
    queuesByKey.set(key, queue);
    return queue(async () => {
      try {
        return await operation();
      } finally {
        if (queue.pendingCount === 0) queuesByKey.delete(key);
      }
    });
  };
}
