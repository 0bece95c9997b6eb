import { SECOND_MS } from '@dingdot/contract/time';
import { act, screen } from '@testing-library/react-native';

import { listStoredEvents } from '../support/backendRequests';
import { launchOwnerApp } from '../support/testApp';
import { pressButton } from '../support/userActions';

const WAIT_TEXT = 'Please wait a moment before ringing again';
const PREMIUM_OWNER = {
  tier: 'premium',
  dots: [
    { name: 'Front', acceptPhotos: true },
    { name: 'Studio' },
    { name: 'Gate', status: 'paused' },
  ],
};

async function openTestRing(arrangement) {
  const app = await launchOwnerApp({ location: '/settings', ...arrangement });
  await pressButton('Send test ring');
  return app;
}

async function attachPhoto({ services, backend }, bytes?) {
  const formPart = new Blob([bytes ?? (await backend.getPhoto('parcel'))], { type: 'image/jpeg' });
  services.photoPicker.setPhoto({ uri: 'file:///parcel.jpg', formPart });
  await pressButton(/^Add photo/);
}

test('the picker offers only active dots', async () => {
  await openTestRing(PREMIUM_OWNER);

  expect(screen.getAllByRole('radio')).toHaveLength(2);
  expect(screen.queryAllByRole('radio', { name: 'Gate' })).toHaveLength(0);
});

test('a test ring pushes for the picked dot and confirms', async () => {
  const { backend } = await openTestRing(PREMIUM_OWNER);
  await pressButton('Studio', 'radio');

  await pressButton('Ring');

  expect(await screen.findByText('Test ring sent')).toBeOnTheScreen();
  expect(await backend.listPushes()).toMatchObject([{ title: 'Studio', body: 'Test ring' }]);
});

test("tapping the test ring's notification closes the sheet for good", async () => {
  const app = await openTestRing({ dots: [{ name: 'Front' }] });
  await pressButton('Ring');
  const [{ eventId, dotId }] = await app.backend.listPushes();

  act(() => app.services.notificationService.respondToNotification({ eventId, dotId }));
  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  expect(screen.queryAllByText('Test ring sent')).toHaveLength(0);
});

test('with notifications denied, the confirmation says that no alert comes', async () => {
  const app = await openTestRing({ dots: [{ name: 'Front' }] });
  app.services.notificationService.setPermission('denied');
  await app.foreground();

  await pressButton('Ring');

  expect(await screen.findByText(/Notifications are off/)).toBeOnTheScreen();
});

test('a test ring within the rate limit shows the wait message and is not logged', async () => {
  const app = await openTestRing({ dots: [{ name: 'Front' }] });
  await app.ring(app.tokens[0].token);

  await pressButton('Ring');

  expect(await screen.findByText(WAIT_TEXT)).toBeOnTheScreen();
  expect(await listStoredEvents(app)).toHaveLength(1);
});

test('a rate-limited test ring can be sent again after the wait', async () => {
  const app = await openTestRing({ dots: [{ name: 'Front' }] });
  await app.ring(app.tokens[0].token);
  await pressButton('Ring');
  await app.advanceClock(20 * SECOND_MS);

  await pressButton('Ring');

  expect(await screen.findByText('Test ring sent')).toBeOnTheScreen();
});

test('without a dot, the sheet leads to the editor', async () => {
  await openTestRing({});
  expect(screen.getByText('No door to ring')).toBeOnTheScreen();

  await pressButton('Add a door');

  expect(await screen.findByLabelText('Name')).toBeOnTheScreen();
});

test('with only a paused dot, the sheet leads to Dots', async () => {
  await openTestRing({ dots: [{ name: 'Front', status: 'paused' }] });

  await pressButton('Go to Dots');

  expect(await screen.findByRole('heading', { name: 'Dots' })).toBeOnTheScreen();
});

describe('a photo', () => {
  test('is not offered for a dot that does not accept photos', async () => {
    await openTestRing(PREMIUM_OWNER);

    await pressButton('Studio', 'radio');

    expect(screen.queryAllByText('Add photo')).toHaveLength(0);
  });

  test('is stored with the ring', async () => {
    const app = await openTestRing(PREMIUM_OWNER);
    await attachPhoto(app);

    await pressButton('Ring');

    expect(await listStoredEvents(app)).toMatchObject([{ hasPhoto: true }]);
  });

  test('is not sent after Remove photo', async () => {
    const app = await openTestRing(PREMIUM_OWNER);
    await attachPhoto(app);

    await pressButton(/^Remove photo/);
    await pressButton('Ring');

    expect(await listStoredEvents(app)).toMatchObject([{ hasPhoto: false }]);
  });

  test('that the backend cannot decode is reported as left out', async () => {
    await attachPhoto(await openTestRing(PREMIUM_OWNER), 'not a JPEG');

    await pressButton('Ring');

    expect(await screen.findByText('The photo was left out')).toBeOnTheScreen();
  });

  test('that the picker cannot read is reported', async () => {
    const { services } = await openTestRing(PREMIUM_OWNER);
    services.photoPicker.faults.fail('pickPhoto');

    await pressButton(/^Add photo/);

    expect(await screen.findByText("Couldn't read that photo. Try another.")).toBeOnTheScreen();
  });

  test('is picked with the sheet hidden, because a sheet covers native screens', async () => {
    const { services } = await openTestRing(PREMIUM_OWNER);
    services.photoPicker.faults.hang('pickPhoto');

    await pressButton(/^Add photo/);
    expect(screen.queryAllByRole('radio')).toHaveLength(0);
    act(() => services.photoPicker.faults.release('pickPhoto'));

    expect(await screen.findByRole('radio', { name: 'Front', checked: true })).toBeOnTheScreen();
  });
});
