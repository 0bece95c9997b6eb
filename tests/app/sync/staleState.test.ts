import { createFakeStoreAccount } from '@dingdot/dev/fakes/fakeStoreAccount';
import { screen } from '@testing-library/react-native';

import { sendOwnerRequest } from '../support/backendRequests';
import { FRONT_DOT, readCloud } from '../support/deviceState';
import { launchOwnerApp, setUpOwner } from '../support/testApp';
import { pressButton } from '../support/userActions';

test("an expired transaction does not end another subscription's Premium offline", async () => {
  const phone = await setUpOwner({ tier: 'expired', dots: [FRONT_DOT] });
  const otherAccount = createFakeStoreAccount(phone.services.clock);
  otherAccount.startSubscription();
  await phone.backend.sendPurchase(phone.ownerToken, otherAccount.getEntitlement().latestPurchase);
  await phone.launch();
  await phone.goOffline();

  await phone.launch({ location: '/settings' });

  expect(await screen.findByRole('button', { name: 'Manage subscription' })).toBeOnTheScreen();
  expect(screen.queryAllByRole('button', { name: /^Free/ })).toHaveLength(0);
});

test('pausing a dot whose iCloud record is not loaded keeps its location', async () => {
  const phone = await setUpOwner({ dots: [FRONT_DOT] });
  phone.services.cloudStore.faults.fail('listRecords');
  await phone.launch({ location: `/dots/${phone.tokens[0].dotId}` });
  await pressButton(/^Pause/);
  phone.services.cloudStore.faults.clear();

  await phone.foreground();

  expect(readCloud(phone).dots).toMatchObject([
    { status: 'paused', locationLabel: 'Street entrance' },
  ]);
});

test("a push's icon badge is cleared if another device read the ring first", async () => {
  const phone = await launchOwnerApp({ dots: [{ name: 'Front' }] });
  const { notificationService } = phone.services;
  await phone.goOffline();
  const { eventId } = await phone.ring(phone.tokens[0].token);
  await sendOwnerRequest(phone, 'PATCH', `/events/${eventId}`, { read: true });

  await phone.goOnline();

  expect(notificationService.getBadgeCount()).toBe(0);
});

test('an interrupted first sync resumes after the last page that it received', async () => {
  const dot = { name: 'Front', generatedEventCount: 1_200, events: [{ note: 'Newest' }] };
  const phone = await setUpOwner({ tier: 'premium', dots: [dot] });
  await phone.backend.addFault({ mode: 'unreachable', path: '/events\\?since' });
  await phone.launch({ location: '/log' });
  await phone.backend.clearFaults();
  // Only a sync that starts again requests the first page, which has no query string.
  await phone.backend.addFault({ mode: 'unreachable', path: '/events$' });

  await phone.foreground();

  expect(await screen.findByText('Newest')).toBeOnTheScreen();
});
