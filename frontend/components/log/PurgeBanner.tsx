import { getPurgeStart } from '@dingdot/contract/tiers';
import { format } from 'date-fns/format';
import { router } from 'expo-router';

import { useEvents } from '../../hooks/useEvents';
import { useNow } from '../../hooks/useNow';
import { useSubscription } from '../../hooks/useSubscription';
import { Banner } from '../ui/Banner';

/** Warns a former subscriber for as long as an upgrade still restores every hidden ring. */
export function PurgeBanner() {
  const { downgradedAt } = useSubscription();
  const { hiddenCount } = useEvents();
  const now = useNow();
  if (downgradedAt === null || hiddenCount === 0) return null;

  const purgeStart = getPurgeStart(new Date(downgradedAt));
  if (now >= purgeStart) return null;

  return (
    <Banner
      icon="hourglass-outline"
      title="Premium has ended"
      message={`Older rings will be deleted starting ${format(purgeStart, 'EEEE, MMMM d')}.`}
      action={{ label: 'Keep them with Premium', onPress: () => router.navigate('/paywall') }}
    />
  );
}
