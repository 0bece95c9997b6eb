import { startOfDay } from 'date-fns/startOfDay';

import type { CachedEvent } from './events';
import { formatDay } from './eventText';

export interface DayGroup {
  title: string;
  /** The ISO time of the day's local midnight. */
  startsAt: string;
  events: CachedEvent[];
}

/**
 * Groups `events`, which are newest first, by calendar day in the device's time zone.
 * It parses dates once per day: ISO times in UTC compare correctly as text.
 */
export function groupEventsByDay(events: CachedEvent[], now: Date): DayGroup[] {
  const groups: DayGroup[] = [];
  for (const event of events) {
    const group = groups.at(-1);
    if (group && event.createdAt >= group.startsAt) {
      group.events.push(event);
    } else {
      groups.push({
        title: formatDay(event.createdAt, now, 'long'),
        startsAt: startOfDay(event.createdAt).toISOString(),
        events: [event],
      });
    }
  }
  return groups;
}
