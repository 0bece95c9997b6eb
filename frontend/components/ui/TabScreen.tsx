import { useScrollToTop } from 'expo-router';
import { useRef, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../theme/ThemeProvider';
import { sizes, spacing } from '../../theme/tokens';
import { PullToRefresh, type Refresh } from './PullToRefresh';
import { Text } from './Text';
import { useTabBarClearance } from './useTabBarClearance';

interface Props extends PropsWithChildren {
  title: string;
  accessory?: ReactNode;
  pullToRefresh?: Refresh;
  /** False for a screen with its own list, which then applies the gutter and the clearance. */
  isScrollable?: boolean;
}

export function TabScreen({
  title,
  accessory,
  pullToRefresh,
  isScrollable = true,
  children,
}: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const tabBarClearance = useTabBarClearance();
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        <Text role="heading" variant="largeTitle" style={styles.title}>
          {title}
        </Text>
        {accessory}
      </View>
      {isScrollable ? (
        <ScrollView
          ref={scrollViewRef}
          refreshControl={pullToRefresh && <PullToRefresh {...pullToRefresh} />}
          contentContainerStyle={[styles.content, { paddingBottom: tabBarClearance }]}
        >
          {children}
        </ScrollView>
      ) : (
        children
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget + 2 * spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
  title: { flexGrow: 1, paddingStart: spacing.xs },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.gutter,
  },
}));
