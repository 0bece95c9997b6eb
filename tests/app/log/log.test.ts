import { DAY_MS, HOUR_MS, MINUTE_MS } from '@dingdot/contract/time';
import { APP_SETTINGS_URL } from '@dingdot/dev/fakes/fakeSystemSettings';
import { act, screen } from '@testing-library/react-native';
import axios from 'axios';

import { waitForIdle } from '../support/requestTracker';
import { launchOwnerApp, setUpOwner } from '../support/testApp';
import { pressButton } from '../support/userActions';
import { getRowLabels } from './logFixtures';

const PARCEL_DOT = { name: 'Front', events: [{ ageMs: 3 * MINUTE_MS, note: 'Parcel' }] };

function launchLog(events, tier?) {
  const dots = [{ name: 'Front', acceptPhotos: tier === 'premium', events }];
  return launchOwnerApp({ location: '/log', tier, dots });
}

describe('Log', () => {
  test('shows placeholders until the rings have loaded', async () => {
    const app = await setUpOwner({ dots: [PARCEL_DOT] });
    await app.backend.addFault({ mode: 'hanging', path: '/events' });

    await app.launch({ location: '/log', waitsForSync: false });

    expect(await screen.findByRole('progressbar', { name: 'Loading rings' })).toBeOnTheScreen();
  });

  test('shows "No rings yet" without rings', async () => {
    await launchLog([]);

    expect(await screen.findByRole('heading', { name: 'No rings yet' })).toBeOnTheScreen();
  });

  test('loads the rings on "Try again" after a failed first load', async () => {
    const app = await setUpOwner({ dots: [PARCEL_DOT] });
    await app.backend.addFault({ mode: 'failing', path: '/events' });
    await app.launch({ location: '/log' });
    await screen.findByText("Couldn't load your rings");
    await app.backend.clearFaults();

    await pressButton('Try again');

    expect(screen.getByText('Parcel')).toBeOnTheScreen();
  });

  test('lists rings newest first, each with its dot, local time and note', async () => {
    await launchLog([{ ageMs: HOUR_MS, read: true }, ...PARCEL_DOT.events]);

    expect(getRowLabels()).toEqual([
      'Unread, Front, 9:38 AM, Parcel',
      'Front, 8:41 AM, Someone was at the door',
    ]);
  });

  test("groups rings by day in the device's time zone", async () => {
    // 11 hours ago is today in UTC, but yesterday in the device's time zone.
    await launchLog([{ ageMs: HOUR_MS }, { ageMs: 11 * HOUR_MS }, { ageMs: 3 * DAY_MS }]);

    const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);
    expect(headings).toEqual(['Log', 'Today', 'Yesterday', 'Sunday, June 7']);
  });

  test('renames "Today" to "Yesterday" after midnight', async () => {
    const app = await launchLog(PARCEL_DOT.events);

    await app.advanceClock(DAY_MS);
    await app.foreground();

    expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
  });

  test('shows what was replied', async () => {
    await launchLog([{ read: true, reply: 'leave_at_door' }]);

    expect(screen.getByText('Leave it at the door')).toBeOnTheScreen();
  });

  test('adds a ring when its push arrives', async () => {
    const app = await launchLog([]);

    await app.ring(app.tokens[0].token, { note: 'Parcel' });

    expect(getRowLabels()).toEqual(['Unread, Front, 9:41 AM, Parcel']);
  });

  test('fetches new rings on pull to refresh', async () => {
    const app = await launchLog([]);
    await app.backend.ring(app.tokens[0].token, { note: 'Parcel' });

    act(() => screen.getByLabelText('Rings').props.refreshControl.props.refresh());
    await waitForIdle();

    expect(screen.getByText('Parcel')).toBeOnTheScreen();
  });

  test('opens Event detail from a row', async () => {
    await launchLog(PARCEL_DOT.events);

    await pressButton(/Parcel/);

    expect(screen.getByText('Wednesday, June 10, 2026 at 9:38:00 AM')).toBeOnTheScreen();
  });

  test('Acceptance check 6: a photo ring on Premium shows a thumbnail in the log', async () => {
    const app = await launchLog([], 'premium');

    await app.ring(app.tokens[0].token, { photo: 'parcel' });

    const [{ uri, headers }] = screen.getByLabelText('Photo thumbnail').props.source;
    const response = await axios.get(uri, { headers });
    expect(response.headers['content-type']).toBe('image/jpeg');
  });

  test('shows no thumbnail for a ring without a photo', async () => {
    await launchLog(PARCEL_DOT.events, 'premium');

    expect(screen.getByText('Parcel')).toBeOnTheScreen();
    expect(screen.queryAllByLabelText('Photo thumbnail')).toHaveLength(0);
  });

  test('shows the cached rings with the "Offline" tag without a network', async () => {
    const app = await launchLog(PARCEL_DOT.events);

    await app.goOffline();

    expect(screen.getByText('Offline')).toBeOnTheScreen();
    expect(screen.getByText('Parcel')).toBeOnTheScreen();
  });

  test('links to the system settings while notifications are denied', async () => {
    const app = await setUpOwner({ dots: [PARCEL_DOT] });
    app.services.notificationService.setPermission('denied');
    await app.launch({ location: '/log' });

    await pressButton('Open Settings');

    expect(screen.getByText("Rings won't alert you")).toBeOnTheScreen();
    expect(app.services.systemSettings.getOpenedUrls()).toEqual([APP_SETTINGS_URL]);
  });
});
