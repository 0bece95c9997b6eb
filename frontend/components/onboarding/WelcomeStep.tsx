import { StyleSheet } from 'react-native';

import { useSessionActions } from '../../hooks/useSession';
import { spacing } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { FeatureList } from '../ui/FeatureList';
import { OnboardingStep } from './OnboardingStep';

const FEATURES = [
  { icon: 'radio-outline', title: 'Visitors tap or scan', detail: 'No app and no account' },
  { icon: 'notifications-outline', title: 'Your phone rings', detail: 'Wherever you are' },
  { icon: 'eye-off-outline', title: 'Nobody is watched', detail: 'No video, audio or tracking' },
] as const;

export function WelcomeStep() {
  const { connectOwner } = useSessionActions();

  return (
    <OnboardingStep
      rings={{ isPulsing: true }}
      title="A doorbell for any door."
      accentTitle="No camera needed."
      footer={<Button label="Get started" onPress={connectOwner} />}
    >
      <FeatureList features={FEATURES} style={styles.features} />
    </OnboardingStep>
  );
}

const styles = StyleSheet.create({
  features: { alignSelf: 'center', maxWidth: '100%', gap: spacing.lg, paddingTop: spacing.sm },
});
