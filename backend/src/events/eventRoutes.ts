import {
  listEventsSchema,
  markAllReadSchema,
  sendReplySchema,
  updateEventSchema,
  type EventChange,
  type EventPage,
  type RingEvent,
} from '@dingdot/contract/schemas/events';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { SEPARATE_REQUEST_LIMIT } from '../core/httpServer';
import type { ChangeRecord, EventRecord } from './eventRepository';
import type { EventService } from './eventService';

const params = z.object({ eventId: z.guid().toLowerCase() });

const photoOptions = { schema: { params }, config: SEPARATE_REQUEST_LIMIT };

function serializeEvent(event: EventRecord): RingEvent {
  return {
    id: event.id,
    token: event.token,
    dotId: event.dotId,
    ownerRef: event.ownerId,
    createdAt: event.createdAt.toISOString(),
    updatedAt: event.updatedAt.toISOString(),
    note: event.note,
    hasPhoto: event.hasPhoto,
    read: event.read,
    reply: event.reply,
    deleted: false,
  };
}

function serializeChange(change: ChangeRecord): EventChange {
  return change.deleted
    ? { id: change.id, deleted: true, updatedAt: change.updatedAt.toISOString() }
    : serializeEvent(change);
}

export const eventRoutes: FastifyPluginCallbackZod<{ eventService: EventService }> = (
  server,
  { eventService },
  done,
) => {
  server.get(
    '/events',
    { schema: { querystring: listEventsSchema } },
    async ({ ownerId, query: { since = null, limit } }): Promise<EventPage> => {
      const { changes, hasMore } = await eventService.listChanges(ownerId, since, limit);
      const nextSince = (changes.at(-1)?.updatedAt ?? since)?.toISOString() ?? null;
      return { events: changes.map(serializeChange), nextSince, hasMore };
    },
  );

  server.post(
    '/events/read',
    { schema: { body: markAllReadSchema } },
    async ({ ownerId, body: { createdBefore, dotId } }, reply) => {
      await eventService.markAllRead(ownerId, { createdUntil: createdBefore, dotId });
      return reply.status(204).send();
    },
  );

  server.patch(
    '/events/:eventId',
    { schema: { params, body: updateEventSchema } },
    async ({ ownerId, params, body }) =>
      serializeEvent(await eventService.setRead(ownerId, params.eventId, body.read)),
  );

  server.put(
    '/events/:eventId/reply',
    { schema: { params, body: sendReplySchema } },
    async ({ ownerId, params, body }) =>
      serializeEvent(await eventService.sendReply(ownerId, params.eventId, body.reply)),
  );

  server.delete('/events/:eventId', { schema: { params } }, async ({ ownerId, params }, reply) => {
    await eventService.deleteEvent(ownerId, params.eventId);
    return reply.status(204).send();
  });

  server.get('/events/:eventId/photo', photoOptions, async ({ ownerId, params }, reply) => {
    const bytes = await eventService.getPhoto(ownerId, params.eventId, 'image');
    return reply.type('image/jpeg').send(bytes);
  });

  server.get('/events/:eventId/thumbnail', photoOptions, async ({ ownerId, params }, reply) => {
    const bytes = await eventService.getPhoto(ownerId, params.eventId, 'thumbnail');
    return reply.type('image/jpeg').send(bytes);
  });

  done();
};
