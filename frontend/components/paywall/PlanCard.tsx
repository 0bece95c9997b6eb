import { StyleSheet, View } from 'react-native';

import type { Plan } from '../../domain/plans';
import { radii, spacing } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { HighlightCard } from '../ui/HighlightCard';
import { Icon } from '../ui/Icon';
import { PressableScale } from '../ui/PressableScale';
import { Text } from '../ui/Text';
import { useIsLargeText } from '../ui/useIsLargeText';

export const PLAN_CARD_HEIGHT = 68;

interface Props {
  plan: Plan;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function PlanCard({ plan, isSelected, isDisabled, onPress }: Props) {
  const isLargeText = useIsLargeText();

  const content = (
    <View style={styles.content}>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        color={isSelected ? 'accent' : 'textTertiary'}
        size={24}
      />
      <View style={[styles.body, !isLargeText && styles.inlineBody]}>
        <View>
          <Text variant="bodyStrong">{plan.title}</Text>
          {plan.savingPercent > 0 && (
            <Text variant="secondary" color="success">
              Save {plan.savingPercent}%
            </Text>
          )}
        </View>
        <Text variant="bodyStrong" style={styles.price}>
          {plan.priceText}
        </Text>
      </View>
    </View>
  );

  return (
    <PressableScale role="radio" aria-checked={isSelected} disabled={isDisabled} onPress={onPress}>
      {isSelected ? (
        <HighlightCard radius={radii.card}>{content}</HighlightCard>
      ) : (
        <Card>{content}</Card>
      )}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    // The card's border adds 1 pt on each side.
    minHeight: PLAN_CARD_HEIGHT - 2,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  body: { flex: 1, columnGap: spacing.md },
  inlineBody: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  price: { flexShrink: 1 },
});
