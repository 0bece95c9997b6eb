import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../../theme/tokens';
import { RowGroup } from '../ui/RowGroup';
import { Skeleton, SkeletonGroup } from '../ui/Skeleton';

const MESSAGE_WIDTHS_BY_DAY = [
  [170, 140],
  [200, 110, 160],
];

export function LogSkeleton() {
  return (
    <SkeletonGroup label="Loading rings">
      {MESSAGE_WIDTHS_BY_DAY.map((messageWidths, dayIndex) => (
        <View key={dayIndex}>
          <View style={styles.dayHeader}>
            <Skeleton width={72} height={12} />
          </View>
          <RowGroup>
            {messageWidths.map((messageWidth) => (
              <View key={messageWidth} style={styles.row}>
                <Skeleton width={sizes.iconTile} height={sizes.iconTile} radius={radii.tile} />
                <View style={styles.texts}>
                  <Skeleton width={124} height={14} />
                  <Skeleton width={messageWidth} height={12} />
                </View>
              </View>
            ))}
          </RowGroup>
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  dayHeader: { paddingTop: 20, paddingBottom: 10, paddingHorizontal: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, height: 64, padding: 14 },
  texts: { gap: spacing.sm },
});
