import type { UseQueryResult } from '@tanstack/react-query';

export type LoadStatus = 'loading' | 'failed' | 'ready';

/** Cached data is ready even if its refresh failed. 'failed' holds during automatic retries. */
export function getLoadStatus(query: UseQueryResult): LoadStatus {
  if (query.data !== undefined) return 'ready';
  return query.errorUpdateCount > 0 ? 'failed' : 'loading';
}
