import { useCalendars } from 'expo-localization';

/** Returns the date-fns pattern for a time of day on the device's 12- or 24-hour clock. */
export function useTimePattern(): string {
  const [calendar] = useCalendars();
  return calendar.uses24hourClock ? 'HH:mm' : 'h:mm a';
}
