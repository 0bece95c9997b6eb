import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import type { NetworkMonitor } from '../ports';

export const expoNetworkMonitor: NetworkMonitor = {
  subscribeToConnectivity(listener) {
    let needsInitialState = true;

    const subscription = addNetworkStateListener(({ isConnected = true }) => {
      needsInitialState = false;
      listener(isConnected);
    });
    // Only the app's first subscriber receives the current state as an event.
    void getNetworkStateAsync().then(({ isConnected = true }) => {
      if (needsInitialState) listener(isConnected);
    });

    return () => {
      needsInitialState = false;
      subscription.remove();
    };
  },
};
