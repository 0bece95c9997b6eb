import { APP_SETTINGS_URL } from '@dingdot/dev/fakes/fakeSystemSettings';
import { useAppearanceStore } from '@dingdot/frontend/stores/appearance';
import { palettes } from '@dingdot/frontend/theme/palettes';
import { screen } from '@testing-library/react-native';

import { launchOwnerApp, setUpOwner } from '../support/testApp';
import { pressButton } from '../support/userActions';

const location = '/settings';

async function launchWithPermission(permission: 'granted' | 'denied' | 'undetermined') {
  const app = await setUpOwner();
  app.services.notificationService.setPermission(permission);
  await app.launch({ location });
  return app;
}

function getNotificationsRow() {
  return screen.getByRole('button', { name: /^Notifications/ });
}

describe('notifications', () => {
  test('show as on, without a banner, when permitted', async () => {
    await launchWithPermission('granted');

    expect(getNotificationsRow()).toHaveTextContent(/On/);
    expect(screen.queryAllByText("Rings won't alert you")).toHaveLength(0);
  });

  test('show as off, with the banner, when denied', async () => {
    await launchWithPermission('denied');

    expect(getNotificationsRow()).toHaveTextContent(/Off/);
    expect(screen.getByText("Rings won't alert you")).toBeOnTheScreen();
  });

  test('open the system settings when denied', async () => {
    const { services } = await launchWithPermission('denied');

    await pressButton(/^Notifications/);

    expect(services.systemSettings.getOpenedUrls()).toEqual([APP_SETTINGS_URL]);
  });

  test('ask for the permission if iOS has not asked yet', async () => {
    await launchWithPermission('undetermined');

    await pressButton(/^Notifications/);

    expect(getNotificationsRow()).toHaveTextContent(/On/);
  });
});

describe('iCloud', () => {
  test('shows as signed in', async () => {
    await launchOwnerApp({ location });

    expect(screen.getByText('Signed in')).toBeOnTheScreen();
  });

  test('shows as unavailable during an outage', async () => {
    const app = await launchOwnerApp({ location });
    app.services.cloudStore.setAccountStatus('temporarilyUnavailable');

    await app.foreground();

    expect(await screen.findByText('Unavailable')).toBeOnTheScreen();
  });

  test('shows as full after a write exceeds the quota', async () => {
    const app = await setUpOwner({ tier: 'premium' });
    app.services.cloudStore.getAccount().setFull(true);

    await app.launch({ location });

    expect(await screen.findByText('Full')).toBeOnTheScreen();
  });
});

test('offline, the rows that write are disabled with the reason', async () => {
  const app = await launchOwnerApp({ location, dots: [{ name: 'Front' }] });

  await app.goOffline();

  expect(screen.getByText('Reconnect for purchases and test rings')).toBeOnTheScreen();
  for (const name of ['Manage subscription', 'Restore purchases', 'Send test ring']) {
    expect(screen.getByRole('button', { name })).toBeDisabled();
  }
});

describe('appearance', () => {
  afterEach(() => useAppearanceStore.setState({ appearance: 'system' }));

  test.each([
    ['Light', palettes.light],
    ['Dark', palettes.dark],
  ])('%s recolors the app', async (label, palette) => {
    await launchOwnerApp({ location });
    await pressButton(/^Appearance/);

    await pressButton(label, 'radio');
    await pressButton('Done');

    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: palette.text });
    expect(screen.getByRole('button', { name: /^Appearance/ })).toHaveTextContent(RegExp(label));
  });
});
