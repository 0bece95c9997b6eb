import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { ThemeProvider } from '../../theme/ThemeProvider';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

/** Replaces the root layout, so it provides the theme and hides the splash screen itself. */
export function ErrorScreen({ retry }: ErrorBoundaryProps) {
  useEffect(() => SplashScreen.hide(), []);

  return (
    <ThemeProvider>
      <Screen kind="plain">
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title="Something went wrong"
          message="Your doors still ring. Nothing was lost."
          action={{ label: 'Try again', onPress: () => void retry() }}
        />
      </Screen>
    </ThemeProvider>
  );
}
