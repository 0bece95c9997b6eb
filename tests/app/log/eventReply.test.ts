import { REPLY_WINDOW_MS } from '@dingdot/contract/replies';
import { HOUR_MS, MINUTE_MS } from '@dingdot/contract/time';
import { fireEvent, screen } from '@testing-library/react-native';

import { listStoredEvents } from '../support/backendRequests';
import { pressButton } from '../support/userActions';
import { launchEventDetail } from './logFixtures';

describe('an open reply', () => {
  test('says how many minutes are left', async () => {
    await launchEventDetail({ ageMs: 3 * MINUTE_MS });

    expect(screen.getByText('You can reply for 12 more minutes.')).toBeOnTheScreen();
  });

  test('reaches the backend and marks the ring read', async () => {
    const app = await launchEventDetail({});

    await pressButton('On my way');

    expect(await listStoredEvents(app)).toMatchObject([{ reply: 'on_my_way', read: true }]);
  });

  test('shows as selected once it is sent', async () => {
    await launchEventDetail({});

    await pressButton('On my way');

    expect(screen.getByRole('button', { name: 'On my way', selected: true })).toBeOnTheScreen();
    expect(screen.getByText('Sent. You can change it for 15 more minutes.')).toBeOnTheScreen();
  });

  test('disables the other replies while it is being sent', async () => {
    const app = await launchEventDetail({});
    await app.backend.addFault({ mode: 'hanging', path: '/reply' });

    fireEvent.press(screen.getByRole('button', { name: 'On my way' }));

    expect(await screen.findByRole('button', { name: 'On my way', busy: true })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Leave it at the door' })).toBeDisabled();
  });

  test('can be changed until the last millisecond of the window', async () => {
    const app = await launchEventDetail({ ageMs: REPLY_WINDOW_MS - 1, reply: 'on_my_way' });

    await pressButton('Leave it at the door');

    expect(await listStoredEvents(app)).toMatchObject([{ reply: 'leave_at_door' }]);
  });

  test('says that it was not sent after a failure', async () => {
    const app = await launchEventDetail({});
    await app.backend.addFault({ mode: 'failing', path: '/reply', error: 'internal_error' });

    await pressButton('On my way');

    expect(screen.getByText('Reply not sent')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'On my way', selected: false })).toBeEnabled();
  });

  test('withdraws the failure once a sync shows that only the response was lost', async () => {
    const app = await launchEventDetail({});
    await app.backend.addFault({ mode: 'responseLost', path: '/reply' });
    await pressButton('On my way');

    await app.foreground();

    expect(screen.getByRole('button', { name: 'On my way', selected: true })).toBeOnTheScreen();
    expect(screen.queryAllByText('Reply not sent')).toHaveLength(0);
  });

  test('is disabled offline, with the reason', async () => {
    const app = await launchEventDetail({});

    await app.goOffline();

    expect(screen.getByRole('button', { name: 'On my way' })).toBeDisabled();
    expect(screen.getByText('Reconnect to reply or delete')).toBeOnTheScreen();
  });
});

describe('an expired reply', () => {
  test('offers no buttons from 15 minutes after the ring', async () => {
    const app = await launchEventDetail({});

    await app.advanceClock(REPLY_WINDOW_MS);
    await app.foreground();

    expect(screen.getByText('Replies close 15 minutes after a ring')).toBeOnTheScreen();
    expect(screen.queryAllByRole('button', { name: 'On my way' })).toHaveLength(0);
  });

  test('shows what was sent', async () => {
    await launchEventDetail({ ageMs: HOUR_MS, read: true, reply: 'leave_at_door' });

    expect(screen.getByText('Leave it at the door')).toBeOnTheScreen();
    expect(screen.queryAllByRole('button', { name: 'Leave it at the door' })).toHaveLength(0);
  });

  test("says that it is too late if the window has closed only on the backend's clock", async () => {
    const app = await launchEventDetail({});
    await app.backend.advanceClock(REPLY_WINDOW_MS);

    await pressButton('On my way');

    expect(screen.getByText("It's too late to reply to this ring.")).toBeOnTheScreen();
    expect(screen.queryAllByRole('button', { name: 'On my way' })).toHaveLength(0);
  });
});
