import { SECOND_MS } from '@dingdot/contract/time';

const INTERIM_DELAY_MS = 2 * SECOND_MS;

/**
 * Resolves with the result of `operation`, a call to iCloud or the App Store. If that is still
 * pending after `INTERIM_DELAY_MS`, `loadInterimData` fills the cache from the backend alone.
 * Unlike a timeout, this does not discard a slow result.
 */
export async function awaitWithInterimData<Result>(
  operation: Promise<Result>,
  loadInterimData: () => Promise<void>,
): Promise<Result> {
  let interimLoad = Promise.resolve();
  const timer = setTimeout(() => {
    // The caller's next request reports a failure of the backend.
    interimLoad = loadInterimData().catch(() => undefined);
  }, INTERIM_DELAY_MS);

  try {
    return await operation;
  } finally {
    clearTimeout(timer);
    // Interim data must not arrive after the final data.
    await interimLoad;
  }
}
