import { encodeOwnerRecord } from '@dingdot/frontend/services/cloud/cloudRecords';
import { screen } from '@testing-library/react-native';

import {
  dumpDeviceStorage,
  FRONT_DOT,
  launchSecondDevice,
  readCloud,
  readOwnerToken,
} from '../support/deviceState';
import { waitForIdle } from '../support/requestTracker';
import { launchOwnerApp } from '../support/testApp';
import { pressButton } from '../support/userActions';

const launchPhone = () => launchOwnerApp({ dots: [FRONT_DOT] });

describe('signing out', () => {
  test('shows the retry screen and changes nothing on the device', async () => {
    const phone = await launchPhone();
    const storage = dumpDeviceStorage(phone);
    phone.services.cloudStore.setAccountStatus('noAccount');

    await phone.foreground();

    expect(await screen.findByText(/^Sign in to iCloud in Settings/)).toBeOnTheScreen();
    expect(await readOwnerToken(phone)).toBe(phone.ownerToken);
    expect(dumpDeviceStorage(phone)).toBe(storage);
  });

  test('and in again shows the same dots', async () => {
    const phone = await launchPhone();
    phone.services.cloudStore.setAccountStatus('noAccount');
    await phone.foreground();
    phone.services.cloudStore.setAccountStatus('available');

    await pressButton('Try again');

    expect(await screen.findByText('Street entrance')).toBeOnTheScreen();
  });

  test('is not assumed while iCloud is temporarily unavailable', async () => {
    const phone = await launchPhone();
    phone.services.cloudStore.setAccountStatus('temporarilyUnavailable');

    await phone.foreground();

    expect(screen.getByText('Street entrance')).toBeOnTheScreen();
  });
});

describe('an account change', () => {
  async function changeAccount(phone) {
    phone.services.cloudStore.switchAccount();
    await phone.foreground();
  }

  test("removes the previous owner's data from the screen and the device", async () => {
    const phone = await launchPhone();

    await changeAccount(phone);

    expect(await screen.findByText('Add your first door')).toBeOnTheScreen();
    expect(dumpDeviceStorage(phone)).not.toContain(phone.ownerToken);
    expect(dumpDeviceStorage(phone)).not.toMatch(/Front|Parcel/);
  });

  test("copies nothing to the new account's iCloud", async () => {
    const phone = await launchPhone();

    await changeAccount(phone);

    expect(readCloud(phone).dots).toEqual([]);
    expect(readCloud(phone).ownerToken).not.toBe(phone.ownerToken);
  });

  test("during a verification does not upload the previous owner's token", async () => {
    const phone = await launchPhone();
    phone.services.cloudStore.faults.hang('listRecords');
    await phone.foreground();
    await changeAccount(phone);

    phone.services.cloudStore.faults.release('listRecords');
    await waitForIdle();

    expect(readCloud(phone).ownerToken).not.toBe(phone.ownerToken);
  });

  test("deletes the previous owner's exported files", async () => {
    const phone = await launchPhone();
    await phone.services.exportService.sharePdf({ name: 'Front.pdf', html: 'Front' });

    await changeAccount(phone);

    expect(phone.services.exportService.getExports()).toEqual([]);
  });

  test("stops the previous owner's pushes, also if the new owner cannot register", async () => {
    const phone = await launchPhone();
    await phone.backend.addFault({ mode: 'failing', method: 'POST', path: '/owners' });
    await changeAccount(phone);

    await phone.ring(phone.tokens[0].token);

    expect(phone.services.notificationService.getNotifications()).toEqual([]);
  });

  test('keeps the old token, but not the cache, until the device has unregistered', async () => {
    const phone = await launchPhone();
    await phone.backend.addFault({ mode: 'unreachable', path: '/devices/unregister' });

    await changeAccount(phone);

    expect(await readOwnerToken(phone)).toBe(phone.ownerToken);
    expect(dumpDeviceStorage(phone)).not.toMatch(/Front|Parcel/);
  });

  test("and back again restores the first account's dots", async () => {
    const phone = await launchPhone();
    const firstAccount = phone.services.cloudStore.getAccount();
    await changeAccount(phone);

    phone.services.cloudStore.switchAccount(firstAccount);
    await phone.foreground();

    expect(await screen.findByText('Street entrance')).toBeOnTheScreen();
  });
});

describe('a reset of the iCloud data', () => {
  test('makes the device upload its token and dots again', async () => {
    const phone = await launchPhone();
    phone.services.cloudStore.getAccount().resetData();

    await phone.foreground();

    expect(readCloud(phone)).toMatchObject({
      ownerToken: phone.ownerToken,
      dots: [{ name: 'Front', locationLabel: 'Street entrance' }],
    });
  });

  test('loses no door to a new device that registers first', async () => {
    const phone = await launchPhone();
    phone.services.cloudStore.getAccount().resetData();
    const tablet = await launchSecondDevice(phone);

    await phone.launch();
    await tablet.launch();

    expect(await screen.findByText('Street entrance')).toBeOnTheScreen();
  });

  test('shows in Settings that iCloud is too full for the upload', async () => {
    const phone = await launchOwnerApp({ location: '/settings', dots: [FRONT_DOT] });
    phone.services.cloudStore.getAccount().resetData();
    phone.services.cloudStore.getAccount().setFull(true);

    await phone.foreground();

    expect(screen.getByText('Full')).toBeOnTheScreen();
  });

  test('keeps the app open while iCloud is full', async () => {
    const phone = await launchPhone();
    phone.services.cloudStore.getAccount().resetData();
    phone.services.cloudStore.getAccount().setFull(true);

    await phone.foreground();

    expect(screen.queryAllByText('Street entrance')).toHaveLength(1);
  });
});

describe('a conflict of two owner tokens that both have dots', () => {
  async function launchWithConflict() {
    const phone = await launchPhone();
    const otherOwner = await phone.backend.seedOwner({ dots: [{ name: 'Studio' }] });
    const cloudAccount = phone.services.cloudStore.getAccount();
    cloudAccount.resetData();
    cloudAccount.putRecord(encodeOwnerRecord(otherOwner.ownerToken));
    await phone.foreground();
    return { phone, otherOwner };
  }

  test("keeps this device's doors ringing", async () => {
    const { phone } = await launchWithConflict();

    await phone.ring(phone.tokens[0].token);

    expect(screen.getByText('Street entrance')).toBeOnTheScreen();
    expect(phone.services.notificationService.getNotifications()).toHaveLength(1);
  });

  test("leaves the other token in iCloud, without this device's dots", async () => {
    const { phone, otherOwner } = await launchWithConflict();

    expect(readCloud(phone)).toMatchObject({ ownerToken: otherOwner.ownerToken, dots: [] });
  });
});
