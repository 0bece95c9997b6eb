import { encodeOwnerRecord } from '@dingdot/frontend/services/cloud/cloudRecords';
import { screen } from '@testing-library/react-native';

import { sendOwnerRequest } from '../support/backendRequests';
import { FRONT_DOT, readCloud, readOwnerToken } from '../support/deviceState';
import { launchOwnerApp } from '../support/testApp';
import { pressButton } from '../support/userActions';

/** Launches the app, and then makes the backend answer its owner token with 401. */
async function launchWithLostOwner() {
  const phone = await launchOwnerApp({ dots: [FRONT_DOT] });
  await sendOwnerRequest(phone, 'DELETE', '/owners/me');
  return phone;
}

test('after a 401, a new owner token replaces the old one on the device and in iCloud', async () => {
  const phone = await launchWithLostOwner();

  await phone.foreground();

  expect(await readOwnerToken(phone)).not.toBe(phone.ownerToken);
  expect(readCloud(phone).ownerToken).toBe(await readOwnerToken(phone));
});

test('after a 401, the dot records remain and need a new code', async () => {
  const phone = await launchWithLostOwner();

  await phone.foreground();

  expect(await screen.findByText('Needs a new code')).toBeOnTheScreen();
  expect(screen.getByText('Street entrance')).toBeOnTheScreen();
});

test('after a 401, a dot with a new code alerts the device', async () => {
  const phone = await launchWithLostOwner();
  await phone.foreground();
  await pressButton('Create');
  const [{ token }] = await phone.backend.listTokens(await readOwnerToken(phone));

  await phone.ring(token);

  expect(phone.services.notificationService.getNotifications()).toHaveLength(1);
});

test('a 401 in a running app adopts the token that another device saved', async () => {
  const phone = await launchWithLostOwner();
  const newOwner = await phone.backend.seedOwner({ dots: [{ name: 'Studio' }] });
  phone.services.cloudStore.getAccount().putRecord(encodeOwnerRecord(newOwner.ownerToken));
  await pressButton(/Street entrance/);

  await pressButton(/^Pause/);

  expect(await readOwnerToken(phone)).toBe(newOwner.ownerToken);
});

test('a 401 while iCloud is unreadable keeps the token and the cache', async () => {
  const phone = await launchWithLostOwner();
  phone.services.cloudStore.faults.fail('listRecords');

  await phone.foreground();

  expect(await readOwnerToken(phone)).toBe(phone.ownerToken);
  expect(screen.queryAllByText('Street entrance')).toHaveLength(1);
});

test('a replacement token that iCloud refused is saved later, not replaced again', async () => {
  const phone = await launchWithLostOwner();
  phone.services.cloudStore.getAccount().setFull(true);
  await phone.foreground();
  const replacementToken = await readOwnerToken(phone);
  phone.services.cloudStore.getAccount().setFull(false);

  await phone.foreground();

  expect(replacementToken).not.toBe(phone.ownerToken);
  expect(readCloud(phone).ownerToken).toBe(replacementToken);
});
