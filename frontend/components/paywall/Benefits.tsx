import { DOT_LIMITS } from '@dingdot/contract/tiers';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/tokens';
import { FeatureList } from '../ui/FeatureList';

const BENEFITS = [
  { icon: 'apps-outline', title: `Up to ${DOT_LIMITS.premium} dots`, detail: 'One for every door' },
  { icon: 'image-outline', title: 'Photos from visitors', detail: 'See where the parcel was left' },
  { icon: 'infinite-outline', title: 'Unlimited history', detail: 'Every ring stays in your log' },
  { icon: 'sync-outline', title: 'Token rotation', detail: 'Switch off a lost or copied code' },
] as const;

export function Benefits() {
  return <FeatureList features={BENEFITS} style={styles.list} />;
}

const styles = StyleSheet.create({
  list: { gap: 6, paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
});
