import { useEffect } from 'react';
import { AppState } from 'react-native';

import { refreshAllQueries } from '../services/sync/queryClient';
import { useAppContainer } from './useAppContainer';

/** Starts the session, and checks it and all data again on foreground and on reconnection. */
export function useAppLifecycle(): void {
  const container = useAppContainer();

  useEffect(() => {
    const { services, session, connectionStore, queryClient } = container;

    function resumeApp() {
      session.verifyOwner();
      void refreshAllQueries(queryClient);
    }

    const unsubscribeFromNetwork = services.networkMonitor.subscribeToConnectivity((hasNetwork) =>
      connectionStore.setState({ hasNetwork }),
    );
    const unsubscribeFromConnection = connectionStore.subscribe((state, previous) => {
      if (state.hasNetwork && !previous.hasNetwork) resumeApp();
    });
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') resumeApp();
    });
    void session.restoreSession();

    return () => {
      unsubscribeFromNetwork();
      unsubscribeFromConnection();
      appStateSubscription.remove();
    };
  }, [container]);
}
