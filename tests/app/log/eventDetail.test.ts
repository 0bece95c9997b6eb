import { DAY_MS, HOUR_MS } from '@dingdot/contract/time';
import { screen } from '@testing-library/react-native';

import { listStoredEvents, sendOwnerRequest } from '../support/backendRequests';
import { launchOwnerApp, setUpOwner } from '../support/testApp';
import { pressButton } from '../support/userActions';
import { getRowLabels, launchEventDetail } from './logFixtures';

const UNAVAILABLE_TITLE = 'This ring is no longer available';
const PARCEL_DOT = { name: 'Front', events: [{ note: 'Parcel' }] };

/** Returns an app that is not running, whose first ring's notification was tapped. */
async function setUpNotificationTap() {
  const app = await setUpOwner({ dots: [PARCEL_DOT] });
  const [{ id: eventId, dotId }] = app.events;
  app.services.notificationService.respondToNotification({ eventId, dotId });
  return app;
}

describe('Event detail', () => {
  test('shows the dot, the full timestamp and the note', async () => {
    await launchEventDetail({ ageMs: 48_000, note: 'Parcel' });

    expect(screen.getByRole('heading', { name: 'Front' })).toBeOnTheScreen();
    expect(screen.getByText('Wednesday, June 10, 2026 at 9:40:12 AM')).toBeOnTheScreen();
    expect(screen.getByText('Parcel')).toBeOnTheScreen();
  });

  test('says that someone rang if there is neither a note nor a photo', async () => {
    await launchEventDetail({});

    expect(screen.getByText('They rang without leaving a note')).toBeOnTheScreen();
  });

  test('leaves the ring unread when it opens', async () => {
    const app = await launchEventDetail({});

    expect(await listStoredEvents(app)).toMatchObject([{ read: false }]);
  });

  test('marks the ring read on "Mark read"', async () => {
    const app = await launchEventDetail({});

    await pressButton('Mark read');

    expect(screen.getByText('Marked as read')).toBeOnTheScreen();
    expect(await listStoredEvents(app)).toMatchObject([{ read: true }]);
  });

  test('sends an offline "Mark read" once the connection returns', async () => {
    const app = await launchEventDetail({});
    await app.goOffline();
    await pressButton('Mark read');

    await app.goOnline();

    expect(await listStoredEvents(app)).toMatchObject([{ read: true }]);
  });
});

describe('deleting a ring', () => {
  test('returns to the Log without the ring after the confirmation', async () => {
    const app = await launchOwnerApp({ location: '/log', dots: [PARCEL_DOT] });
    await pressButton(/Parcel/);
    await pressButton('Delete');

    await pressButton('Delete ring');

    expect(await screen.findByRole('heading', { name: 'No rings yet' })).toBeOnTheScreen();
    expect(await listStoredEvents(app)).toMatchObject([{ deleted: true }]);
  });

  test('keeps the ring if the owner cancels', async () => {
    const app = await launchEventDetail({});
    await pressButton('Delete');

    await pressButton('Cancel');

    expect(screen.queryAllByText('Delete this ring?')).toHaveLength(0);
    expect(await listStoredEvents(app)).toMatchObject([{ deleted: false }]);
  });

  test('shows a failure in the confirmation', async () => {
    const app = await launchEventDetail({});
    await app.backend.addFault({ mode: 'failing', method: 'DELETE', error: 'internal_error' });
    await pressButton('Delete');

    await pressButton('Delete ring');

    expect(screen.getByText('Something went wrong. Try again.')).toBeOnTheScreen();
  });

  test('is disabled offline, with the reason', async () => {
    const app = await launchEventDetail({ ageMs: HOUR_MS });

    await app.goOffline();

    expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
    expect(screen.getByText('Reconnect to delete this ring')).toBeOnTheScreen();
  });
});

describe('after a notification tap that starts the app', () => {
  test('shows placeholders until the ring has synced', async () => {
    const app = await setUpNotificationTap();
    await app.backend.addFault({ mode: 'hanging', path: '/events' });

    await app.launch({ waitsForSync: false });

    expect(await screen.findByRole('progressbar', { name: 'Loading ring' })).toBeOnTheScreen();
  });

  test('leads from the ring back to Dots', async () => {
    const app = await setUpNotificationTap();
    await app.launch();
    await screen.findByText('Parcel');

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Dots' })).toBeOnTheScreen();
  });

  test('loads the ring on "Try again" after a failed sync', async () => {
    const app = await setUpNotificationTap();
    await app.backend.addFault({ mode: 'unreachable', path: '/events' });
    await app.launch();
    await screen.findByText("Couldn't load this ring");
    await app.backend.clearFaults();

    await pressButton('Try again');

    expect(screen.getByText('Parcel')).toBeOnTheScreen();
  });
});

describe('an unavailable ring', () => {
  test('replaces a ring that another device deletes', async () => {
    const app = await launchEventDetail({});

    await sendOwnerRequest(app, 'DELETE', `/events/${app.events[0].id}`);
    await app.foreground();

    expect(screen.getByText(UNAVAILABLE_TITLE)).toBeOnTheScreen();
  });

  test('replaces a ring that the free tier hides', async () => {
    const app = await setUpOwner({ dots: [{ name: 'Front', events: [{ ageMs: 8 * DAY_MS }] }] });

    await app.launch({ location: `/events/${app.events[0].id}` });

    expect(screen.getByText(UNAVAILABLE_TITLE)).toBeOnTheScreen();
  });

  test('leads to the Log', async () => {
    await launchOwnerApp({ location: '/events/unknown', dots: [PARCEL_DOT] });

    await pressButton('Go to Log');

    expect(getRowLabels()).toEqual(['Unread, Front, 9:41 AM, Parcel']);
  });
});
