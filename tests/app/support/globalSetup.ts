import { startBackendHost } from '@dingdot/dev/backend/host/hostProcess';

export default async function setUpAppTests() {
  // Workers inherit the time zone. This one is not UTC and has daylight saving time.
  process.env.TZ = 'America/New_York';
  await startBackendHost();
}
