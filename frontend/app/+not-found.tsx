import { router } from 'expo-router';

import { EmptyState } from '../components/ui/EmptyState';
import { Screen } from '../components/ui/Screen';

export default function NotFoundScreen() {
  return (
    <Screen kind="plain">
      <EmptyState
        icon="compass-outline"
        tone="neutral"
        title="This link leads nowhere"
        message="It may be incomplete or out of date."
        action={{ label: 'Go to Dots', variant: 'secondary', onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
