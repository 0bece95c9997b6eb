import type { Reply } from '@dingdot/contract/replies';
import type { EventPage, RingEvent } from '@dingdot/contract/schemas/events';
import type { UpdateTokenRequest } from '@dingdot/contract/schemas/tokens';
import type { APIRequestContext } from '@playwright/test';

/** The owner's side of the API, for the dot with `token`. */
export function createOwnerClient(
  request: APIRequestContext,
  { ringUrl, token, ownerToken }: { ringUrl: string; token: string; ownerToken: string },
) {
  function sendRequest(method: string, path: string, data?: object) {
    return request.fetch(new URL(path, ringUrl).href, {
      method,
      data,
      headers: { authorization: `Bearer ${ownerToken}` },
      failOnStatusCode: true,
    });
  }

  async function listEvents() {
    const page: EventPage = await (await sendRequest('GET', '/events')).json();
    return (page.events as RingEvent[]).sort((a, b) => a.createdAt.localeCompare(b.createdAt));
  }

  return {
    /** Oldest first. */
    listEvents,
    updateDot: (changes: UpdateTokenRequest) => sendRequest('PATCH', `/tokens/${token}`, changes),

    async replyToFirstRing(reply: Reply) {
      const [event] = await listEvents();
      await sendRequest('PUT', `/events/${event.id}/reply`, { reply });
    },

    async getFirstPhoto() {
      const [event] = await listEvents();
      return (await sendRequest('GET', `/events/${event.id}/photo`)).body();
    },
  };
}
