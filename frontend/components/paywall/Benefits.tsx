import { DOT_LIMITS } from '@dingdot/contract/tiers';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';

const BENEFITS = [
  { icon: 'apps-outline', title: `Up to ${DOT_LIMITS.premium} dots`, detail: 'One for every door' },
  { icon: 'image-outline', title: 'Photos from visitors', detail: 'See where the parcel was left' },
  { icon: 'infinite-outline', title: 'Unlimited history', detail: 'Every ring stays in your log' },
  { icon: 'sync-outline', title: 'Token rotation', detail: 'Switch off a lost or copied code' },
] as const;

export function Benefits() {
  return (
    <View style={styles.list}>
      {BENEFITS.map(({ icon, title, detail }) => (
        <View key={title} accessible style={styles.benefit}>
          <IconTile icon={icon} />
          <View style={styles.texts}>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="footnote" color="textSecondary">
              {detail}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10, paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
