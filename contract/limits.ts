import { SECOND_MS } from './time';

/** Text lengths count grapheme clusters; see `countCharacters`. */
export const MAX_NAME_LENGTH = 40;
export const MAX_LOCATION_LENGTH = 60;
export const MAX_NOTE_LENGTH = 280;
export const PUSH_BODY_LENGTH = 80;

export const MAX_PHOTO_BYTES = 2 * 1024 * 1024;
export const MAX_PHOTO_EDGE_PX = 1600;

export const MIN_RING_INTERVAL_MS = 20 * SECOND_MS;
export const MAX_RINGS_PER_HOUR = 30;

export const MAX_EVENT_PAGE_SIZE = 500;

/** After this time, the app and the visitor's page treat the backend as unreachable. */
export const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
