import AsyncStorage from '@react-native-async-storage/async-storage';

import { createControlClient, type ControlClient } from '../backend/controlClient';
import { createFakeServices, type FakeServices } from '../fakes/fakeServices';
import { SCENARIOS } from '../scenarios/scenarios';
import type { ScenarioId } from '../scenarios/scenarioTitles';
import { restoreDevice, serializeDevice, SNAPSHOT_KEY } from './deviceSnapshot';

const PUSH_POLL_INTERVAL_MS = 500;

/** `npm run dev` sets the variable. */
export function getDevApiUrl(): string {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL is not set: start with `npm run dev`');
  return apiUrl;
}

/** Stands in for APNs, by moving the fake sender's pushes to the device. */
async function pollPushes(services: FakeServices, backend: ControlClient) {
  if (services.networkMonitor.isConnected()) {
    // The next poll retries while the backend restarts.
    const pushes = await backend.listPushes().catch(() => []);
    pushes.forEach(services.notificationService.deliverPush);
  }
  setTimeout(() => void pollPushes(services, backend), PUSH_POLL_INTERVAL_MS);
}

/** Returns the fakes in the state of `scenarioId`, or else as `saveDevice` last saved them. */
export async function launchDevice(apiUrl: string, scenarioId?: ScenarioId) {
  const services = createFakeServices({ apiUrl });
  const backend = createControlClient(apiUrl);
  const { storageId } = await backend.getStatus();

  if (scenarioId) {
    await backend.clearFaults();
    await SCENARIOS[scenarioId](services, backend);
  } else {
    const snapshot = await AsyncStorage.getItem(SNAPSHOT_KEY);
    if (snapshot) restoreDevice(services, storageId, snapshot);
  }

  const saveDevice = () => AsyncStorage.setItem(SNAPSHOT_KEY, serializeDevice(services, storageId));
  await saveDevice();
  void pollPushes(services, backend);
  return { services, saveDevice };
}
