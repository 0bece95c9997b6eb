import { REPLY_WINDOW_MS } from '@dingdot/contract/replies';
import { MINUTE_MS } from '@dingdot/contract/time';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

import type { CachedEvent } from './events';

/** Stands in for the name of a dot that another device created and this one has not synced yet. */
export const UNKNOWN_DOT_NAME = 'Your door';

export const NO_NOTE_TEXT = 'Someone was at the door';

const DAY_PATTERNS = {
  short: { currentYear: 'EEE, MMM d', otherYear: 'MMM d, yyyy' },
  long: { currentYear: 'EEEE, MMMM d', otherYear: 'MMMM d, yyyy' },
};

/** Names the calendar day of `createdAt` in the device's time zone. */
export function formatDay(createdAt: string, now: Date, length: 'short' | 'long'): string {
  const dayCount = differenceInCalendarDays(now, createdAt);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';

  const { currentYear, otherYear } = DAY_PATTERNS[length];
  return format(createdAt, isSameYear(createdAt, now) ? currentYear : otherYear);
}

/** `timePattern` is the date-fns pattern of the device's clock, to which this adds seconds. */
export function formatTimestamp(createdAt: string, timePattern: string): string {
  return format(createdAt, `EEEE, MMMM d, yyyy 'at' ${timePattern.replace('mm', 'mm:ss')}`);
}

/** Says how long the reply window of `event` stays open. */
export function formatReplyHint(event: CachedEvent, now: Date): string {
  // The device's clock can be behind the backend's.
  const elapsedMs = Math.max(0, now.getTime() - Date.parse(event.createdAt));
  const minuteCount = Math.ceil((REPLY_WINDOW_MS - elapsedMs) / MINUTE_MS);
  const duration = minuteCount === 1 ? '1 more minute' : `${minuteCount} more minutes`;
  return event.reply
    ? `Sent. You can change it for ${duration}.`
    : `You can reply for ${duration}.`;
}
