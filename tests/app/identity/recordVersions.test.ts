import { getDotKey, OWNER_KEY } from '@dingdot/frontend/services/cloud/cloudRecords';
import { screen } from '@testing-library/react-native';

import { FRONT_DOT } from '../support/deviceState';
import { setUpFreshInstall, setUpOwner } from '../support/testApp';
import { pressButton } from '../support/userActions';

const NEWER_RECORD = '{"formatVersion":2,"data":{}}';

test.each([
  ['newer', NEWER_RECORD],
  ['damaged', '{"formatVer'],
])('a %s owner record in iCloud blocks onboarding and stays', async (_condition, value) => {
  const phone = await setUpFreshInstall();
  const cloudAccount = phone.services.cloudStore.getAccount();
  cloudAccount.putRecord({ key: OWNER_KEY, value });
  await phone.launch();

  await pressButton('Get started');

  expect(await screen.findByText('Update Dingdot')).toBeOnTheScreen();
  expect(cloudAccount.getRecords()).toEqual([{ key: OWNER_KEY, value }]);
});

test('a newer dot record stays in iCloud while its token shows the dot', async () => {
  const phone = await setUpOwner({ dots: [FRONT_DOT] });
  const record = { key: getDotKey(phone.tokens[0].dotId), value: NEWER_RECORD };
  phone.services.cloudStore.getAccount().putRecord(record);
  await phone.launch();
  await pressButton(/Front/);

  await pressButton(/^Pause/);

  expect(phone.services.cloudStore.getAccount().getRecords()).toContainEqual(record);
});

test('a newer keychain record is not overwritten', async () => {
  const phone = await setUpOwner();
  await phone.services.secretStore.setItem('identity', NEWER_RECORD);
  await phone.launch();

  await pressButton('Try again');

  expect(await screen.findByText('Update Dingdot')).toBeOnTheScreen();
  expect(phone.services.secretStore.getItems().identity).toBe(NEWER_RECORD);
});

test('a failed keychain read is retried instead of starting onboarding again', async () => {
  const phone = await setUpOwner({ dots: [FRONT_DOT] });
  phone.services.secretStore.faults.fail('getItem', { count: 1 });
  await phone.launch();

  await pressButton('Try again');

  expect(await screen.findByText('Street entrance')).toBeOnTheScreen();
});
