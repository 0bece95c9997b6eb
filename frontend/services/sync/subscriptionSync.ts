import type { Subscription } from '@dingdot/contract/schemas/subscription';

import { getFailureKind } from '../api/apiError';
import type { AppContainer } from '../appContainer';
import type { Entitlement } from '../ports';
import { restartQueries } from './queryClient';
import { DOTS_QUERY_KEY, SUBSCRIPTION_QUERY_KEY } from './queryKeys';
import { awaitWithInterimData } from './slowOperation';

export interface CachedSubscription extends Subscription {
  /** Null if this device's store account does not hold the subscription. */
  willRenew: boolean | null;
  verifiedAt: string;
}

/** Resolves with null if there is no transaction, or the backend refuses it. */
async function submitEntitlement(
  { services, ownerApi, queryClient }: AppContainer,
  { latestPurchase, tier, productId, expiresAt, willRenew }: Entitlement,
): Promise<Subscription | null> {
  if (latestPurchase === null) return null;
  try {
    return await ownerApi.submitPurchase(latestPurchase);
  } catch (error) {
    const kind = getFailureKind(error);
    if (kind === 'invalidTransaction') return null;

    // The store's Premium applies until the backend can confirm it. Only the backend downgrades,
    // because the owner can be Premium through another subscription or a renewal not seen here.
    const cached = queryClient.getQueryData<CachedSubscription>(SUBSCRIPTION_QUERY_KEY);
    if (kind !== 'unauthorized' && tier === 'premium' && cached?.tier !== 'premium') {
      queryClient.setQueryData<CachedSubscription>(SUBSCRIPTION_QUERY_KEY, {
        tier,
        productId,
        expiresAt,
        willRenew,
        downgradedAt: null,
        verifiedAt: services.clock.now().toISOString(),
      });
    }
    throw error;
  }
}

/** `entitlement` is null if the store has not answered. */
function buildCachedSubscription(
  { services, queryClient }: AppContainer,
  subscription: Subscription,
  entitlement: Entitlement | null,
): CachedSubscription {
  const cached = queryClient.getQueryData<CachedSubscription>(SUBSCRIPTION_QUERY_KEY);
  const storeWillRenew = entitlement?.tier === 'premium' ? entitlement.willRenew : null;
  const isUnchanged =
    cached?.tier === subscription.tier && cached.expiresAt === subscription.expiresAt;
  return {
    ...subscription,
    willRenew: entitlement ? storeWillRenew : (cached?.willRenew ?? null),
    // An unchanged subscription keeps its identity, so that the cache is not saved again.
    verifiedAt: isUnchanged ? cached.verifiedAt : services.clock.now().toISOString(),
  };
}

/** Sends the store's latest transaction to the backend, which decides the tier. */
export async function syncSubscription(
  container: AppContainer,
  signal?: AbortSignal,
): Promise<CachedSubscription> {
  const { services, ownerApi, queryClient } = container;
  const previousTier = queryClient.getQueryData<CachedSubscription>(SUBSCRIPTION_QUERY_KEY)?.tier;
  const entitlement = await awaitWithInterimData(
    // A failed lookup submits nothing, so it cannot change the tier.
    services.billing.entitlement().catch(() => null),
    async () => {
      const subscription = await ownerApi.getSubscription(signal);
      const interim = buildCachedSubscription(container, subscription, null);
      queryClient.setQueryData(SUBSCRIPTION_QUERY_KEY, interim);
    },
  );
  const accepted = entitlement && (await submitEntitlement(container, entitlement));
  const subscription = accepted ?? (await ownerApi.getSubscription(signal));

  // A tier change pauses or resumes dots. Their sync also saves the subscription to iCloud.
  if (accepted || subscription.tier !== previousTier) {
    void restartQueries(queryClient, DOTS_QUERY_KEY);
  }
  return buildCachedSubscription(container, subscription, entitlement);
}
