import { ActivityIndicator } from 'react-native';

import { useTheme } from '../../theme/ThemeProvider';
import { OnboardingStep } from './OnboardingStep';

export function ConnectingStep() {
  const { colors } = useTheme();

  return (
    <OnboardingStep
      rings={{ icon: 'cloud-outline', isPulsing: true }}
      title="Checking iCloud"
      message="Your doors are saved in your own iCloud, so they follow you to a new phone."
    >
      <ActivityIndicator aria-hidden color={colors.accent} />
    </OnboardingStep>
  );
}
