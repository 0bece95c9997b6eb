import { planCloudWrites, type CloudWrite, type DotCache } from '../../domain/dotCache';
import type { AppContainer } from '../appContainer';
import {
  encodeDotRecord,
  encodeSubscriptionRecord,
  getDotKey,
  SUBSCRIPTION_KEY,
  type CloudSnapshot,
} from '../cloud/cloudRecords';
import { CloudStoreError } from '../cloudStoreError';
import type { CloudStore } from '../ports';
import { selectOwnerToken } from '../session/sessionStore';
import { markDotsSynced } from './dotCacheAccess';
import { CLOUD_FULL_QUERY_KEY, SUBSCRIPTION_QUERY_KEY } from './queryKeys';
import type { CachedSubscription } from './subscriptionSync';

async function applyWrite(cloudStore: CloudStore, snapshot: CloudSnapshot, write: CloudWrite) {
  if (write.type === 'delete') return cloudStore.deleteRecord(getDotKey(write.dotId));

  const record = encodeDotRecord(write.record);
  if (snapshot.unreadableKeys.includes(record.key)) return;
  if (write.type === 'save') await cloudStore.saveRecord(record);
  else await cloudStore.createRecordIfAbsent(record);
}

async function repairDots(container: AppContainer, snapshot: CloudSnapshot, cache: DotCache) {
  for (const write of planCloudWrites(cache, snapshot.dots)) {
    await applyWrite(container.services.cloudStore, snapshot, write);
  }

  markDotsSynced(container.queryClient, cache);
}

async function repairSubscription(container: AppContainer, snapshot: CloudSnapshot) {
  const cached = container.queryClient.getQueryData<CachedSubscription>(SUBSCRIPTION_QUERY_KEY);
  if (!cached || snapshot.unreadableKeys.includes(SUBSCRIPTION_KEY)) return;

  const { tier, productId, expiresAt, verifiedAt } = cached;
  if (snapshot.subscription?.tier === tier && snapshot.subscription.expiresAt === expiresAt) return;
  await container.services.cloudStore.saveRecord(
    encodeSubscriptionRecord({ tier, productId, expiresAt, verifiedAt }),
  );
}

/** Brings iCloud up to date with `cache`. After a failure, the next refresh tries again. */
export async function repairCloud(
  container: AppContainer,
  snapshot: CloudSnapshot,
  cache: DotCache,
): Promise<void> {
  const { sessionStore, queryClient } = container;
  if (snapshot.ownerToken !== selectOwnerToken(sessionStore.getState())) return;

  try {
    await repairDots(container, snapshot, cache);
    await repairSubscription(container, snapshot);
    queryClient.setQueryData(CLOUD_FULL_QUERY_KEY, false);
  } catch (error) {
    if (error instanceof CloudStoreError && error.code === 'quotaExceeded') {
      queryClient.setQueryData(CLOUD_FULL_QUERY_KEY, true);
    }
  }
}
