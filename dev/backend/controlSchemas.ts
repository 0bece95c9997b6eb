import { ERROR_STATUSES, type ErrorCode } from '@dingdot/contract/errors';
import { REPLIES } from '@dingdot/contract/replies';
import type { RingEvent } from '@dingdot/contract/schemas/events';
import { signedPurchaseSchema } from '@dingdot/contract/schemas/subscription';
import type { Token } from '@dingdot/contract/schemas/tokens';
import { z } from 'zod';

export const samplePhotoSchema = z.enum(['parcel', 'flowers', 'bicycle']);
export type SamplePhoto = z.infer<typeof samplePhotoSchema>;

export const eventSeedSchema = z.object({
  /** The time from the ring to the backend's current time. */
  ageMs: z.number().default(0),
  note: z.string().optional(),
  photo: samplePhotoSchema.optional(),
  read: z.boolean().default(false),
  reply: z.enum(REPLIES).optional(),
});

export const dotSeedSchema = z.object({
  id: z.guid().optional(),
  name: z.string(),
  status: z.enum(['active', 'paused']).default('active'),
  acceptNotes: z.boolean().default(true),
  acceptPhotos: z.boolean().default(false),
  tokenVersion: z.int().min(1).default(1),
  events: z.array(eventSeedSchema).default([]),
  /** Adds this many read events, spread over the past. */
  generatedEventCount: z.int().min(0).default(0),
});
export type DotSeed = z.input<typeof dotSeedSchema>;

export const ownerSeedSchema = z.object({
  purchase: signedPurchaseSchema.nullish(),
  /** Oldest first. */
  dots: z.array(dotSeedSchema).default([]),
});
export type OwnerSeed = z.input<typeof ownerSeedSchema>;

export interface SeededOwner {
  ownerToken: string;
  /** One per dot, in the order of the seed. */
  tokens: Token[];
  /** In the order of the seed, without the generated events. */
  events: RingEvent[];
}

export const faultSchema = z.object({
  /** 'responseLost' handles the request and then drops the connection. */
  mode: z.enum(['unreachable', 'failing', 'hanging', 'responseLost']),
  method: z.string().optional(),
  /** A regular expression that the request's URL must contain. */
  path: z.string().default(''),
  /** The number of requests to affect; by default all. */
  count: z.int().min(1).optional(),
  /** The response in the mode 'failing'. */
  error: z.enum(Object.keys(ERROR_STATUSES) as ErrorCode[]).default('unavailable'),
});
export type Fault = z.input<typeof faultSchema>;

export interface DevBackendStatus {
  /** Changes when the stored data is lost, which a restart does to the in-memory store. */
  storageId: string;
  faultModes: Fault['mode'][];
}
