import { z } from 'zod';

import type { Reply } from '../replies';

/** What a visitor may know about an active dot. */
export interface Doorbell {
  label: string;
  notesAllowed: boolean;
  photosAllowed: boolean;
  state: 'active';
}

export interface RingReceipt {
  eventId: string;
  noteAccepted: boolean;
  photoAccepted: boolean;
}

export interface ReplyStatus {
  reply: Reply | null;
}

export const ringBodySchema = z.object({ note: z.string().nullish() });

export const idempotencyKeySchema = z.string().min(1).max(128);
