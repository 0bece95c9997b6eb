import { HOUR_MS, MINUTE_MS } from '@dingdot/contract/time';
import type { DotArrangement } from '@dingdot/dev/scenarios/arrangeOwner';

import { LONGEST_DOT } from './dotScreens';

const LONGEST_NOTE =
  'Hello, this is the courier again. Nobody answered at the front, so I took the two large boxes ' +
  'to your neighbor at number 14, who is home until six this evening. The small one needs your ' +
  'signature, so I will try again tomorrow between nine and noon. Sorry for the trouble! 📦📦';

/** A dot whose name and notes are near their limits, for a Premium owner. */
export const LONG_CONTENT_DOT: DotArrangement = {
  ...LONGEST_DOT,
  acceptPhotos: true,
  events: [
    { ageMs: 2 * MINUTE_MS, note: LONGEST_NOTE, photo: 'bicycle' },
    {
      ageMs: HOUR_MS,
      note: 'W'.repeat(280),
      photo: 'parcel',
      read: true,
      reply: 'owner_unavailable',
    },
    { ageMs: 2 * HOUR_MS, note: 'مرحبا، تركت الطرد عند الباب', read: true },
  ],
};
