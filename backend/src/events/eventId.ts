import { v7 as generateUuidV7, validate, version } from 'uuid';

/** Returns a version 7 UUID: `createdAt` in milliseconds, followed by 74 random bits. */
export function generateEventId(createdAt: Date): string {
  return generateUuidV7({ msecs: createdAt.getTime() });
}

/** Returns the creation time that `eventId` encodes, or null if it is not an event id. */
export function getEventIdTime(eventId: string): Date | null {
  if (!validate(eventId) || version(eventId) !== 7) return null;
  return new Date(parseInt(eventId.replace('-', '').slice(0, 12), 16));
}
