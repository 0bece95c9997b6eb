import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '../../theme/tokens';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface Props {
  features: readonly { icon: IconName; title: string; detail: string }[];
  style: StyleProp<ViewStyle>;
}

export function FeatureList({ features, style }: Props) {
  return (
    <View style={style}>
      {features.map(({ icon, title, detail }) => (
        <View key={title} accessible style={styles.feature}>
          <IconTile icon={icon} />
          <View style={styles.texts}>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="secondary" color="textSecondary">
              {detail}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  feature: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flexShrink: 1 },
});
