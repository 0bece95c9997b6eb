import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { SectionLabel, type SectionLabelProps } from '../ui/SectionLabel';

export function DayHeader(props: SectionLabelProps) {
  return (
    <View style={styles.header}>
      <SectionLabel {...props} />
    </View>
  );
}

const styles = StyleSheet.create({ header: { paddingTop: spacing.md, paddingBottom: 2 } });
