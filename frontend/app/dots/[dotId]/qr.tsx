import { router, useLocalSearchParams } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { MissingDotScreen } from '../../../components/dots/MissingDotScreen';
import { PausedBanner } from '../../../components/dots/PausedBanner';
import { QrActions } from '../../../components/qr/QrActions';
import { QrCard } from '../../../components/qr/QrCard';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Screen } from '../../../components/ui/Screen';
import { Text } from '../../../components/ui/Text';
import { useDot } from '../../../hooks/useDots';
import { spacing } from '../../../theme/tokens';

export default function QrScreen() {
  const { dotId } = useLocalSearchParams<{ dotId: string }>();
  const { status, dot } = useDot(dotId);
  if (!dot) return <MissingDotScreen kind="modal" status={status} />;

  const { name, ringUrl } = dot;
  if (ringUrl === null) {
    return (
      <Screen kind="modal" title="QR code">
        <EmptyState
          icon="qr-code-outline"
          tone="warning"
          title="Needs a new code"
          message="Its old code no longer rings. Open the dot to create a new one."
          action={{ label: 'Open dot', onPress: () => router.dismissTo(`/dots/${dotId}`) }}
        />
      </Screen>
    );
  }

  const isPaused = dot.status === 'paused';
  return (
    <Screen
      kind="modal"
      title="QR code"
      footer={<QrActions name={name} ringUrl={ringUrl} />}
      isFooterTall
    >
      <View style={styles.content}>
        {isPaused && <PausedBanner />}
        <QrCard name={name} ringUrl={ringUrl} />
        {!isPaused && (
          <Text variant="secondary" color="textSecondary" isCentered style={styles.hint}>
            Anyone who has this code can ring. Put it at eye level, next to the sticker.
          </Text>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
  hint: { marginTop: spacing.xs, paddingHorizontal: spacing.xxl },
});
