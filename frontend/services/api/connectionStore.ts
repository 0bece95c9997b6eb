import { createStore } from 'zustand/vanilla';

interface ConnectionState {
  hasNetwork: boolean;
  /** Whether the backend answered the request that ended last. */
  isBackendReachable: boolean;
}

export function createConnectionStore() {
  return createStore<ConnectionState>(() => ({ hasNetwork: true, isBackendReachable: true }));
}

export type ConnectionStore = ReturnType<typeof createConnectionStore>;

export function selectIsOffline(state: ConnectionState): boolean {
  return !state.hasNetwork || !state.isBackendReachable;
}
