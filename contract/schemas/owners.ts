import { z } from 'zod';

import { APNS_ENVIRONMENTS } from '../push';

export interface OwnerRegistration {
  ownerToken: string;
}

const deviceTokenSchema = z
  .string()
  .regex(/^([0-9a-f]{2}){1,200}$/i, 'must be 1 to 200 bytes in hexadecimal')
  .toLowerCase();

export const registerDeviceSchema = z.object({
  deviceToken: deviceTokenSchema,
  environment: z.enum(APNS_ENVIRONMENTS),
});
export type DeviceRegistration = z.infer<typeof registerDeviceSchema>;

export const unregisterDeviceSchema = z.object({ deviceToken: deviceTokenSchema });

const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'must have the form HH:MM');

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

const muteScheduleSchema = z
  .object({
    start: timeOfDaySchema,
    end: timeOfDaySchema,
    timeZone: z.string().max(64).refine(isTimeZone, 'must be an IANA time zone'),
  })
  .refine(({ start, end }) => start !== end, { path: ['end'], error: 'must differ from start' });
export type MuteSchedule = z.infer<typeof muteScheduleSchema>;

export const preferencesSchema = z.object({ muteSchedule: muteScheduleSchema.nullable() });
export type Preferences = z.infer<typeof preferencesSchema>;
