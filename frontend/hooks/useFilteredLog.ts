import type { CachedEvent } from '../domain/events';
import { useLogFilterStore } from '../stores/logFilter';
import { useDots } from './useDots';
import { useEvents } from './useEvents';

const NO_EVENTS: CachedEvent[] = [];

/** Applies the Log's filter. `dot` is undefined for all dots, also once the selected one is deleted. */
export function useFilteredLog() {
  const log = useEvents();
  const { status: dotsStatus, dots } = useDots();
  const selectedDotId = useLogFilterStore((state) => state.dotId);
  const dot = dots.find(({ id }) => id === selectedDotId);

  // A row needs its dot's name, so the events wait for the dots.
  const status = dotsStatus === 'loading' ? 'loading' : log.status;
  const events = dot ? log.eventsByDot.get(dot.id) : log.events;
  return {
    status,
    dot,
    events: status === 'ready' && events ? events : NO_EVENTS,
    hasUnread: dot ? log.unreadCountByDot.has(dot.id) : log.unreadCount > 0,
  };
}
