import type { MuteSchedule } from '@dingdot/contract/schemas/owners';
import { format } from 'date-fns/format';

/** Both times have the form HH:MM. The window excludes `end`, and can cross midnight. */
export type QuietHours = Pick<MuteSchedule, 'start' | 'end'>;

export const DEFAULT_QUIET_HOURS: QuietHours = { start: '22:00', end: '07:00' };
export const MINUTES_PER_DAY = 24 * 60;

function parseMinutes(timeOfDay: string): number {
  return Number(timeOfDay.slice(0, 2)) * 60 + Number(timeOfDay.slice(3));
}

/** Uses a fixed day without a daylight saving change, on which each local time exists once. */
export function convertToDate(timeOfDay: string): Date {
  return new Date(2025, 0, 15, 0, parseMinutes(timeOfDay));
}

export function convertToTimeOfDay(date: Date): string {
  return format(date, 'HH:mm');
}

export function formatTimeOfDay(timeOfDay: string, timePattern: string): string {
  return format(convertToDate(timeOfDay), timePattern);
}

export function formatQuietHours({ start, end }: QuietHours, timePattern: string): string {
  return `${formatTimeOfDay(start, timePattern)} to ${formatTimeOfDay(end, timePattern)}`;
}

/** Returns the muted parts of a day in minutes since midnight: two if the window crosses it. */
export function getMutedRanges({ start, end }: QuietHours) {
  const startMinute = parseMinutes(start);
  const endMinute = parseMinutes(end);
  if (startMinute <= endMinute) return [{ startMinute, endMinute }];
  return [
    { startMinute: 0, endMinute },
    { startMinute, endMinute: MINUTES_PER_DAY },
  ];
}
