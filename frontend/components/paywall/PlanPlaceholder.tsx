import { StyleSheet } from 'react-native';

import { radii, spacing } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Skeleton, SkeletonGroup } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { PLAN_CARD_HEIGHT } from './PlanCard';

/** Has the size of two plan cards, so that nothing moves when the prices arrive. */
export function PlanPlaceholder({ isLoading }: { isLoading: boolean }) {
  if (isLoading) {
    return (
      <SkeletonGroup label="Loading plans" style={styles.skeleton}>
        <Skeleton height={PLAN_CARD_HEIGHT} radius={radii.card} />
        <Skeleton height={PLAN_CARD_HEIGHT} radius={radii.card} />
      </SkeletonGroup>
    );
  }
  return (
    <Card accessible style={styles.failure}>
      <Icon name="storefront-outline" size={28} color="warning" />
      <Text variant="bodyStrong" isCentered>
        Plans are unavailable
      </Text>
      <Text variant="secondary" color="textSecondary" isCentered>
        {"The App Store's prices didn't load."}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
  failure: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 2 * PLAN_CARD_HEIGHT + spacing.md,
    padding: spacing.lg,
  },
});
