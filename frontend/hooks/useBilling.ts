import { useMutation, useQuery } from '@tanstack/react-query';

import { ApiError } from '../services/api/apiError';
import type { AppContainer } from '../services/appContainer';
import { updateQueryData } from '../services/sync/queryClient';
import { SUBSCRIPTION_QUERY_KEY } from '../services/sync/queryKeys';
import { syncSubscription, type CachedSubscription } from '../services/sync/subscriptionSync';
import { useAppContainer } from './useAppContainer';
import { useServices } from './useServices';

/** Syncs the subscription after a change in the store, and resolves with whether it is Premium. */
async function confirmPremium(container: AppContainer): Promise<boolean> {
  const { queryClient } = container;
  try {
    const subscription = await syncSubscription(container);
    updateQueryData(queryClient, SUBSCRIPTION_QUERY_KEY, () => subscription);
    return subscription.tier === 'premium';
  } catch (error) {
    // The owner has paid, so this is no failure: the query retries until the backend knows.
    void queryClient.invalidateQueries({ queryKey: SUBSCRIPTION_QUERY_KEY });
    const cached = queryClient.getQueryData<CachedSubscription>(SUBSCRIPTION_QUERY_KEY);
    if (cached?.tier === 'premium') return true;
    throw error;
  }
}

export function useProducts() {
  const { billing } = useServices();
  // Prices depend on the storefront, so each visit to the Paywall fetches them again.
  return useQuery({
    queryKey: ['products'],
    queryFn: () => billing.products(),
    staleTime: 0,
    refetchInterval: false,
  });
}

export function usePurchase() {
  const container = useAppContainer();
  return useMutation({
    mutationFn: async (productId: string) => {
      const result = await container.services.billing.purchase(productId);
      if (result === 'purchased' && !(await confirmPremium(container))) {
        throw new ApiError('invalidTransaction');
      }
      return result;
    },
  });
}

export function useRestorePurchases() {
  const container = useAppContainer();
  return useMutation({
    mutationFn: async (): Promise<'restored' | 'nothingToRestore' | 'cancelled'> => {
      const { billing } = container.services;
      if ((await billing.restore()) === 'cancelled') return 'cancelled';
      if (await confirmPremium(container)) return 'restored';
      // A failed lookup or a refused transaction must not read as "no subscription".
      if ((await billing.entitlement()).tier === 'premium')
        throw new ApiError('invalidTransaction');
      return 'nothingToRestore';
    },
  });
}

export function useManageSubscription() {
  const { services, queryClient } = useAppContainer();
  return useMutation({
    mutationFn: () => services.billing.manageSubscription(),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: SUBSCRIPTION_QUERY_KEY }),
  });
}
