import { application } from './doubles/application';
import { flushPromises } from './doubles/nativeModule';
import { emitDeviceToken, userNotifications } from './doubles/userNotifications';

import { subscribeToDeviceToken } from '@dingdot/frontend/services/adapters/deviceToken';
import { AppState } from 'react-native';

let unsubscribe: () => void;
let emitAppState: (state: string) => void;

async function collectDevices() {
  const devices = [];
  unsubscribe = subscribeToDeviceToken((device) => devices.push(device));
  await flushPromises();
  return devices;
}

beforeEach(() => {
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_event, listener) => {
    emitAppState = listener;
    return { remove() {} };
  });
});

afterEach(() => unsubscribe());

test.each([
  ['development', 'sandbox'],
  ['production', 'production'],
  [null, 'production'],
])(
  'with aps-environment %s, the raw token is delivered once for %s',
  async (value, environment) => {
    application.apsEnvironment = value;

    expect(await collectDevices()).toEqual([{ deviceToken: 'a1b2c3d4', environment }]);
  },
);

test('a changed token is delivered', async () => {
  const devices = await collectDevices();

  emitDeviceToken('ffee');
  await flushPromises();

  expect(devices).toMatchObject([{ deviceToken: 'a1b2c3d4' }, { deviceToken: 'ffee' }]);
});

test('a failed registration is retried when the app returns to the foreground', async () => {
  userNotifications.deviceToken = null;
  const devices = await collectDevices();
  userNotifications.deviceToken = 'ffee';

  emitAppState('active');
  await flushPromises();

  expect(devices).toMatchObject([{ deviceToken: 'ffee' }]);
});

test('a token that arrives just before unsubscribing is not delivered', async () => {
  const devices = await collectDevices();

  emitDeviceToken('ffee');
  unsubscribe();
  await flushPromises();

  expect(devices).toHaveLength(1);
});

test("registering does not enable Expo's push service", async () => {
  await collectDevices();

  expect(userNotifications.expoRegistration).toBeNull();
});
