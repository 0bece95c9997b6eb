import { installNativeModule } from './nativeModule';

/** `apsEnvironment` is the provisioning profile's value, and null without a profile. */
export const application = { apsEnvironment: null as string | null };

beforeEach(() => {
  application.apsEnvironment = null;
});

installNativeModule('ExpoApplication', {
  applicationId: 'app.dingdot',
  getPushNotificationServiceEnvironmentAsync: async () => application.apsEnvironment,
});
