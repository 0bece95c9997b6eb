import { DAY_MS, HOUR_MS, MINUTE_MS } from '@dingdot/contract/time';

import type { DotArrangement } from './arrangeOwner';

/** Valid on the free tier, where its two oldest rings are hidden. */
export const FREE_FRONT_DOOR = {
  name: 'Front door',
  locationLabel: 'Street entrance',
  events: [
    { ageMs: 3 * MINUTE_MS, note: 'Parcel, left it on the mat' },
    { ageMs: 99 * MINUTE_MS },
    {
      ageMs: 21 * HOUR_MS + 54 * MINUTE_MS,
      note: 'Here about the boiler, back at two if you are out',
      read: true,
    },
    { ageMs: DAY_MS + 26 * MINUTE_MS, note: 'Groceries', read: true, reply: 'on_my_way' },
    { ageMs: 8 * DAY_MS + 3 * HOUR_MS, note: 'Meter reading', read: true },
    { ageMs: 11 * DAY_MS + 17 * HOUR_MS, read: true },
  ],
} satisfies DotArrangement;

export const PREMIUM_DOTS: DotArrangement[] = [
  {
    ...FREE_FRONT_DOOR,
    acceptPhotos: true,
    tokenVersion: 2,
    events: [
      { ageMs: 3 * MINUTE_MS, note: 'Parcel, left it on the mat', photo: 'parcel' },
      ...FREE_FRONT_DOOR.events.slice(1),
      {
        ageMs: 2 * DAY_MS + 19 * HOUR_MS,
        note: 'Flowers for you. Happy birthday!',
        photo: 'flowers',
        read: true,
        reply: 'leave_at_door',
      },
    ],
  },
  {
    name: 'Studio',
    locationLabel: 'Second floor, left',
    acceptPhotos: true,
    events: [
      { ageMs: 17 * HOUR_MS + 36 * MINUTE_MS, note: 'Here for the portrait session', read: true },
      {
        ageMs: 3 * DAY_MS + 22 * HOUR_MS,
        note: 'Your bike is fixed, it is by the door',
        photo: 'bicycle',
        read: true,
      },
      { ageMs: 33 * DAY_MS + 20 * HOUR_MS, note: 'Picking up the frames', read: true },
    ],
  },
  { name: 'Garden gate', locationLabel: 'Side alley', status: 'paused' },
];
