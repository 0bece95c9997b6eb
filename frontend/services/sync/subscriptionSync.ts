import type { Subscription } from '@dingdot/contract/schemas/subscription';

import { getFailureKind } from '../api/apiError';
import type { AppContainer } from '../appContainer';
import type { Entitlement } from '../ports';
import { restartQueries } from './queryClient';
import { DOTS_QUERY_KEY, SUBSCRIPTION_QUERY_KEY } from './queryKeys';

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

    // The store's tier applies until the backend can confirm it.
    const cached = queryClient.getQueryData<CachedSubscription>(SUBSCRIPTION_QUERY_KEY);
    if (kind !== 'unauthorized' && cached?.tier !== tier) {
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

/** Sends the store's latest transaction to the backend, which decides the tier. */
export async function syncSubscription(container: AppContainer): Promise<CachedSubscription> {
  const { services, ownerApi, queryClient } = container;
  const cached = queryClient.getQueryData<CachedSubscription>(SUBSCRIPTION_QUERY_KEY);
  // A failed lookup submits nothing, so it cannot change the tier.
  const entitlement = await services.billing.entitlement().catch(() => null);
  const accepted = entitlement && (await submitEntitlement(container, entitlement));
  const subscription = accepted ?? (await ownerApi.getSubscription());

  // A tier change pauses or resumes dots. Their sync also saves the subscription to iCloud.
  if (accepted || subscription.tier !== cached?.tier) {
    void restartQueries(queryClient, DOTS_QUERY_KEY);
  }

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
