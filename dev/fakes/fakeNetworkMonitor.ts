import { createStore } from 'zustand/vanilla';

export type FakeNetworkMonitor = ReturnType<typeof createFakeNetworkMonitor>;

export function createFakeNetworkMonitor() {
  const state = createStore(() => ({ isConnected: true }));

  return {
    state,
    subscribeToConnectivity: (listener: (isConnected: boolean) => void) => {
      listener(state.getState().isConnected);
      return state.subscribe(({ isConnected }) => listener(isConnected));
    },
    isConnected: () => state.getState().isConnected,
    setConnected: (isConnected: boolean) => state.setState({ isConnected }),
  };
}
