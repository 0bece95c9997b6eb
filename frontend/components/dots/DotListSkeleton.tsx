import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Skeleton, SkeletonGroup } from '../ui/Skeleton';
import { dotCardStyle } from './DotCard';

export function DotListSkeleton() {
  return (
    <SkeletonGroup label="Loading dots">
      <Card style={dotCardStyle}>
        <View style={styles.header}>
          <Skeleton width={44} height={44} radius={radii.pill} />
          <View style={styles.texts}>
            <Skeleton width="60%" height={18} />
            <Skeleton width="45%" height={12} />
          </View>
          <Skeleton width={72} height={26} radius={radii.pill} />
        </View>
        <Divider />
        <View style={styles.footer}>
          <Skeleton width="55%" height={12} />
        </View>
      </Card>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, height: 44 },
  texts: { flex: 1, gap: spacing.sm },
  footer: { justifyContent: 'center', height: 24 },
});
