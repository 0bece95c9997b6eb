import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Text } from './Text';
import { TextLink, type TextLinkProps } from './TextLink';

export interface SectionLabelProps {
  title: string;
  action?: TextLinkProps;
}

export function SectionLabel({ title, action }: SectionLabelProps) {
  return (
    <View style={styles.container}>
      <Text role="heading" variant="label" color="textSecondary" style={styles.title}>
        {title}
      </Text>
      {action && <TextLink {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.md,
    minHeight: 28,
    paddingHorizontal: spacing.xs,
  },
  title: { flexGrow: 1, maxWidth: '100%' },
  // The touch target overflows the label, so an action does not change the label's height.
  action: { marginVertical: -spacing.sm },
});
