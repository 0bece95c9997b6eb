import { createExpoExportService } from '@dingdot/frontend/services/adapters/expoExportService';
import { createExpoPhotoPicker } from '@dingdot/frontend/services/adapters/expoPhotoPicker';
import { expoSystemSettings } from '@dingdot/frontend/services/adapters/expoSystemSettings';
import { NativeTimePicker } from '@dingdot/frontend/services/adapters/NativeTimePicker';
import { createNfcTagWriter } from '@dingdot/frontend/services/adapters/nfcTagWriter';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { registerDevMenuItems } from 'expo-dev-client';
import type { ComponentType } from 'react';

import { DevApp } from '../device/DevApp';
import { subscribeToDevice } from '../device/deviceSnapshot';
import { getDevApiUrl, launchDevice } from '../device/launchDevice';
import { SCENARIO_IDS, SCENARIO_TITLES, type ScenarioId } from '../scenarios/scenarioTitles';

const NEXT_SCENARIO_KEY = 'dingdot.dev.nextScenario';

async function restartWithScenario(scenarioId: ScenarioId) {
  await AsyncStorage.setItem(NEXT_SCENARIO_KEY, scenarioId);
  await reloadAppAsync();
}

/**
 * iCloud, the App Store and push stay fake, so they need no setup in Apple's portals. NFC, the
 * share sheet, the pickers and links are real. The developer menu lists the scenarios.
 */
export async function loadIphoneRoot(): Promise<ComponentType> {
  await registerDevMenuItems(
    SCENARIO_IDS.map((scenarioId) => ({
      name: `Scenario: ${SCENARIO_TITLES[scenarioId]}`,
      callback: () => void restartWithScenario(scenarioId),
    })),
  );

  const storedId = await AsyncStorage.getItem(NEXT_SCENARIO_KEY);
  await AsyncStorage.removeItem(NEXT_SCENARIO_KEY);
  const { services: fakes, saveDevice } = await launchDevice(
    getDevApiUrl(),
    SCENARIO_IDS.find((scenarioId) => scenarioId === storedId),
  );
  subscribeToDevice(fakes, () => void saveDevice());

  const services = {
    ...fakes,
    exportService: createExpoExportService(),
    photoPicker: createExpoPhotoPicker(),
    systemSettings: expoSystemSettings,
    tagWriter: (await fakes.tagWriter.isSupported()) ? createNfcTagWriter() : fakes.tagWriter,
    TimePicker: NativeTimePicker,
  };

  return function IphoneRoot() {
    return <DevApp services={services} />;
  };
}
