import { APP_SETTINGS_URL } from '@dingdot/dev/fakes/fakeSystemSettings';
import { screen } from '@testing-library/react-native';

import { setUpFreshInstall } from '../support/testApp';
import { completeOnboarding, pressButton } from '../support/userActions';

const SIGN_IN_MESSAGE = 'Sign in to iCloud in Settings to use the app';

async function launchFreshInstall() {
  const app = await setUpFreshInstall();
  await app.launch();
  return app;
}

test('a fresh install shows the welcome step and writes nothing to iCloud', async () => {
  const { services } = await launchFreshInstall();

  expect(await screen.findByText(/A doorbell for any door/)).toBeOnTheScreen();
  expect(services.cloudStore.getAccount().getRecords()).toEqual([]);
});

test('a link to an owner screen opens onboarding on a fresh install', async () => {
  const app = await setUpFreshInstall();

  await app.launch({ location: '/dots/new' });

  expect(await screen.findByRole('button', { name: 'Get started' })).toBeOnTheScreen();
});

test('completing onboarding leads to Dots', async () => {
  await launchFreshInstall();

  await completeOnboarding();

  expect(await screen.findByText('Add your first door')).toBeOnTheScreen();
});

test('a restart after onboarding opens Dots', async () => {
  const app = await launchFreshInstall();
  await completeOnboarding();

  await app.launch();

  expect(await screen.findByText('Add your first door')).toBeOnTheScreen();
});

test('a slow iCloud shows the checking step', async () => {
  const { services } = await launchFreshInstall();
  services.cloudStore.faults.hang('getAccountStatus');

  await pressButton('Get started');

  expect(await screen.findByRole('heading', { name: 'Checking iCloud' })).toBeOnTheScreen();
});

test.each(['noAccount', 'restricted', 'couldNotDetermine', 'temporarilyUnavailable'])(
  'the account status %s shows the sign-in message and stores no owner',
  async (status) => {
    const { services } = await launchFreshInstall();
    services.cloudStore.setAccountStatus(status);

    await pressButton('Get started');

    expect(await screen.findByText(SIGN_IN_MESSAGE)).toBeOnTheScreen();
    expect(services.secretStore.getItems()).toEqual({});
  },
);

test('a retry after signing in to iCloud continues onboarding', async () => {
  const { services } = await launchFreshInstall();
  services.cloudStore.setAccountStatus('noAccount');
  await pressButton('Get started');
  services.cloudStore.setAccountStatus('available');

  await pressButton('Try again');

  expect(await screen.findByRole('heading', { name: 'Hear every ring' })).toBeOnTheScreen();
});

test('returning to the app after signing in to iCloud continues without a retry', async () => {
  const app = await launchFreshInstall();
  app.services.cloudStore.setAccountStatus('noAccount');
  await pressButton('Get started');
  app.services.cloudStore.setAccountStatus('available');

  await app.foreground();

  expect(await screen.findByRole('heading', { name: 'Hear every ring' })).toBeOnTheScreen();
});

test('Open Settings on the sign-in step opens the system settings', async () => {
  const { services } = await launchFreshInstall();
  services.cloudStore.setAccountStatus('noAccount');
  await pressButton('Get started');

  await pressButton('Open Settings');

  expect(services.systemSettings.getOpenedUrls()).toEqual([APP_SETTINGS_URL]);
});

test('a full iCloud keeps onboarding open, also after a restart', async () => {
  const app = await launchFreshInstall();
  app.services.cloudStore.getAccount().setFull(true);
  await pressButton('Get started');
  await app.launch();

  await pressButton('Get started');

  expect(await screen.findByText('Your iCloud storage is full')).toBeOnTheScreen();
});

test('a retry after freeing iCloud storage keeps the registered owner', async () => {
  const { services } = await launchFreshInstall();
  services.cloudStore.getAccount().setFull(true);
  await pressButton('Get started');
  const { identity } = services.secretStore.getItems();
  services.cloudStore.getAccount().setFull(false);

  await pressButton('Try again');

  expect(await screen.findByRole('heading', { name: 'Hear every ring' })).toBeOnTheScreen();
  expect(services.secretStore.getItems().identity).toBe(identity);
});

test('an unreachable backend is reported and nothing is written to iCloud', async () => {
  const { backend, services } = await launchFreshInstall();
  await backend.addFault({ mode: 'unreachable' });

  await pressButton('Get started');

  expect(await screen.findByText("Couldn't reach Dingdot")).toBeOnTheScreen();
  expect(services.cloudStore.getAccount().getRecords()).toEqual([]);
});

test('denying notifications leads to Dots with the banner', async () => {
  const { services } = await launchFreshInstall();
  services.notificationService.setPromptResult('denied');

  await completeOnboarding();

  expect(await screen.findByText("Rings won't alert you")).toBeOnTheScreen();
});

test('a permission that is already decided skips the notification step', async () => {
  const { services } = await launchFreshInstall();
  services.notificationService.setPermission('granted');

  await pressButton('Get started');

  expect(await screen.findByText('Add your first door')).toBeOnTheScreen();
});
