interface Failure {
  error: Error;
  remainingCount: number;
}

/** Makes the operations of a fake fail or hang on demand, and counts their calls. */
export function createFaultInjector<Operation extends string>(
  createError = (operation: Operation) => new Error(`Injected failure in ${operation}`),
) {
  const failures = new Map<Operation, Failure>();
  const blockedCalls = new Map<Operation, (() => void)[]>();
  const callCounts = new Map<Operation, number>();

  const getCallCount = (operation: Operation) => callCounts.get(operation) ?? 0;

  function releaseCalls(operation: Operation) {
    blockedCalls.get(operation)?.forEach((resume) => resume());
    blockedCalls.delete(operation);
  }

  return {
    getCallCount,
    /** Resumes the blocked calls of `operation` and stops blocking it. */
    release: releaseCalls,

    /** Rejects the next `count` calls of `operation`, by default all of them. */
    fail: (operation: Operation, { count = Infinity, error = createError(operation) } = {}) => {
      failures.set(operation, { error, remainingCount: count });
    },

    /** Blocks every call of `operation` until `release` or `clear`. */
    hang: (operation: Operation) => {
      blockedCalls.set(operation, blockedCalls.get(operation) ?? []);
    },

    clear: () => {
      failures.clear();
      [...blockedCalls.keys()].forEach(releaseCalls);
    },

    /** A fake awaits this at the start of each operation. */
    intercept: async (operation: Operation) => {
      callCounts.set(operation, getCallCount(operation) + 1);

      const queue = blockedCalls.get(operation);
      if (queue) await new Promise<void>((resume) => queue.push(resume));

      const failure = failures.get(operation);
      if (failure && failure.remainingCount > 0) {
        failure.remainingCount -= 1;
        throw failure.error;
      }
    },
  };
}
