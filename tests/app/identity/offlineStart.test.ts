import { DAY_MS } from '@dingdot/contract/time';
import { screen, waitFor } from '@testing-library/react-native';

import { listStoredEvents } from '../support/backendRequests';
import { FRONT_DOT } from '../support/deviceState';
import { setRequestTimeout } from '../support/requestTracker';
import { launchOwnerApp } from '../support/testApp';
import { pressButton } from '../support/userActions';

const launchPhone = (location = '/') =>
  launchOwnerApp({ location, tier: 'premium', dots: [FRONT_DOT] });

test('a restart without a network shows an old cached log with the Offline tag', async () => {
  const phone = await launchPhone();
  await phone.goOffline();
  await phone.advanceClock(90 * DAY_MS);

  await phone.launch({ location: '/log' });

  expect(await screen.findByText('Parcel')).toBeOnTheScreen();
  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

test('the cache survives a second restart without a network', async () => {
  const phone = await launchPhone();
  await phone.goOffline();
  await phone.launch();

  await phone.launch();

  expect(await screen.findByText('Street entrance')).toBeOnTheScreen();
});

test('a restart shows the cached dots while iCloud and the backend hang', async () => {
  const phone = await launchPhone();
  phone.services.cloudStore.faults.hang('getAccountStatus');
  await phone.backend.addFault({ mode: 'hanging' });

  await phone.launch({ waitsForSync: false });

  expect(await screen.findByText('Street entrance')).toBeOnTheScreen();
});

test('a request timeout shows the Offline tag', async () => {
  const phone = await launchPhone();
  await phone.backend.addFault({ mode: 'hanging' });
  setRequestTimeout(100);

  await phone.foreground();

  expect(await screen.findByText('Offline')).toBeOnTheScreen();
});

test('reconnecting shows the rings that were missed', async () => {
  const phone = await launchPhone('/log');
  await phone.goOffline();
  await phone.backend.ring(phone.tokens[0].token, { note: 'Flowers' });

  await phone.goOnline();

  expect(await screen.findByText('Flowers')).toBeOnTheScreen();
});

test('the Offline tag goes by itself once the backend answers again', async () => {
  const phone = await launchPhone();
  await phone.backend.addFault({ mode: 'unreachable' });
  await phone.foreground();
  await screen.findByText('Offline');

  await phone.backend.clearFaults();

  await waitFor(() => expect(screen.queryAllByText('Offline')).toHaveLength(0));
});

test('a read queued offline reaches the backend after a restart', async () => {
  const phone = await launchPhone('/log');
  await phone.goOffline();
  await pressButton(/Parcel/);
  await pressButton('Mark read');
  await phone.launch();

  await phone.goOnline();

  expect(await listStoredEvents(phone)).toMatchObject([{ read: true }]);
});

test('a log of several pages syncs completely', async () => {
  const dot = { name: 'Front', generatedEventCount: 1_200 };
  const phone = await launchOwnerApp({ location: '/log', tier: 'premium', dots: [dot] });

  const cacheText = Object.values(phone.services.cacheStore.getItems()).join();

  expect(cacheText.match(/"hasPhoto"/g)).toHaveLength(1_200);
});
