import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { FRONT_DOT } from '../support/deviceState';
import { waitForIdle } from '../support/requestTracker';
import { launchOwnerApp, setUpOwner } from '../support/testApp';

test('a first sync shows the log while iCloud hangs', async () => {
  const phone = await setUpOwner({ dots: [FRONT_DOT] });
  phone.services.cloudStore.faults.hang('listRecords');

  await phone.launch({ location: '/log' });

  expect(await screen.findByText('Parcel')).toBeOnTheScreen();
});

test("a dot's location appears once a slow iCloud answers", async () => {
  const phone = await setUpOwner({ dots: [FRONT_DOT] });
  phone.services.cloudStore.faults.hang('listRecords');
  await phone.launch();
  await screen.findByText('Front');

  phone.services.cloudStore.faults.release('listRecords');

  expect(await screen.findByText('Street entrance')).toBeOnTheScreen();
});

test("a first sync shows the backend's tier while the store hangs", async () => {
  const phone = await setUpOwner({ tier: 'premium', dots: [FRONT_DOT] });
  phone.services.billing.faults.hang('entitlement');

  await phone.launch();

  expect(await screen.findByText('1 of 10 dots')).toBeOnTheScreen();
});

test('a pull to refresh ends while iCloud hangs', async () => {
  const phone = await launchOwnerApp({ dots: [FRONT_DOT] });
  phone.services.cloudStore.faults.hang('listRecords');
  const getRefreshControl = () => screen.UNSAFE_getByType(RefreshControl);

  act(() => getRefreshControl().props.onRefresh());
  await waitForIdle();

  expect(getRefreshControl().props.refreshing).toBe(false);
});
