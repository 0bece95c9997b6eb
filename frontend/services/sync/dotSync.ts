import { refreshDots, type DotCache } from '../../domain/dotCache';
import { advanceLastRing, type Dot } from '../../domain/dots';
import type { EventCache } from '../../domain/events';
import { findLastRingTimes } from '../../domain/eventSummary';
import type { AppContainer } from '../appContainer';
import { decodeCloudSnapshot, type CloudSnapshot } from '../cloud/cloudRecords';
import { selectOwnerToken } from '../session/sessionStore';
import { repairCloud } from './cloudRepair';
import { getDotCache } from './dotCacheAccess';
import { DOTS_QUERY_KEY, EVENTS_QUERY_KEY } from './queryKeys';
import { awaitWithInterimData } from './slowOperation';

/** Resolves with null if iCloud is unreadable or does not hold the current owner's data. */
async function readOwnerSnapshot(container: AppContainer): Promise<CloudSnapshot | null> {
  const { services, session, sessionStore } = container;
  const ownerToken = selectOwnerToken(sessionStore.getState());
  if (ownerToken === null) return null;

  try {
    const snapshot = decodeCloudSnapshot(await services.cloudStore.listRecords());
    if (snapshot.ownerToken === ownerToken) return snapshot;
    // The account changed, or its data was reset or erased.
    session.verifyOwner();
    return null;
  } catch {
    // The tokens alone keep every dot usable.
    return null;
  }
}

/** Fetches the tokens, and returns the device's dot cache updated with them and `snapshot`. */
async function rebuildDotCache(
  { ownerApi, queryClient }: AppContainer,
  snapshot: CloudSnapshot | null,
  signal: AbortSignal,
): Promise<DotCache> {
  const tokens = await ownerApi.listTokens(signal);

  const cache = getDotCache(queryClient);
  const events = queryClient.getQueryData<EventCache>(EVENTS_QUERY_KEY)?.events ?? [];
  const lastRingAtByDot = findLastRingTimes(events);
  const dots = refreshDots(cache, snapshot?.dots ?? null, tokens).map((dot) =>
    advanceLastRing(dot, lastRingAtByDot.get(dot.id)),
  );
  return { ...cache, dots };
}

/** Rebuilds the dots from iCloud and the backend, and starts the repair of iCloud. */
export async function syncDots(container: AppContainer, signal: AbortSignal): Promise<Dot[]> {
  const { queryClient, enqueueCloudTask } = container;
  // Writes go to the backend first, so this order never finds a new record without its token.
  const snapshot = await awaitWithInterimData(
    enqueueCloudTask(async () => (signal.aborted ? null : readOwnerSnapshot(container))),
    async () => {
      const { dots } = await rebuildDotCache(container, null, signal);
      queryClient.setQueryData(DOTS_QUERY_KEY, dots);
    },
  );
  const cache = await rebuildDotCache(container, snapshot, signal);

  if (snapshot && !signal.aborted) {
    void enqueueCloudTask(() => repairCloud(container, snapshot, cache));
  }
  return cache.dots;
}
