import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import type { LoadStatus } from '../../hooks/loadStatus';
import { useEvents } from '../../hooks/useEvents';
import { radii, spacing } from '../../theme/tokens';
import { LoadFailure } from '../status/LoadFailure';
import { OfflineTag } from '../status/OfflineTag';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { Skeleton, SkeletonGroup } from '../ui/Skeleton';

const REPLY_CHIP_WIDTHS = [104, 160, 156, 172];

export function MissingEventScreen({ status }: { status: LoadStatus | 'unavailable' }) {
  const { hiddenCount } = useEvents();

  return (
    <Screen accessory={<OfflineTag />}>
      {status === 'loading' && (
        <SkeletonGroup label="Loading ring" style={styles.skeleton}>
          <View style={styles.heading}>
            <Skeleton width={160} height={26} />
            <Skeleton width={260} height={14} />
          </View>
          <Skeleton height={56} radius={radii.card} />
          <Skeleton width={150} height={12} />
          <View style={styles.replies}>
            {REPLY_CHIP_WIDTHS.map((width) => (
              <Skeleton key={width} width={width} height={36} radius={radii.card} />
            ))}
          </View>
        </SkeletonGroup>
      )}
      {status === 'failed' && <LoadFailure title="Couldn't load this ring" />}
      {status === 'unavailable' && (
        <EmptyState
          icon="notifications-off-outline"
          tone="neutral"
          title="This ring is no longer available"
          message={
            hiddenCount > 0
              ? 'It was deleted, or it is older than the rings that Free shows.'
              : 'It was deleted from your log.'
          }
          action={{
            label: 'Go to Log',
            variant: 'secondary',
            onPress: () => router.dismissTo('/log'),
          }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg },
  replies: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  heading: { gap: 9, paddingTop: spacing.xs, paddingBottom: 3 },
});
