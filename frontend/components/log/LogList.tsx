import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useRef } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { UNKNOWN_DOT_NAME } from '../../domain/eventText';
import { useDotNames } from '../../hooks/useDotNames';
import { useMarkAllRead } from '../../hooks/useEventMutations';
import { useFilteredLog } from '../../hooks/useFilteredLog';
import { useRefresh } from '../../hooks/useRefresh';
import { spacing } from '../../theme/tokens';
import { NotificationsBanner } from '../status/NotificationsBanner';
import { PullToRefresh } from '../ui/PullToRefresh';
import { useTabBarClearance } from '../ui/useTabBarClearance';
import { CardSegment } from './CardSegment';
import { DayHeader } from './DayHeader';
import { EventRow } from './EventRow';
import { LogPlaceholder } from './LogPlaceholder';
import { PremiumFooter } from './PremiumFooter';
import { PurgeBanner } from './PurgeBanner';
import { useLogItems, type LogItem } from './useLogItems';

export function LogList() {
  const { status, dot, events, hasUnread } = useFilteredLog();
  const { items, hasNextPage, showNextPage } = useLogItems(events);
  const dotNames = useDotNames();
  const markAllRead = useMarkAllRead();
  const pullToRefresh = useRefresh();
  const tabBarClearance = useTabBarClearance();
  const listRef = useRef<FlashListRef<LogItem>>(null);
  useScrollToTop(listRef);

  const markAllReadAction = {
    label: 'Mark all read',
    onPress() {
      markAllRead.mutate(dot?.id);
      AccessibilityInfo.announceForAccessibility('Marked as read');
    },
  };

  function renderItem({ item, index }: ListRenderItemInfo<LogItem>) {
    if (item.type === 'day') {
      const action = index === 0 && hasUnread ? markAllReadAction : undefined;
      return <DayHeader title={item.title} action={action} />;
    }
    return (
      <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
        <EventRow event={item.event} title={dotNames.get(item.event.dotId) ?? UNKNOWN_DOT_NAME} />
      </CardSegment>
    );
  }

  return (
    <FlashList
      ref={listRef}
      aria-label="Rings"
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      onEndReached={showNextPage}
      onEndReachedThreshold={3}
      refreshControl={<PullToRefresh {...pullToRefresh} />}
      contentContainerStyle={[styles.content, { paddingBottom: tabBarClearance }]}
      ListHeaderComponent={
        <View style={styles.banners}>
          {/* An empty first child gives the first banner a gap, and takes no space without one. */}
          <View />
          <NotificationsBanner />
          <PurgeBanner />
        </View>
      }
      ListEmptyComponent={<LogPlaceholder />}
      ListFooterComponent={status === 'ready' && !hasNextPage ? <PremiumFooter /> : null}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter },
  banners: { gap: spacing.sm },
});
