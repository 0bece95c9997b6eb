import { StyleSheet, View } from 'react-native';

import type { Plan } from '../../domain/plans';
import { useOpenPage } from '../../hooks/useOpenPage';
import { spacing } from '../../theme/tokens';
import { Text } from '../ui/Text';
import { TextLink } from '../ui/TextLink';

interface Props {
  plan: Plan | undefined;
  isRestoring: boolean;
  isRestoreDisabled: boolean;
  onRestore: () => void;
}

/** App Review Guideline 3.1.2 requires the price, the renewal terms and these links. */
export function PurchaseTerms({ plan, isRestoring, isRestoreDisabled, onRestore }: Props) {
  const openPage = useOpenPage();

  return (
    <View>
      <Text variant="footnote" color="textSecondary" isCentered>
        {plan ? `${plan.priceText}, billed` : 'Billed'} to your Apple Account.{'\n'}
        Renews automatically until you cancel in Settings.
      </Text>
      <View style={styles.links}>
        <TextLink
          label={isRestoring ? 'Restoring…' : 'Restore'}
          isDisabled={isRestoreDisabled}
          onPress={onRestore}
        />
        <TextLink role="link" label="Terms" onPress={() => openPage('/terms')} />
        <TextLink role="link" label="Privacy" onPress={() => openPage('/privacy')} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xl,
    // The touch targets extend into the footer's bottom padding.
    marginBottom: -spacing.md,
  },
});
