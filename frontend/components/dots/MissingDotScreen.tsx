import { router } from 'expo-router';

import type { LoadStatus } from '../../hooks/loadStatus';
import { radii } from '../../theme/tokens';
import { LoadFailure } from '../status/LoadFailure';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { Skeleton, SkeletonGroup } from '../ui/Skeleton';

interface Props {
  kind: 'stack' | 'modal';
  /** The status of the dot list; 'ready' means that the dot no longer exists. */
  status: LoadStatus;
}

export function MissingDotScreen({ kind, status }: Props) {
  return (
    <Screen kind={kind}>
      {status === 'loading' && (
        <SkeletonGroup label="Loading dot">
          <Skeleton height={208} radius={radii.highlightCard} />
        </SkeletonGroup>
      )}
      {status === 'failed' && <LoadFailure title="Couldn't load this dot" />}
      {status === 'ready' && (
        <EmptyState
          tone="neutral"
          title="This dot was deleted"
          message="Its stickers and codes no longer ring."
          action={{
            label: 'Go to Dots',
            variant: 'secondary',
            onPress: () => router.dismissTo('/'),
          }}
        />
      )}
    </Screen>
  );
}
