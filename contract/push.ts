/** The notification category that carries the reply actions. */
export const RING_CATEGORY = 'ring';

/** The sound file that the app bundles and the push payload names. */
export const RING_SOUND_FILE = 'chime.wav';

export const APNS_ENVIRONMENTS = ['sandbox', 'production'] as const;
export type ApnsEnvironment = (typeof APNS_ENVIRONMENTS)[number];

/** The custom data of a ring's push. */
export interface RingPushData {
  eventId: string;
  dotId: string;
}
