import { StyleSheet, View } from 'react-native';

import { useSessionActions } from '../../hooks/useSession';
import { spacing } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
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
      <View style={styles.features}>
        {FEATURES.map(({ icon, title, detail }) => (
          <View key={title} accessible style={styles.feature}>
            <IconTile icon={icon} />
            <View style={styles.featureTexts}>
              <Text variant="bodyStrong">{title}</Text>
              <Text variant="secondary" color="textSecondary">
                {detail}
              </Text>
            </View>
          </View>
        ))}
      </View>
    </OnboardingStep>
  );
}

const styles = StyleSheet.create({
  features: { alignSelf: 'center', gap: spacing.lg, paddingTop: spacing.sm },
  feature: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  featureTexts: { flexShrink: 1 },
});
