import { isReplyWindowOpen } from '@dingdot/contract/replies';
import type { Doorbell, ReplyStatus, RingReceipt } from '@dingdot/contract/schemas/rings';
import type { Clock } from '@dingdot/contract/time';

import { ApiError, RateLimitError } from '../core/apiError';
import { ignoreMissingOwner, type Store } from '../core/store';
import { getEventIdTime } from '../events/eventId';
import type { Photo } from '../events/eventRepository';
import type { PushOutbox } from '../push/pushOutbox';
import { isWellFormedToken } from '../tokens/tokenFormat';
import { buildNewRing } from './newRing';
import type { PhotoProcessor } from './photoProcessor';
import { getRetryAfterMs } from './rateLimit';
import type { NewRing, RingContext, RingKey, RingRepository } from './ringRepository';

export const MAX_NOTE_BYTES = 64 * 1024;

export interface RingRequest extends RingKey {
  note?: string | null;
  photo?: Buffer;
}

interface Dependencies {
  store: Store;
  outbox: PushOutbox;
  photoProcessor: PhotoProcessor;
  clock: Clock;
}

async function findContext(rings: RingRepository, key: RingKey): Promise<RingContext | null> {
  return isWellFormedToken(key.token) ? rings.findContext(key) : null;
}

export function createRingService({ store, outbox, photoProcessor, clock }: Dependencies) {
  /** Resolves with the context of a replay or of an acceptable ring; rejects any other. */
  async function checkRing(rings: RingRepository, key: RingKey): Promise<RingContext> {
    const context = await findContext(rings, key);
    if (context?.previousReceipt) return context;
    if (!context?.active) throw new ApiError('not_active');

    const retryAfterMs = getRetryAfterMs(context.recentRingTimes, clock.now());
    if (retryAfterMs > 0) throw new RateLimitError(retryAfterMs);
    return context;
  }

  function acknowledgeRing({ event, push }: NewRing, context: RingContext): RingReceipt {
    outbox.startDelivery(push, context);
    return { eventId: event.id, noteAccepted: event.note !== null, photoAccepted: event.hasPhoto };
  }

  async function ringUnderLock(ownerId: string, request: RingRequest, photo: Photo | null) {
    const result = await store
      .withOwnerLock(ownerId, async ({ rings, events }) => {
        const context = await checkRing(rings, request);
        if (context.previousReceipt) return { receipt: context.previousReceipt };

        const ring = buildNewRing(context, { hasPhoto: photo !== null, ...request }, clock.now());
        if (!(await rings.insertIfUnchanged(ring))) {
          throw new Error('insertIfUnchanged found a changed revision under the owner lock');
        }
        if (photo && ring.event.hasPhoto) await events.insertPhoto(ring.event.id, photo);
        return { ring, context };
      })
      .catch(ignoreMissingOwner);

    if (!result) throw new ApiError('not_active');
    return result.receipt ?? acknowledgeRing(result.ring, result.context);
  }

  return {
    async getDoorbell(token: string): Promise<Doorbell> {
      const context = await findContext(store.rings, { token });
      if (!context?.active) throw new ApiError('not_active');
      const { label, notesAllowed, photosAllowed } = context;
      return { label, notesAllowed, photosAllowed, state: 'active' };
    },

    async acceptsPhotos(token: string): Promise<boolean> {
      const context = await findContext(store.rings, { token });
      return context !== null && context.active && context.photosAllowed;
    },

    async ring(request: RingRequest): Promise<RingReceipt> {
      if (Buffer.byteLength(request.note ?? '') > MAX_NOTE_BYTES) {
        throw new ApiError('payload_too_large', `note: exceeds ${MAX_NOTE_BYTES} bytes`);
      }
      const context = await checkRing(store.rings, request);
      if (context.previousReceipt) return context.previousReceipt;

      if (request.photo && context.photosAllowed) {
        const photo = await photoProcessor.processPhoto(request.photo);
        return ringUnderLock(context.ownerId, request, photo);
      }

      // The optimistic write shares a commit with concurrent rings of other owners. It fails if
      // anything of this owner changed since the check, which is then repeated under the lock.
      const ring = buildNewRing(context, { hasPhoto: false, ...request }, clock.now());
      return (await store.rings.insertIfUnchanged(ring))
        ? acknowledgeRing(ring, context)
        : ringUnderLock(context.ownerId, request, null);
    },

    async getReplyStatus(token: string, eventId: string): Promise<ReplyStatus> {
      // The time comes from the id, so that a deleted event looks like one without a reply.
      // Otherwise the visitor would learn that the owner has seen the ring.
      const createdAt = getEventIdTime(eventId);
      if (!createdAt || !isReplyWindowOpen(createdAt, clock.now())) throw new ApiError('not_found');

      const event = await store.events.find(eventId);
      return { reply: event?.token === token ? event.reply : null };
    },
  };
}

export type RingService = ReturnType<typeof createRingService>;
