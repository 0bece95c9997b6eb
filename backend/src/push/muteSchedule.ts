import type { MuteSchedule } from '@dingdot/contract/schemas/owners';

/** Creating a formatter is slow. Keys are lowercase, because zone names ignore case. */
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

/** Returns the wall-clock time in `timeZone` as HH:MM. */
function formatTimeOfDay(date: Date, timeZone: string): string {
  const key = timeZone.toLowerCase();
  const formatter =
    formattersByTimeZone.get(key) ??
    new Intl.DateTimeFormat('en-GB', { timeZone, timeStyle: 'short', hourCycle: 'h23' });
  formattersByTimeZone.set(key, formatter);
  return formatter.format(date);
}

/** The window includes its start, excludes its end, and may cross midnight. */
export function isMutedAt(schedule: MuteSchedule | null, date: Date): boolean {
  if (!schedule) return false;
  const { start, end, timeZone } = schedule;
  const time = formatTimeOfDay(date, timeZone);
  return start < end ? time >= start && time < end : time >= start || time < end;
}
