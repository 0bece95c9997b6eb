import { encodeOwnerRecord } from '@dingdot/frontend/services/cloud/cloudRecords';
import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { fetchRingPage } from '../support/backendRequests';
import {
  dumpDeviceStorage,
  FRONT_DOT,
  launchSecondDevice,
  readCloud,
  readOwnerToken,
} from '../support/deviceState';
import { launchOwnerApp } from '../support/testApp';
import { eraseAllData, pressButton } from '../support/userActions';

const launchPhone = () => launchOwnerApp({ location: '/privacy', dots: [FRONT_DOT] });

const getCloudRecords = ({ services }) => services.cloudStore.getAccount().getRecords();

test('an erasure leaves no owner data in iCloud or on the device', async () => {
  const phone = await launchPhone();

  await eraseAllData();

  expect(getCloudRecords(phone)).toEqual([]);
  expect(phone.services.secretStore.getItems()).toEqual({});
  expect(dumpDeviceStorage(phone)).not.toMatch(/Front|Parcel/);
});

test('an erasure clears the delivered notifications, the badge and the image cache', async () => {
  const phone = await launchPhone();
  await phone.ring(phone.tokens[0].token);
  const clearDiskCache = jest.spyOn(Image, 'clearDiskCache');

  await eraseAllData();

  expect(phone.services.notificationService.getNotifications()).toEqual([]);
  expect(phone.services.notificationService.getBadgeCount()).toBe(0);
  expect(clearDiskCache).toHaveBeenCalled();
});

test('an erasure deletes the exported files and the picked photo', async () => {
  const { services } = await launchPhone();
  await pressButton(/^Export log/);
  const deletePhoto = jest.spyOn(services.photoPicker, 'deletePhoto');

  await eraseAllData();

  expect(services.exportService.getExports()).toEqual([]);
  expect(deletePhoto).toHaveBeenCalled();
});

test('onboarding after an erasure starts with no dots', async () => {
  await launchPhone();
  await eraseAllData();

  await pressButton('Get started');

  expect(await screen.findByText('Add your first door')).toBeOnTheScreen();
});

test("the owner's other device returns to onboarding and uploads nothing", async () => {
  const phone = await launchPhone();
  const tablet = await launchSecondDevice(phone);
  await phone.launch({ location: '/privacy' });
  await eraseAllData();

  await tablet.launch();

  expect(await screen.findByRole('button', { name: 'Get started' })).toBeOnTheScreen();
  expect(getCloudRecords(tablet)).toEqual([]);
  expect(dumpDeviceStorage(tablet)).not.toMatch(/Front|Parcel/);
});

test("an erasure after an unnoticed account change keeps the other account's records", async () => {
  const phone = await launchPhone();
  const otherRecord = encodeOwnerRecord((await phone.backend.seedOwner({})).ownerToken);
  phone.services.cloudStore.switchAccount();
  phone.services.cloudStore.getAccount().putRecord(otherRecord);

  await eraseAllData();

  expect(getCloudRecords(phone)).toContainEqual(otherRecord);
});

test('an unreachable iCloud stops the erasure before the backend', async () => {
  const phone = await launchPhone();
  phone.services.cloudStore.faults.fail('getAccountId');

  await eraseAllData();

  expect(await fetchRingPage(phone.tokens[0].ringUrl)).toMatchObject({ status: 200 });
});

test('a backend failure stops the erasure before iCloud', async () => {
  const phone = await launchPhone();
  await phone.backend.addFault({ mode: 'failing', method: 'DELETE', error: 'internal_error' });

  await eraseAllData();

  expect(readCloud(phone)).toMatchObject({
    ownerToken: phone.ownerToken,
    dots: [{ name: 'Front' }],
  });
});

test('an erasure whose response is lost completes at the next sync', async () => {
  const phone = await launchPhone();
  await phone.backend.addFault({ mode: 'responseLost', method: 'DELETE' });
  await eraseAllData();

  await phone.foreground();

  expect(await screen.findByRole('button', { name: 'Get started' })).toBeOnTheScreen();
  expect(getCloudRecords(phone)).toEqual([]);
});

test('an erasure that the backend refused erases nothing after a restart', async () => {
  const phone = await launchPhone();
  await phone.backend.addFault({ mode: 'failing', method: 'DELETE', error: 'internal_error' });
  await eraseAllData();
  await phone.backend.clearFaults();

  await phone.launch();

  expect(readCloud(phone).dots).toMatchObject([{ name: 'Front' }]);
  expect(await fetchRingPage(phone.tokens[0].ringUrl)).toMatchObject({ status: 200 });
});

test('a retry after an iCloud failure completes the erasure', async () => {
  const phone = await launchPhone();
  phone.services.cloudStore.faults.fail('deleteRecord');
  await eraseAllData();
  phone.services.cloudStore.faults.clear();

  await pressButton('Erase everything');

  expect(getCloudRecords(phone)).toEqual([]);
});

test('a restart after an iCloud failure completes the erasure and registers no owner', async () => {
  const phone = await launchPhone();
  phone.services.cloudStore.faults.fail('deleteRecord');
  await eraseAllData();
  phone.terminate();
  phone.services.cloudStore.faults.clear();

  await phone.launch();

  expect(getCloudRecords(phone)).toEqual([]);
  expect(await readOwnerToken(phone)).toBeUndefined();
});
