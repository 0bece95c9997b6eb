import { router } from 'expo-router';

import type { Dot } from '../../domain/dots';
import { formatDay } from '../../domain/eventText';
import { useEvents } from '../../hooks/useEvents';
import { useNow } from '../../hooks/useNow';
import { useLogFilterStore } from '../../stores/logFilter';
import { radii, sizes } from '../../theme/tokens';
import { EventRow } from '../log/EventRow';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { Skeleton, SkeletonGroup } from '../ui/Skeleton';

const RECENT_RING_COUNT = 3;

const EMPTY_ROWS = {
  neverRung: {
    icon: 'notifications-outline',
    title: 'No rings yet',
    subtitle: 'Put up the sticker or the QR code',
  },
  noRecentRings: {
    icon: 'time-outline',
    title: 'No recent rings',
    subtitle: 'New rings will appear here',
  },
  failed: {
    icon: 'cloud-offline-outline',
    title: "Couldn't load rings",
    subtitle: "They'll appear once you're connected",
  },
} as const;

export function RecentRings({ dot }: { dot: Dot }) {
  const { status, eventsByDot } = useEvents();
  const setLogFilter = useLogFilterStore((state) => state.setDotId);
  const now = useNow();
  const events = eventsByDot.get(dot.id)?.slice(0, RECENT_RING_COUNT) ?? [];
  const isNewDot = dot.lastRingAt === null && dot.status !== 'needsCode';
  const emptyRow = isNewDot ? EMPTY_ROWS.neverRung : EMPTY_ROWS.noRecentRings;

  function openLog() {
    setLogFilter(dot.id);
    router.dismissTo('/log');
  }

  return (
    <Section
      title="Recent rings"
      action={events.length > 0 ? { label: 'See all', onPress: openLog } : undefined}
    >
      {status === 'loading' ? (
        <SkeletonGroup label="Loading rings">
          <Skeleton height={sizes.row} radius={radii.card} />
        </SkeletonGroup>
      ) : (
        <RowGroup>
          {events.map((event) => (
            <EventRow
              key={event.id}
              event={event}
              title={formatDay(event.createdAt, now, 'short')}
            />
          ))}
          {events.length === 0 && (
            <Row tone="neutral" {...(status === 'failed' ? EMPTY_ROWS.failed : emptyRow)} />
          )}
        </RowGroup>
      )}
    </Section>
  );
}
