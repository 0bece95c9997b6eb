import { expoSystemSettings } from '@dingdot/frontend/services/adapters/expoSystemSettings';
import { Linking } from 'react-native';

test("openAppSettings opens the app's page in Settings", async () => {
  await expoSystemSettings.openAppSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('openUrl passes the URL to the system', async () => {
  await expoSystemSettings.openUrl('https://ring.example.com/terms');

  expect(Linking.openURL).toHaveBeenCalledWith('https://ring.example.com/terms');
});
