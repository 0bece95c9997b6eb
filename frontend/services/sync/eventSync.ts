import type { EventChange, EventPage } from '@dingdot/contract/schemas/events';

import { applyEventChanges, type EventCache, type ReadRequest } from '../../domain/events';
import { ignoreFailure } from '../api/apiError';
import type { OwnerApi } from '../api/ownerApi';

async function sendReadRequest(ownerApi: OwnerApi, request: ReadRequest): Promise<void> {
  if ('eventId' in request)
    await ignoreFailure('notFound', ownerApi.markEventRead(request.eventId));
  else await ownerApi.markAllEventsRead(request);
}

/** Sends the queued reads, then applies the backend's changes. Returns `cache` if there are none. */
export async function syncEvents(
  ownerApi: OwnerApi,
  cache: EventCache,
  signal: AbortSignal,
): Promise<EventCache> {
  for (const request of cache.pendingReads) await sendReadRequest(ownerApi, request);

  const changes: EventChange[] = [];
  let nextSince = cache.nextSince;
  let page: EventPage;
  do {
    page = await ownerApi.listEventChanges(nextSince, signal);
    changes.push(...page.events);
    nextSince = page.nextSince ?? nextSince;
  } while (page.hasMore);

  if (changes.length === 0 && cache.pendingReads.length === 0) return cache;
  return { events: applyEventChanges(cache.events, changes), nextSince, pendingReads: [] };
}
