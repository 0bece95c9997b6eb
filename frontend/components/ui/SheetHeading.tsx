import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Headline, type HeadlineProps } from './Headline';
import { useAnnouncement } from './useAnnouncement';

/** The heading of a sheet that holds a list, and so has no room for SheetMessage's rings. */
export function SheetHeading(props: HeadlineProps) {
  useAnnouncement(props.title);

  return (
    <View style={styles.heading}>
      <Headline {...props} />
    </View>
  );
}

const styles = StyleSheet.create({ heading: { paddingBottom: spacing.sm } });
