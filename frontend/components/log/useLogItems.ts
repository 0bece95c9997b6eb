import { useMemo, useState } from 'react';

import { groupEventsByDay, type DayGroup } from '../../domain/dayGroups';
import type { CachedEvent } from '../../domain/events';
import { useNow } from '../../hooks/useNow';

const PAGE_SIZE = 100;

export type LogItem =
  | { type: 'day'; key: string; title: string }
  | {
      type: 'event' | 'photoEvent';
      key: string;
      event: CachedEvent;
      isFirst: boolean;
      isLast: boolean;
    };

function buildDayItems({ title, startsAt, events }: DayGroup, dayIndex: number): LogItem[] {
  // FlashList holds the first visible key in position. With a constant key at the top, a new
  // day's first ring appears in view instead of above it.
  const dayKey = dayIndex === 0 ? 'latestDay' : startsAt;
  return [
    { type: 'day', key: dayKey, title },
    ...events.map((event, index): LogItem => ({
      type: event.hasPhoto ? 'photoEvent' : 'event',
      key: event.id,
      event,
      isFirst: index === 0,
      isLast: index === events.length - 1,
    })),
  ];
}

/** Builds items only as far as the owner has scrolled, so the cost is independent of the total. */
export function useLogItems(events: CachedEvent[]) {
  const now = useNow();
  const [eventLimit, setEventLimit] = useState(PAGE_SIZE);
  const items = useMemo(
    () => groupEventsByDay(events.slice(0, eventLimit), now).flatMap(buildDayItems),
    [events, eventLimit, now],
  );
  const hasNextPage = eventLimit < events.length;

  function showNextPage() {
    if (hasNextPage) setEventLimit(eventLimit + PAGE_SIZE);
  }

  return { items, hasNextPage, showNextPage };
}
