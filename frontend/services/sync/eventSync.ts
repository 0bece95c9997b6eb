import type { EventChange, EventPage } from '@dingdot/contract/schemas/events';

import { applyEventChanges, type EventCache, type ReadRequest } from '../../domain/events';
import { ignoreFailure } from '../api/apiError';
import type { OwnerApi } from '../api/ownerApi';

async function sendReadRequest(ownerApi: OwnerApi, request: ReadRequest): Promise<void> {
  if ('eventId' in request) {
    await ignoreFailure('notFound', ownerApi.markEventRead(request.eventId));
  } else {
    await ownerApi.markAllEventsRead(request);
  }
}

/** The pages of changes that were received after the cursor `since`, and are not cached yet. */
interface Download {
  since: string | null;
  nextSince: string | null;
  changes: EventChange[];
}

export function createEventSync(ownerApi: OwnerApi) {
  // It outlives a sync that fails or is restarted, so the next sync of a long log resumes it.
  let unfinishedDownload: Download | null = null;

  async function downloadChanges(since: string | null, signal: AbortSignal): Promise<Download> {
    const download: Download =
      unfinishedDownload?.since === since
        ? unfinishedDownload
        : { since, nextSince: since, changes: [] };
    unfinishedDownload = download;

    let page: EventPage;
    do {
      page = await ownerApi.listEventChanges(download.nextSince, signal);
      download.changes.push(...page.events);
      download.nextSince = page.nextSince ?? download.nextSince;
    } while (page.hasMore);

    unfinishedDownload = null;
    return download;
  }

  /** Sends the queued reads, then applies the backend's changes. Returns `cache` if none exist. */
  async function syncEvents(cache: EventCache, signal: AbortSignal): Promise<EventCache> {
    for (const request of cache.pendingReads) await sendReadRequest(ownerApi, request);
    const { changes, nextSince } = await downloadChanges(cache.nextSince, signal);

    if (changes.length === 0 && cache.pendingReads.length === 0) return cache;
    return { events: applyEventChanges(cache.events, changes), nextSince, pendingReads: [] };
  }

  function discardDownload(): void {
    unfinishedDownload = null;
  }

  return { syncEvents, discardDownload };
}
