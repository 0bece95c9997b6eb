import { FREE_HISTORY_DAYS } from '@dingdot/contract/tiers';

import { useEvents } from '../../hooks/useEvents';
import { useFilteredLog } from '../../hooks/useFilteredLog';
import { useLogFilterStore } from '../../stores/logFilter';
import { LoadFailure } from '../status/LoadFailure';
import { EmptyState } from '../ui/EmptyState';
import { LogSkeleton } from './LogSkeleton';

function getEmptyMessage(dotName: string | undefined, hasHiddenEvents: boolean): string {
  const period = hasHiddenEvents ? ` in the last ${FREE_HISTORY_DAYS} days` : '';
  if (dotName !== undefined) return `Nobody has rung at “${dotName}”${period}.`;
  if (hasHiddenEvents) return `Nobody has rung${period}.`;
  return 'When a visitor taps your sticker or scans your code, the ring shows up here.';
}

/** Fills the Log while it has no rows. */
export function LogPlaceholder() {
  const { status, dot } = useFilteredLog();
  const { hiddenCount } = useEvents();
  const setDotId = useLogFilterStore((state) => state.setDotId);

  if (status === 'loading') return <LogSkeleton />;
  if (status === 'failed') return <LoadFailure title="Couldn't load your rings" />;
  return (
    <EmptyState
      icon="notifications-outline"
      title="No rings yet"
      message={getEmptyMessage(dot?.name, hiddenCount > 0)}
      action={
        dot && { label: 'Show all dots', variant: 'secondary', onPress: () => setDotId(null) }
      }
    />
  );
}
