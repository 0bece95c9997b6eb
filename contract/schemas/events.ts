import { z } from 'zod';

import { MAX_EVENT_PAGE_SIZE } from '../limits';
import { REPLIES, type Reply } from '../replies';
import { dotIdSchema } from './tokens';

export interface RingEvent {
  id: string;
  token: string;
  dotId: string;
  ownerRef: string;
  createdAt: string;
  updatedAt: string;
  note: string | null;
  hasPhoto: boolean;
  read: boolean;
  reply: Reply | null;
  deleted: false;
}

/** Replaces a deleted or purged event, so that every device drops its copy. */
export interface EventTombstone {
  id: string;
  deleted: true;
  updatedAt: string;
}

export type EventChange = RingEvent | EventTombstone;

export interface EventPage {
  events: EventChange[];
  /** The `since` of the next request; null while the owner has no events. */
  nextSince: string | null;
  hasMore: boolean;
}

const timestampSchema = z.iso
  .datetime({ offset: true })
  .transform((text) => new Date(text))
  .pipe(z.date().min(new Date(0)).max(new Date('9999-12-31T00:00:00Z')));

export const listEventsSchema = z.object({
  since: timestampSchema.optional(),
  limit: z.coerce.number().int().min(1).max(MAX_EVENT_PAGE_SIZE).default(MAX_EVENT_PAGE_SIZE),
});

export const updateEventSchema = z.object({ read: z.boolean() });

/** `createdBefore` is inclusive, so a client passes the `createdAt` of its newest event. */
export const markAllReadSchema = z.object({
  createdBefore: timestampSchema,
  dotId: dotIdSchema.optional(),
});
export type MarkAllReadRequest = z.input<typeof markAllReadSchema>;

export const sendReplySchema = z.object({ reply: z.enum(REPLIES) });
