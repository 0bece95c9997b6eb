import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useState, type ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { StartupGate } from './components/app/StartupGate';
import { AppContainerContext } from './hooks/useAppContainer';
import { createAppContainer } from './services/appContainer';
import type { Services } from './services/ports';

interface AppProps {
  services: Services;
  routeContext: ComponentProps<typeof ExpoRoot>['context'];
  /** The first route, if it does not come from the URL that launched the app. */
  location?: string;
}

// The root layout hides the splash screen once the first screen can show cached data.
void SplashScreen.preventAutoHideAsync();

export function App({ services, routeContext, location }: AppProps) {
  const [container] = useState(() => createAppContainer(services));

  return (
    <GestureHandlerRootView style={styles.root}>
      <AppContainerContext value={container}>
        <PersistQueryClientProvider
          client={container.queryClient}
          persistOptions={container.persistOptions}
        >
          <StartupGate>
            <ExpoRoot context={routeContext} location={location} />
          </StartupGate>
        </PersistQueryClientProvider>
      </AppContainerContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
