import { StyleSheet, View } from 'react-native';

import { useRequestNotificationPermission } from '../../hooks/useNotificationPermission';
import { useSessionActions } from '../../hooks/useSession';
import { spacing } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Mark } from '../ui/Mark';
import { Text } from '../ui/Text';
import { OnboardingStep } from './OnboardingStep';

/** Apple's guidelines allow one button before a system prompt, and the choice stays in the prompt. */
export function NotificationStep() {
  const { finishNotificationPrompt } = useSessionActions();
  const { mutate: requestPermission, isPending } = useRequestNotificationPermission();

  return (
    <OnboardingStep
      rings={{ icon: 'notifications-outline', isPulsing: true }}
      title="Hear every ring"
      message="Allow notifications, and your phone rings the moment someone is at the door."
      footer={
        <Button
          label="Continue"
          isLoading={isPending}
          onPress={() =>
            requestPermission(undefined, { onSettled: () => void finishNotificationPrompt() })
          }
        />
      }
    >
      <View aria-hidden>
        <Card style={styles.example}>
          <Mark size={38} />
          <View style={styles.exampleTexts}>
            <Text variant="bodyStrong">Front door</Text>
            <Text variant="secondary" color="textSecondary">
              Someone is at the door
            </Text>
          </View>
          <Text variant="footnote" color="textTertiary" style={styles.exampleTime}>
            now
          </Text>
        </Card>
      </View>
    </OnboardingStep>
  );
}

const styles = StyleSheet.create({
  example: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    padding: spacing.lg,
  },
  exampleTexts: { flex: 1 },
  exampleTime: { alignSelf: 'flex-start' },
});
