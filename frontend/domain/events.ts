import type { EventChange, MarkAllReadRequest, RingEvent } from '@dingdot/contract/schemas/events';

export type CachedEvent = Pick<
  RingEvent,
  'id' | 'dotId' | 'createdAt' | 'note' | 'hasPhoto' | 'read' | 'reply'
>;

export type ReadRequest = { eventId: string } | MarkAllReadRequest;

export interface EventCache {
  /** Newest first. */
  events: CachedEvent[];
  nextSince: string | null;
  /** Already applied to `events`, but not yet confirmed by the backend. */
  pendingReads: ReadRequest[];
}

export const EMPTY_EVENT_CACHE: EventCache = { events: [], nextSince: null, pendingReads: [] };

function convertToCachedEvent(event: RingEvent): CachedEvent {
  const { id, dotId, createdAt, note, hasPhoto, read, reply } = event;
  return { id, dotId, createdAt, note, hasPhoto, read, reply };
}

/** The backend's timestamps all have one UTC format, so their text order is their time order. */
function compareNewestFirst(left: CachedEvent, right: CachedEvent): number {
  if (left.createdAt !== right.createdAt) return left.createdAt > right.createdAt ? -1 : 1;
  return left.id > right.id ? -1 : 1;
}

/** Merges two sorted lists in linear time. */
function mergeSortedEvents(left: CachedEvent[], right: CachedEvent[]): CachedEvent[] {
  const merged: CachedEvent[] = [];
  let rightIndex = 0;
  for (const event of left) {
    let next = right[rightIndex];
    while (next && compareNewestFirst(next, event) < 0) {
      merged.push(next);
      rightIndex += 1;
      next = right[rightIndex];
    }
    merged.push(event);
  }
  return merged.concat(right.slice(rightIndex));
}

/** Applies `changes`, which are in commit order. Unchanged events keep their identity. */
export function applyEventChanges(events: CachedEvent[], changes: EventChange[]): CachedEvent[] {
  if (changes.length === 0) return events;

  const latestChanges = new Map(changes.map((change) => [change.id, change]));
  const changedEvents = [...latestChanges.values()]
    .filter((change) => !change.deleted)
    .map(convertToCachedEvent)
    .sort(compareNewestFirst);
  return mergeSortedEvents(
    events.filter(({ id }) => !latestChanges.has(id)),
    changedEvents,
  );
}

function isCoveredByRequest(event: CachedEvent, request: ReadRequest): boolean {
  if ('eventId' in request) return event.id === request.eventId;
  return (
    event.createdAt <= request.createdBefore &&
    (request.dotId === undefined || event.dotId === request.dotId)
  );
}

/** Marks the events read at once, and queues `request` for the next sync. */
export function queueReadRequest(cache: EventCache, request: ReadRequest): EventCache {
  return {
    ...cache,
    events: cache.events.map((event) =>
      !event.read && isCoveredByRequest(event, request) ? { ...event, read: true } : event,
    ),
    pendingReads: [...cache.pendingReads, request],
  };
}
