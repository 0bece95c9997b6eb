import { encodeOwnerRecord } from '@dingdot/frontend/services/cloud/cloudRecords';
import { screen } from '@testing-library/react-native';

import { FRONT_DOT, launchSecondDevice, readCloud, readOwnerToken } from '../support/deviceState';
import { waitForIdle } from '../support/requestTracker';
import { launchOwnerApp, setUpFreshInstall, setUpOwner } from '../support/testApp';
import { completeOnboarding, pressButton } from '../support/userActions';

test('a first launch saves one owner token to the keychain and to iCloud', async () => {
  const phone = await setUpFreshInstall();
  await phone.launch();

  await completeOnboarding();

  expect(readCloud(phone).ownerToken).toEqual(expect.any(String));
  expect(await readOwnerToken(phone)).toBe(readCloud(phone).ownerToken);
});

test('a new phone shows the dots and unread rings of the old one', async () => {
  const oldPhone = await setUpOwner({ dots: [FRONT_DOT] });

  await launchSecondDevice(oldPhone);

  expect(await screen.findByText('Street entrance')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Log, 1 unread' })).toBeOnTheScreen();
});

test('the device that loses a race of first launches adopts the saved token', async () => {
  const phone = await setUpFreshInstall();
  const { cloudStore } = phone.services;
  cloudStore.faults.hang('createRecordIfAbsent');
  await phone.launch();
  await pressButton('Get started');
  const winner = await phone.backend.seedOwner({});
  cloudStore.getAccount().putRecord(encodeOwnerRecord(winner.ownerToken));

  cloudStore.faults.release('createRecordIfAbsent');
  await pressButton('Continue');

  expect(await readOwnerToken(phone)).toBe(winner.ownerToken);
  expect(readCloud(phone).ownerToken).toBe(winner.ownerToken);
});

test('a reinstall asks for notifications again and shows the same dots', async () => {
  const phone = await setUpOwner({ dots: [FRONT_DOT] });
  phone.services.cacheStore.clear();
  phone.services.notificationService.setPermission('undetermined');
  await phone.launch();

  await completeOnboarding();

  expect(await screen.findByText('Street entrance')).toBeOnTheScreen();
});

test('a backup restored without the keychain gets the owner token from iCloud', async () => {
  const phone = await setUpOwner({ dots: [FRONT_DOT] });
  phone.services.secretStore.clear();
  await phone.launch();

  await pressButton('Get started');

  expect(await readOwnerToken(phone)).toBe(phone.ownerToken);
});

test('a failed iCloud read on a new phone registers no second owner', async () => {
  const newPhone = (await setUpOwner({ dots: [FRONT_DOT] })).addDevice();
  newPhone.services.cloudStore.faults.fail('listRecords');
  await newPhone.launch();

  await pressButton('Get started');

  expect(await screen.findByText("Couldn't reach iCloud")).toBeOnTheScreen();
  expect(await readOwnerToken(newPhone)).toBeUndefined();
});

test('a device token that changes is registered', async () => {
  const phone = await launchOwnerApp({ dots: [FRONT_DOT] });

  phone.services.notificationService.rotateDeviceToken();
  await waitForIdle();
  await phone.ring(phone.tokens[0].token);

  expect(phone.services.notificationService.getNotifications()).toHaveLength(1);
});

test('a registration that failed is repeated on the next launch', async () => {
  const phone = await setUpOwner({ dots: [FRONT_DOT] });
  await phone.backend.addFault({ mode: 'failing', path: '/devices', count: 1 });
  await phone.launch();

  await phone.launch();
  await phone.ring(phone.tokens[0].token);

  expect(phone.services.notificationService.getNotifications()).toHaveLength(1);
});
