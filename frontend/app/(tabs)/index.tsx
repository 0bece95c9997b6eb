import { router } from 'expo-router';

import { DotList } from '../../components/dots/DotList';
import { DotListSkeleton } from '../../components/dots/DotListSkeleton';
import { DowngradeBanner } from '../../components/dots/DowngradeBanner';
import { LoadFailure } from '../../components/status/LoadFailure';
import { NotificationsBanner } from '../../components/status/NotificationsBanner';
import { OfflineBanner } from '../../components/status/OfflineBanner';
import { OfflineTag } from '../../components/status/OfflineTag';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { TabScreen } from '../../components/ui/TabScreen';
import { useDots } from '../../hooks/useDots';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useRefresh } from '../../hooks/useRefresh';

export default function DotsScreen() {
  const { status, dots, dotLimit, canAddDot } = useDots();
  const isOffline = useIsOffline();
  const pullToRefresh = useRefresh();
  const isReady = status === 'ready';

  const addAction = {
    icon: 'add',
    isDisabled: isOffline || !isReady,
    // Unlike push, navigate opens no second screen after a double tap.
    onPress: () => router.navigate(canAddDot ? '/dots/new' : '/paywall'),
  } as const;

  return (
    <TabScreen
      title="Dots"
      pullToRefresh={pullToRefresh}
      accessory={
        <>
          <OfflineTag />
          <IconButton label="Add" {...addAction} />
        </>
      }
    >
      <NotificationsBanner />
      {isReady && <OfflineBanner title="Reconnect to add or change dots" />}
      <DowngradeBanner dots={dots} />
      {status === 'loading' && <DotListSkeleton />}
      {status === 'failed' && <LoadFailure title="Couldn't load your dots" />}
      {isReady && dots.length === 0 && (
        <EmptyState
          title="Add your first door"
          message="Give it a name, then put up a sticker or a printed code."
          action={{ label: 'Add a door', ...addAction }}
        />
      )}
      {isReady && dots.length > 0 && <DotList dots={dots} dotLimit={dotLimit} />}
    </TabScreen>
  );
}
