import { queryOptions, useQuery } from '@tanstack/react-query';

import type { AppContainer } from '../services/appContainer';
import { SUBSCRIPTION_QUERY_KEY } from '../services/sync/queryKeys';
import { syncSubscription } from '../services/sync/subscriptionSync';
import { getLoadStatus } from './loadStatus';
import { useAppContainer } from './useAppContainer';

function getSubscriptionQuery(container: AppContainer) {
  return queryOptions({
    queryKey: SUBSCRIPTION_QUERY_KEY,
    queryFn: ({ signal }) => syncSubscription(container, signal),
  });
}

/** The tier is free until the subscription is known. */
export function useSubscription() {
  const query = useQuery(getSubscriptionQuery(useAppContainer()));
  const tier = query.data?.tier ?? 'free';
  return {
    status: getLoadStatus(query),
    tier,
    isPremium: tier === 'premium',
    productId: query.data?.productId ?? null,
    expiresAt: query.data?.expiresAt ?? null,
    willRenew: query.data?.willRenew ?? null,
    downgradedAt: query.data?.downgradedAt ?? null,
  };
}
