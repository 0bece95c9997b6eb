import { useEffect } from 'react';

import { buildPlans } from '../domain/plans';
import { useProducts } from './useBilling';
import { useIsOffline } from './useIsOffline';

export function usePlans() {
  const { data: products = [], isFetching, refetch } = useProducts();
  const isOffline = useIsOffline();

  // Loads the prices after a reconnection. On mount, it joins the fetch that is running.
  useEffect(() => {
    if (!isOffline) void refetch({ cancelRefetch: false });
  }, [isOffline, refetch]);

  const plans = buildPlans(products);
  return { plans, isLoading: isFetching && plans.length === 0, reload: () => void refetch() };
}
