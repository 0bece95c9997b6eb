import { decodeCloudSnapshot } from '@dingdot/frontend/services/cloud/cloudRecords';
import { createDeviceRecords } from '@dingdot/frontend/services/session/deviceRecords';

import type { TestDevice } from './testApp';
import { completeOnboarding } from './userActions';

export const FRONT_DOT = {
  name: 'Front',
  locationLabel: 'Street entrance',
  events: [{ ageMs: 60_000, note: 'Parcel' }],
};

export function readCloud({ services }: TestDevice) {
  return decodeCloudSnapshot(services.cloudStore.getAccount().getRecords());
}

export async function readOwnerToken({ services }: TestDevice) {
  return (await createDeviceRecords(services).identity.read())?.ownerToken;
}

/** Returns everything that the device has stored, as one text. */
export function dumpDeviceStorage({ services }: TestDevice) {
  return JSON.stringify([services.cacheStore.getItems(), services.secretStore.getItems()]);
}

/** Onboards another device on the iCloud account of `device`, and leaves it running. */
export async function launchSecondDevice(device: TestDevice) {
  const secondDevice = device.addDevice();
  await secondDevice.launch();
  await completeOnboarding();
  return secondDevice;
}
