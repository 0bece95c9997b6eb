/** Returns `now`, or 1 ms after `previous` if the clock has not passed it. */
export function getNextTimestamp(previous: Date | null, now: Date): Date {
  return previous && previous >= now ? new Date(previous.getTime() + 1) : now;
}
