import { MAX_RINGS_PER_HOUR, MIN_RING_INTERVAL_MS } from '@dingdot/contract/limits';
import { HOUR_MS } from '@dingdot/contract/time';

/** Returns the time until a token may ring again, or 0. `ringTimes` ascends. */
export function getRetryAfterMs(ringTimes: Date[], now: Date): number {
  const intervalEnd = (ringTimes.at(-1)?.getTime() ?? -Infinity) + MIN_RING_INTERVAL_MS;
  const windowEnd = (ringTimes.at(-MAX_RINGS_PER_HOUR)?.getTime() ?? -Infinity) + HOUR_MS;
  return Math.max(0, intervalEnd - now.getTime(), windowEnd - now.getTime());
}

/** Returns the ring times that still count after a ring at `now`. */
export function appendRingTime(ringTimes: Date[], now: Date): Date[] {
  return [...ringTimes.filter((time) => now.getTime() - time.getTime() < HOUR_MS), now];
}
