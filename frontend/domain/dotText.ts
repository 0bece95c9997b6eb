import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

/** `timePattern` is the date-fns pattern of the device's 12- or 24-hour clock. */
export function formatLastRing(lastRingAt: string | null, now: Date, timePattern: string): string {
  if (lastRingAt === null) return 'No rings yet';

  const minuteCount = differenceInMinutes(now, lastRingAt);
  if (minuteCount < 1) return 'Last ring just now';
  if (minuteCount === 1) return 'Last ring 1 minute ago';
  if (minuteCount < 60) return `Last ring ${minuteCount} minutes ago`;

  const dayCount = differenceInCalendarDays(now, lastRingAt);
  const time = format(lastRingAt, timePattern);
  if (dayCount === 0) return `Last ring today, ${time}`;
  if (dayCount === 1) return `Last ring yesterday, ${time}`;
  if (dayCount < 7) return `Last ring ${format(lastRingAt, 'EEEE')}, ${time}`;
  return `Last ring ${format(lastRingAt, isSameYear(lastRingAt, now) ? 'MMMM d' : 'MMMM d, yyyy')}`;
}

/** Drops the scheme and hides the middle of the token, so that a screenshot cannot ring. */
export function maskRingUrl(ringUrl: string): string {
  return ringUrl.replace(/^https?:\/\//, '').replace(/([^/]{4})[^/]*([^/]{4})$/, '$1••••$2');
}

/** Returns "A", "A and B" or "A, B and C". */
export function joinNames(names: string[]): string {
  return [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' and ');
}
