import { fireEvent, screen } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';

import { sendOwnerRequest } from '../support/backendRequests';
import { waitForIdle } from '../support/requestTracker';
import { launchOwnerApp, setUpOwner } from '../support/testApp';
import { pressButton } from '../support/userActions';

const timeZone = 'America/New_York';

beforeEach(() => getCalendars.mockReturnValue([{ timeZone, uses24hourClock: false }]));

async function turnOnQuietHours() {
  const app = await launchOwnerApp({ location: '/settings', dots: [{ name: 'Front' }] });
  await pressButton(/^Quiet hours/);
  await pressButton(/^Silence rings/, 'switch');
  return app;
}

/** Opens the row's picker, and sends the event that the native wheel sends when it stops. */
async function pickTime(label: 'Starts' | 'Ends', hour: number, minute: number) {
  await pressButton(RegExp(`^${label}`));
  const timestamp = new Date(2025, 0, 15, hour, minute).getTime();
  fireEvent(screen.getByLabelText(`${label} time`), 'change', { nativeEvent: { timestamp } });
  await waitForIdle();
}

async function fetchMuteSchedule(app) {
  return (await sendOwnerRequest(app, 'GET', '/preferences')).muteSchedule;
}

test('quiet hours are off by default, and the screen says that rings are still logged', async () => {
  await launchOwnerApp({ location: '/quiet-hours' });

  expect(screen.getByRole('switch', { name: /^Silence rings/ })).not.toBeChecked();
  expect(screen.getByText(/still logged, and delivered .* without sound/)).toBeOnTheScreen();
});

test("turning them on saves the night in the device's time zone", async () => {
  const app = await turnOnQuietHours();

  expect(await fetchMuteSchedule(app)).toEqual({ start: '22:00', end: '07:00', timeZone });
});

test('turning them off removes the schedule', async () => {
  const app = await turnOnQuietHours();

  await pressButton(/^Silence rings/, 'switch');

  expect(await fetchMuteSchedule(app)).toBeNull();
});

test('a ring during quiet hours is delivered muted', async () => {
  const app = await turnOnQuietHours();
  await app.setTime('2026-06-10T23:30:00-04:00');

  await app.ring(app.tokens[0].token);

  expect(await app.backend.listPushes()).toMatchObject([{ title: 'Front', isMuted: true }]);
});

test('saved times show in Settings', async () => {
  await turnOnQuietHours();
  await pickTime('Starts', 13, 15);
  await pickTime('Ends', 15, 0);

  await pressButton('Save');
  await pressButton('Back');

  expect(await screen.findByText('1:15 PM to 3:00 PM')).toBeOnTheScreen();
});

test('the picker opens only for the row being edited', async () => {
  await turnOnQuietHours();
  await pressButton(/^Starts/);

  await pressButton(/^Ends/);

  expect(screen.getByLabelText('Ends time')).toBeOnTheScreen();
  expect(screen.queryAllByLabelText('Starts time')).toHaveLength(0);
});

test('equal times are refused with a message', async () => {
  await turnOnQuietHours();

  await pickTime('Ends', 22, 0);

  expect(screen.getByText('Choose different start and end times')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('Cancel restores the saved times', async () => {
  await turnOnQuietHours();
  await pickTime('Starts', 20, 30);

  await pressButton('Cancel');

  expect(screen.getByRole('button', { name: 'Starts 10:00 PM' })).toBeOnTheScreen();
});

test('leaving with an unsaved time asks before it discards the change', async () => {
  await turnOnQuietHours();
  await pickTime('Starts', 20, 30);

  await pressButton('Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('leaving with an open picker and unchanged times does not ask', async () => {
  await turnOnQuietHours();
  await pressButton(/^Starts/);

  await pressButton('Back');

  expect(await screen.findByText('10:00 PM to 7:00 AM')).toBeOnTheScreen();
});

test('a failed save says so and keeps the chosen time', async () => {
  const { backend } = await turnOnQuietHours();
  await backend.addFault({ mode: 'failing', path: '/preferences', error: 'internal_error' });
  await pickTime('Starts', 20, 30);

  await pressButton('Save');

  expect(await screen.findByText("Couldn't save quiet hours")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Starts 8:30 PM' })).toBeOnTheScreen();
});

test('a device with the 24-hour clock shows 24-hour times', async () => {
  getCalendars.mockReturnValue([{ timeZone, uses24hourClock: true }]);

  await turnOnQuietHours();

  expect(screen.getByRole('button', { name: 'Starts 22:00' })).toBeOnTheScreen();
});

test('offline, the controls are disabled with the reason', async () => {
  const app = await turnOnQuietHours();

  await app.goOffline();

  expect(screen.getByText('Reconnect to change quiet hours')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: /^Silence rings/ })).toBeDisabled();
  expect(screen.getByRole('button', { name: /^Starts/ })).toBeDisabled();
});

test('a schedule that failed to load is not shown as off', async () => {
  const app = await setUpOwner();
  await app.backend.addFault({ mode: 'failing', path: '/preferences', error: 'internal_error' });

  await app.launch({ location: '/quiet-hours' });

  expect(screen.getByText("Couldn't load quiet hours")).toBeOnTheScreen();
});
