import './phone.css';

import type { ComponentType } from 'react';
import { Appearance } from 'react-native';

import { getDevApiUrl, launchDevice } from '../device/launchDevice';
import { parseScenarioId } from '../scenarios/scenarioTitles';
import { connectBrowserEffects, reactivateApp } from './browserEffects';
import { DEVICE_READY_MESSAGE } from './previewWindow';
import { SystemBars } from './SystemBars';
import { TimeWheel } from './TimeWheel';

export async function loadPhoneRoot(): Promise<ComponentType> {
  document.documentElement.classList.add('phone');
  // react-native-web lacks this method, which on iOS only restyles the system's own views.
  Appearance.setColorScheme = () => undefined;

  // Without the query, a reload keeps the state. The router reads the URL when it is imported.
  const scenarioId = parseScenarioId(location.search);
  if (scenarioId) history.replaceState(null, '', location.pathname);

  const apiUrl = window.launchOptions?.apiUrl ?? getDevApiUrl();
  const { services, saveDevice } = await launchDevice(apiUrl, scenarioId);
  // localStorage is synchronous, so saving a long log after each change would block the page.
  window.addEventListener('pagehide', () => void saveDevice());
  await connectBrowserEffects(services);
  window.launchOptions?.beforeLaunch?.(services);
  const { DevApp } = await import('../device/DevApp');
  const appServices = { ...services, TimePicker: TimeWheel };

  window.previewDevice = { services, reactivateApp };
  window.parent.postMessage(DEVICE_READY_MESSAGE, location.origin);

  return function PhoneRoot() {
    return (
      <>
        <DevApp services={appServices} />
        <SystemBars clock={services.clock} />
      </>
    );
  };
}
