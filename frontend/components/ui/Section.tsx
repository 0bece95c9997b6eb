import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { SectionLabel, type SectionLabelProps } from './SectionLabel';
import { Text } from './Text';

type Props = PropsWithChildren<SectionLabelProps & { footnote?: string }>;

export function Section({ title, action, footnote, children }: Props) {
  return (
    <View style={styles.section}>
      <SectionLabel title={title} action={action} />
      {children}
      {footnote ? (
        <Text variant="footnote" color="textSecondary" style={styles.footnote}>
          {footnote}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 2 },
  footnote: { paddingTop: 6, paddingHorizontal: spacing.xs },
});
