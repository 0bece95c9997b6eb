import type { CachedEvent } from './events';

export interface EventSummary {
  /** The events that the tier shows, newest first. */
  events: CachedEvent[];
  /** The number of stored events that are older than the tier's cutoff. */
  hiddenCount: number;
  eventsByDot: Map<string, CachedEvent[]>;
  unreadCount: number;
  unreadCountByDot: Map<string, number>;
  /** Covers hidden events too. */
  lastRingAtByDot: Map<string, string>;
}

/** Counts the events that are no older than `cutoff`, by binary search. */
export function countVisibleEvents(events: CachedEvent[], cutoff: Date | null): number {
  if (cutoff === null) return events.length;

  const cutoffText = cutoff.toISOString();
  let low = 0;
  let high = events.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const event = events[middle];
    if (event && event.createdAt >= cutoffText) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function findLastRingTimes(events: CachedEvent[]): Map<string, string> {
  const lastRingAtByDot = new Map<string, string>();
  for (const { dotId, createdAt } of events) {
    if (!lastRingAtByDot.has(dotId)) lastRingAtByDot.set(dotId, createdAt);
  }
  return lastRingAtByDot;
}

export function summarizeEvents(storedEvents: CachedEvent[], visibleCount: number): EventSummary {
  const events = storedEvents.slice(0, visibleCount);
  const eventsByDot = new Map<string, CachedEvent[]>();
  const unreadCountByDot = new Map<string, number>();
  let unreadCount = 0;

  for (const event of events) {
    const dotEvents = eventsByDot.get(event.dotId);
    if (dotEvents) dotEvents.push(event);
    else eventsByDot.set(event.dotId, [event]);

    if (!event.read) {
      unreadCount += 1;
      unreadCountByDot.set(event.dotId, (unreadCountByDot.get(event.dotId) ?? 0) + 1);
    }
  }

  return {
    events,
    hiddenCount: storedEvents.length - visibleCount,
    eventsByDot,
    unreadCount,
    unreadCountByDot,
    lastRingAtByDot: findLastRingTimes(storedEvents),
  };
}
