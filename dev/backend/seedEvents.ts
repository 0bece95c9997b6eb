import type { Store } from '@dingdot/backend/core/store';
import { buildNewRing } from '@dingdot/backend/rings/newRing';
import { createPhotoProcessor } from '@dingdot/backend/rings/photoProcessor';
import { DAY_MS, MINUTE_MS, type Clock } from '@dingdot/contract/time';
import type { z } from 'zod';

import type { eventSeedSchema } from './controlSchemas';
import type { SamplePhotos } from './samplePhotos';

type EventSeed = z.output<typeof eventSeedSchema>;

export interface EventSeedDependencies {
  store: Store;
  clock: Clock;
  photos: SamplePhotos;
}

const GENERATED_HISTORY_MS = 500 * DAY_MS;
const GENERATED_NOTES = [
  'Delivery',
  undefined,
  'Here to pick up an order',
  'Two boxes, need a signature',
  undefined,
  'Are you open?',
  'Here for my appointment',
];

/** Returns `count` read events, evenly spread over the past, oldest first. */
export function generateEventSeeds(count: number): EventSeed[] {
  return Array.from({ length: count }, (_, index) => ({
    ageMs: Math.round((GENERATED_HISTORY_MS * (count - index)) / count) - (index % 47) * MINUTE_MS,
    note: GENERATED_NOTES[index % GENERATED_NOTES.length],
    read: true,
  }));
}

/** Stores a past ring, which sends no push and uses no rate limit. Resolves with the event id. */
export async function seedEvent(
  { store, clock, photos }: EventSeedDependencies,
  token: string,
  { ageMs, note, photo, read, reply }: EventSeed,
): Promise<string> {
  const context = await store.rings.findContext({ token });
  if (!context) throw new Error(`Unknown token "${token}"`);

  const processedPhoto = photo && (await createPhotoProcessor().processPhoto(photos[photo]));
  const createdAt = new Date(clock.now().getTime() - ageMs);
  const ring = buildNewRing(context, { token, note, hasPhoto: false }, createdAt);
  const event = { ...ring.event, hasPhoto: Boolean(processedPhoto), read, reply: reply ?? null };
  // The retry job must not find the push between its insertion and its deletion.
  const push = { ...ring.push, dueAt: new Date(clock.now().getTime() + DAY_MS) };

  if (!(await store.rings.insertIfUnchanged({ ...ring, event, push, recentRingTimes: [] }))) {
    throw new Error(`The owner of token "${token}" changed during seeding`);
  }
  await store.pushes.delete(push.id);
  if (processedPhoto) await store.events.insertPhoto(event.id, processedPhoto);
  return event.id;
}
