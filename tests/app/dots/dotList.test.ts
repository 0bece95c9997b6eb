import { MINUTE_MS } from '@dingdot/contract/time';
import { APP_SETTINGS_URL } from '@dingdot/dev/fakes/fakeSystemSettings';
import { screen } from '@testing-library/react-native';

import { fetchRingPage, INACTIVE_PAGE } from '../support/backendRequests';
import { launchOwnerApp, setUpFreshInstall, setUpOwner } from '../support/testApp';
import { completeOnboarding, pressButton, typeText } from '../support/userActions';

const THREE_DOTS = [{ name: 'Front' }, { name: 'Studio' }, { name: 'Gate' }];
const TEN_DOTS = Array.from({ length: 10 }, (_, index) => ({ name: `Unit ${index + 1}` }));

test('Acceptance check 1: a first dot on free is listed as active and has a QR code', async () => {
  const app = await setUpFreshInstall();
  await app.launch();
  await completeOnboarding();

  await pressButton('Add a door');
  await typeText('Name', 'Front');
  await pressButton('Save');
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Front' })).toHaveTextContent(/Active/);
  await pressButton('Front');
  await pressButton('Show QR');
  expect(await screen.findByRole('img', { name: 'QR code for Front' })).toBeOnTheScreen();
});

test('Acceptance check 2: Add at the free limit opens the Paywall and creates no dot', async () => {
  const { backend, ownerToken } = await launchOwnerApp({ dots: [{ name: 'Front' }] });

  await pressButton('Add');

  expect(await screen.findByText('Dingdot Premium')).toBeOnTheScreen();
  expect(await backend.listTokens(ownerToken)).toHaveLength(1);
});

test('Acceptance check 9: reopening after Premium expires pauses the 2 newest dots', async () => {
  const app = await launchOwnerApp({ tier: 'premium', dots: THREE_DOTS });
  app.terminate();

  app.services.billing.account.expireSubscription();
  await app.launch();

  expect(await screen.findByRole('button', { name: 'Studio' })).toHaveTextContent(/Paused/);
  expect(await screen.findByRole('button', { name: 'Gate' })).toHaveTextContent(/Paused/);
  expect(await screen.findByRole('button', { name: 'Front' })).toHaveTextContent(/Active/);
  const pages = await Promise.all(app.tokens.map(({ ringUrl }) => fetchRingPage(ringUrl)));
  expect(pages).toMatchObject([{ status: 200 }, INACTIVE_PAGE, INACTIVE_PAGE]);
});

test('after a downgrade, a banner names the paused dots', async () => {
  await launchOwnerApp({ tier: 'expired', dots: THREE_DOTS });

  expect(await screen.findByText(/^Studio and Gate are paused/)).toBeOnTheScreen();
});

test('a dot that the owner paused shows no downgrade banner', async () => {
  await launchOwnerApp({ dots: [{ name: 'Front', status: 'paused' }] });

  expect(await screen.findByRole('button', { name: 'Front' })).toHaveTextContent(/Paused/);
  expect(screen.queryAllByText('Premium has ended')).toHaveLength(0);
});

test('while the dots load, a placeholder shows and Add is disabled', async () => {
  const app = await setUpOwner();
  await app.backend.addFault({ mode: 'hanging', path: '/tokens' });

  await app.launch({ waitsForSync: false });

  expect(await screen.findByRole('progressbar', { name: 'Loading dots' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add' })).toBeDisabled();
});

test('after a failed load, Try again shows the dots', async () => {
  const app = await setUpOwner({ dots: [{ name: 'Front' }] });
  await app.backend.addFault({ mode: 'failing', path: '/tokens' });
  await app.launch();
  await screen.findByText("Couldn't load your dots");
  await app.backend.clearFaults();

  await pressButton('Try again');

  expect(screen.getByText('Front')).toBeOnTheScreen();
});

test('without dots, the list invites the owner to add one', async () => {
  await launchOwnerApp();

  expect(await screen.findByText('Add your first door')).toBeOnTheScreen();
});

test('a dot shows its location, last ring time and unread count', async () => {
  const events = [{ ageMs: 3 * MINUTE_MS }, { ageMs: 9 * MINUTE_MS, read: true }];

  await launchOwnerApp({ dots: [{ name: 'Front', locationLabel: 'Street entrance', events }] });

  expect(await screen.findByRole('button', { name: /Front/ })).toHaveTextContent(
    /Street entrance.*Last ring 3 minutes ago.*1 new/,
  );
});

test('a new ring raises the badge on the Log tab', async () => {
  const app = await launchOwnerApp({ dots: [{ name: 'Front' }] });

  await app.ring(app.tokens[0].token);

  expect(await screen.findByRole('tab', { name: 'Log, 1 unread' })).toBeOnTheScreen();
});

test('with ten dots, Add opens the Paywall instead of the editor', async () => {
  await launchOwnerApp({ tier: 'premium', dots: TEN_DOTS });
  await screen.findByText('10 of 10 dots');

  await pressButton('Add');

  expect(await screen.findByRole('button', { name: 'Close' })).toBeOnTheScreen();
  expect(screen.queryAllByText('New dot')).toHaveLength(0);
});

test('with notifications denied, the banner opens the system settings', async () => {
  const app = await setUpOwner();
  app.services.notificationService.setPermission('denied');
  await app.launch();
  await screen.findByText("Rings won't alert you");

  await pressButton('Open Settings');

  expect(app.services.systemSettings.getOpenedUrls()).toEqual([APP_SETTINGS_URL]);
});

test('offline, the dots stay listed and Add is disabled with the reason', async () => {
  const app = await launchOwnerApp({ tier: 'premium', dots: [{ name: 'Front' }] });

  await app.goOffline();

  expect(screen.getByText('Front')).toBeOnTheScreen();
  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(screen.getByText('Reconnect to add or change dots')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add' })).toBeDisabled();
});

test('an unknown route leads back to Dots', async () => {
  await launchOwnerApp({ location: '/unknown' });

  await pressButton('Go to Dots');

  expect(await screen.findByText('Add your first door')).toBeOnTheScreen();
});
