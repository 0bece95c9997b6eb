import type { DeviceRegistration } from '@dingdot/contract/schemas/owners';
import { getIosPushNotificationServiceEnvironmentAsync } from 'expo-application';
import { addPushTokenListener, getDevicePushTokenAsync } from 'expo-notifications';
import { AppState } from 'react-native';

import type { Unsubscribe } from '../ports';

async function buildRegistration(deviceToken: string): Promise<DeviceRegistration> {
  // App Store and TestFlight builds have no provisioning profile, for which the result is null.
  const entitlement = await getIosPushNotificationServiceEnvironmentAsync();
  return { deviceToken, environment: entitlement === 'development' ? 'sandbox' : 'production' };
}

export function subscribeToDeviceToken(
  listener: (device: DeviceRegistration) => void,
): Unsubscribe {
  let isSubscribed = true;
  let hasFailed = false;

  // The result is not used, because each successful request also emits the token event.
  function requestDeviceToken() {
    hasFailed = false;
    getDevicePushTokenAsync().catch(() => {
      hasFailed = true;
    });
  }

  const tokenSubscription = addPushTokenListener(({ data }) => {
    void buildRegistration(String(data)).then((device) => {
      if (isSubscribed) listener(device);
    });
  });
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active' && hasFailed) requestDeviceToken();
  });
  requestDeviceToken();

  return () => {
    isSubscribed = false;
    tokenSubscription.remove();
    appStateSubscription.remove();
  };
}
