import { cloudKit } from './doubles/cloudKit';
import { coreNfc } from './doubles/coreNfc';
import './doubles/keychain';
import './doubles/network';
import './doubles/photoLibrary';
import { storeKit } from './doubles/storeKit';
import './doubles/systemSheets';
import { userNotifications } from './doubles/userNotifications';

import { DAY_MS } from '@dingdot/contract/time';
import { openTestBackend } from '@dingdot/dev/backend/host/hostClient';
import { encodeFakeTransaction } from '@dingdot/dev/fakes/fakeTransaction';
import { createServices } from '@dingdot/frontend/services/adapters/createServices';
import { screen } from '@testing-library/react-native';

import { Ntag21x } from '../../support/ntag21x';
import { readTagUrl } from '../../support/ntagNdef';
import { startAppProcess } from '../support/appProcess';
import { completeOnboarding, pressButton, typeText } from '../support/userActions';

let backend;
let terminateApp: () => void;

/** Records a transaction whose signed form the test backend accepts. */
async function approvePurchase(productId: string) {
  const purchaseTimeMs = Date.now();
  const expirationTimeMs = purchaseTimeMs + 365 * DAY_MS;
  const { signedTransaction } = encodeFakeTransaction({
    originalTransactionId: '1',
    productId,
    purchaseDate: purchaseTimeMs,
    signedDate: purchaseTimeMs,
    expiresDate: expirationTimeMs,
    revocationDate: null,
  });
  storeKit.history.push({
    jws: signedTransaction,
    productId,
    subscriptionGroupId: 'premium',
    purchaseTimeMs,
    expirationTimeMs,
    isRevoked: false,
  });
  return 'purchased';
}

beforeEach(async () => {
  backend = await openTestBackend();
  // The trailing slash is a common way to write an origin.
  process.env.EXPO_PUBLIC_API_URL = `${backend.url}/`;
  terminateApp = startAppProcess(createServices(), '/');
});

afterEach(async () => {
  terminateApp();
  await backend.close();
});

test('with the production services, an owner onboards, adds a dot, writes a tag and buys Premium', async () => {
  await completeOnboarding();

  await pressButton('Add a door');
  await typeText('Name', 'Front');
  await pressButton('Save');
  expect([...cloudKit.zone.values()]).toContainEqual(expect.stringContaining('"Front"'));

  coreNfc.tag = new Ntag21x('NTAG215');
  await pressButton('Write NFC tag');
  await screen.findByText('Tag ready');
  await pressButton('Done');
  await backend.ring(readTagUrl(coreNfc.tag).split('/').at(-1));
  expect(await backend.listPushes()).toMatchObject([
    { title: 'Front', deviceTokens: [userNotifications.deviceToken] },
  ]);

  storeKit.confirmPurchase.mockImplementation(approvePurchase);
  await pressButton(/Rotate token/);
  await pressButton('Buy yearly');
  await pressButton(/Rotate token/);
  expect(
    await screen.findByText(/Existing stickers and printed codes will stop working/),
  ).toBeOnTheScreen();
});
