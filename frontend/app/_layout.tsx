import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { OwnerEffects } from '../components/app/OwnerEffects';
import { OverlayProvider } from '../components/ui/OverlayProvider';
import { useOwnerToken } from '../hooks/useSession';
import { ThemeProvider } from '../theme/ThemeProvider';

export { ErrorScreen as ErrorBoundary } from '../components/app/ErrorScreen';

/** A screen that a link opens has the tabs behind it. */
export const unstable_settings = { anchor: '(tabs)' };

const MODAL_OPTIONS = { presentation: 'modal' } as const;

export default function RootLayout() {
  const isReady = useOwnerToken() !== null;

  useEffect(() => SplashScreen.hide(), []);

  return (
    <ThemeProvider>
      <OverlayProvider>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Protected guard={isReady}>
            <Stack.Screen name="(tabs)" options={{ animation: 'fade' }} />
            <Stack.Screen name="dots/new" options={MODAL_OPTIONS} />
            <Stack.Screen name="dots/[dotId]/index" />
            <Stack.Screen name="dots/[dotId]/edit" options={MODAL_OPTIONS} />
            <Stack.Screen name="dots/[dotId]/qr" options={MODAL_OPTIONS} />
            <Stack.Screen name="events/[eventId]" />
            <Stack.Screen name="paywall" options={MODAL_OPTIONS} />
            <Stack.Screen name="privacy" />
            <Stack.Screen name="quiet-hours" />
          </Stack.Protected>
          <Stack.Protected guard={!isReady}>
            <Stack.Screen name="onboarding" options={{ animation: 'fade' }} />
          </Stack.Protected>
        </Stack>
        {isReady && <OwnerEffects />}
      </OverlayProvider>
    </ThemeProvider>
  );
}
