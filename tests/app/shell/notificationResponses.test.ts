import { MIN_RING_INTERVAL_MS } from '@dingdot/contract/limits';
import { REPLY_WINDOW_MS } from '@dingdot/contract/replies';
import { act, screen } from '@testing-library/react-native';

import { listStoredEvents, sendOwnerRequest } from '../support/backendRequests';
import { waitForIdle } from '../support/requestTracker';
import { launchOwnerApp } from '../support/testApp';
import { pressButton } from '../support/userActions';

/** Rings while the app is terminated, so that its cache lacks the event. */
async function ringTerminatedApp() {
  const app = await launchOwnerApp({ dots: [{ name: 'Front' }] });
  app.terminate();
  const { eventId } = await app.backend.ring(app.tokens[0].token, { note: 'Parcel' });
  const respondToNotification = (reply = null) =>
    app.services.notificationService.respondToNotification(
      { eventId, dotId: app.tokens[0].dotId },
      reply,
    );
  return { app, eventId, respondToNotification };
}

test('a tap in the running app opens the ring', async () => {
  const { app, respondToNotification } = await ringTerminatedApp();
  await app.launch();

  act(() => respondToNotification());
  await waitForIdle();

  expect(await screen.findByRole('button', { name: 'Mark read' })).toBeOnTheScreen();
});

test('a tap from a cold start opens a ring that is not cached yet', async () => {
  const { app, respondToNotification } = await ringTerminatedApp();
  respondToNotification();

  await app.launch();

  expect(await screen.findByText('Parcel')).toBeOnTheScreen();
});

test('Back from a ring opened by a cold start leads to Dots', async () => {
  const { app, respondToNotification } = await ringTerminatedApp();
  respondToNotification();
  await app.launch();

  await pressButton('Back');

  expect(await screen.findByRole('heading', { name: 'Dots' })).toBeOnTheScreen();
});

test('a tap on a deleted ring says that it is no longer available', async () => {
  const { app, eventId, respondToNotification } = await ringTerminatedApp();
  await sendOwnerRequest(app, 'DELETE', `/events/${eventId}`);
  respondToNotification();

  await app.launch();

  expect(await screen.findByText('This ring is no longer available')).toBeOnTheScreen();
});

test('a tap on a second, uncached ring shows it as loading, not as unavailable', async () => {
  const { app, respondToNotification } = await ringTerminatedApp();
  respondToNotification();
  await app.launch();
  await app.backend.addFault({ mode: 'hanging', path: '/events' });
  await app.advanceClock(MIN_RING_INTERVAL_MS);
  const [{ token, dotId }] = app.tokens;
  const { eventId } = await app.backend.ring(token);

  act(() => app.services.notificationService.respondToNotification({ eventId, dotId }));

  expect(await screen.findByLabelText('Loading ring')).toBeOnTheScreen();
});

test('a reply action from a cold start sends the reply', async () => {
  const { app, respondToNotification } = await ringTerminatedApp();
  respondToNotification('on_my_way');

  await app.launch();

  expect(await listStoredEvents(app)).toMatchObject([{ reply: 'on_my_way' }]);
});

test('a reply action whose first request fails is sent again', async () => {
  const { app, respondToNotification } = await ringTerminatedApp();
  await app.backend.addFault({ mode: 'unreachable', path: '/reply', count: 1 });
  respondToNotification('on_my_way');

  await app.launch();

  expect(await screen.findByText('Replied “On my way”')).toBeOnTheScreen();
});

test('a reply action without a network says that the reply was not sent', async () => {
  const { app, respondToNotification } = await ringTerminatedApp();
  await app.goOffline();
  respondToNotification('on_my_way');

  await app.launch();

  expect(await screen.findByText(/^Reply not sent\. Couldn't reach Dingdot/)).toBeOnTheScreen();
});

test('a reply action after the reply window says that it is too late', async () => {
  const { app, respondToNotification } = await ringTerminatedApp();
  await app.advanceClock(REPLY_WINDOW_MS);
  respondToNotification('on_my_way');

  await app.launch();

  expect(await screen.findByText(/^Reply not sent\. It's too late/)).toBeOnTheScreen();
});
