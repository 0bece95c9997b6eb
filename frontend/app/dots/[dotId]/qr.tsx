import { router, useLocalSearchParams } from 'expo-router';
import { StyleSheet } from 'react-native';

import { MissingDotScreen } from '../../../components/dots/MissingDotScreen';
import { QrActions } from '../../../components/qr/QrActions';
import { QrCard } from '../../../components/qr/QrCard';
import { Banner } from '../../../components/ui/Banner';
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
          message="This dot has no code that rings. Open it to create one."
          action={{ label: 'Open dot', onPress: () => router.dismissTo(`/dots/${dotId}`) }}
        />
      </Screen>
    );
  }

  return (
    <Screen kind="modal" title="QR code" footer={<QrActions name={name} ringUrl={ringUrl} />}>
      {dot.status === 'paused' && (
        <Banner icon="pause-circle-outline" title="Paused. It won't ring until you resume." />
      )}
      <QrCard name={name} ringUrl={ringUrl} />
      <Text variant="secondary" color="textSecondary" isCentered style={styles.hint}>
        Anyone who has this code can ring. Put it at eye level, next to the sticker.
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { marginTop: spacing.sm, paddingHorizontal: spacing.xxl },
});
