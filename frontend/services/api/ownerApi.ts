import type { Reply } from '@dingdot/contract/replies';
import type { EventPage, MarkAllReadRequest, RingEvent } from '@dingdot/contract/schemas/events';
import type { Preferences } from '@dingdot/contract/schemas/owners';
import type { SignedPurchase, Subscription } from '@dingdot/contract/schemas/subscription';
import type {
  CreateTokenRequest,
  Token,
  TokenList,
  UpdateTokenRequest,
} from '@dingdot/contract/schemas/tokens';

import type { PushRegistry } from '../ports';
import type { SendRequest } from './httpClient';

/** An event id can come from a deep link, so it is escaped. */
export function getEventPath(eventId: string): string {
  return `/events/${encodeURIComponent(eventId)}`;
}

/** The routes that need an owner token, which `send` must add. */
export function createOwnerApi(send: SendRequest) {
  const pushRegistry: PushRegistry = {
    register: (data) => send({ method: 'POST', url: '/devices', data }),
    unregister: (deviceToken) =>
      send({ method: 'POST', url: '/devices/unregister', data: { deviceToken } }),
  };

  return {
    pushRegistry,
    deleteOwner: () => send({ method: 'DELETE', url: '/owners/me' }),

    getSubscription: (signal?: AbortSignal) => send<Subscription>({ url: '/subscription', signal }),
    submitPurchase: (data: SignedPurchase) =>
      send<Subscription>({ method: 'PUT', url: '/subscription', data }),

    getPreferences: (signal: AbortSignal) => send<Preferences>({ url: '/preferences', signal }),
    savePreferences: (data: Preferences) =>
      send<Preferences>({ method: 'PUT', url: '/preferences', data }),

    listTokens: async (signal?: AbortSignal) =>
      (await send<TokenList>({ url: '/tokens', signal })).tokens,
    createToken: (data: CreateTokenRequest) =>
      send<Token>({ method: 'POST', url: '/tokens', data }),
    updateToken: (token: string, data: UpdateTokenRequest) =>
      send<Token>({ method: 'PATCH', url: `/tokens/${token}`, data }),
    rotateToken: (token: string) =>
      send<Token>({ method: 'POST', url: `/tokens/${token}/rotate`, data: {} }),
    deleteDot: (dotId: string) => send({ method: 'DELETE', url: `/dots/${dotId}` }),

    listEventChanges: (since: string | null, signal: AbortSignal) =>
      send<EventPage>({ url: '/events', params: { since }, signal }),
    markEventRead: (eventId: string) =>
      send({ method: 'PATCH', url: getEventPath(eventId), data: { read: true } }),
    markAllEventsRead: (data: MarkAllReadRequest) =>
      send({ method: 'POST', url: '/events/read', data }),
    sendReply: (eventId: string, reply: Reply) =>
      send<RingEvent>({ method: 'PUT', url: `${getEventPath(eventId)}/reply`, data: { reply } }),
    deleteEvent: (eventId: string) => send({ method: 'DELETE', url: getEventPath(eventId) }),
  };
}

export type OwnerApi = ReturnType<typeof createOwnerApi>;
