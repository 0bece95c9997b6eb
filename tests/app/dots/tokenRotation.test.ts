import { screen } from '@testing-library/react-native';

import { fetchRingPage, INACTIVE_PAGE } from '../support/backendRequests';
import { launchDotDetail } from '../support/testApp';
import { confirmRotation, pressButton, pressRotateInSheet } from '../support/userActions';

const WARNING = 'Existing stickers and printed codes will stop working';
const REMINDER = /^Replace the sticker and any printed code/;

async function openConfirmation() {
  const app = await launchDotDetail({ tier: 'premium', dots: [{ name: 'Front' }] });
  await pressButton(/Rotate token/);
  await screen.findByText(WARNING);
  return { ...app, getToken: async () => (await app.backend.listTokens(app.ownerToken))[0] };
}

test('Acceptance check 5: after a rotation, the old URL is inactive and the new one rings', async () => {
  const app = await openConfirmation();

  await confirmRotation();

  expect(await fetchRingPage(app.tokens[0].ringUrl)).toEqual(INACTIVE_PAGE);
  await app.ring((await app.getToken()).token, { note: 'Parcel' });
  expect(await screen.findByText('Parcel')).toBeOnTheScreen();
});

test('a rotation leads to the NFC sheet, which writes the new URL', async () => {
  const app = await openConfirmation();
  await confirmRotation();
  await screen.findByText('Hold phone near the sticker');

  const tag = app.services.tagWriter.presentTag();

  await screen.findByText('Tag ready');
  expect(tag.url).toBe((await app.getToken()).ringUrl);
});

test('without NFC, a rotation leads to the QR screen', async () => {
  const { services } = await openConfirmation();
  services.tagWriter.setSupported(false);

  await confirmRotation();

  expect(await screen.findByRole('img', { name: 'QR code for Front' })).toBeOnTheScreen();
});

test('after a rotation, the detail screen has the new version and a reminder', async () => {
  await openConfirmation();

  await confirmRotation();

  expect(await screen.findByText('Token v2')).toBeOnTheScreen();
  expect(screen.getByText(REMINDER)).toBeOnTheScreen();
});

test('the reminder is still there after a restart', async () => {
  const app = await openConfirmation();
  await confirmRotation();

  await app.launch({ location: `/dots/${app.tokens[0].dotId}` });

  expect(await screen.findByText(REMINDER)).toBeOnTheScreen();
});

test('a dismissed reminder stays away after a restart', async () => {
  const app = await openConfirmation();
  await confirmRotation();
  await pressButton('Dismiss');

  await app.launch({ location: `/dots/${app.tokens[0].dotId}` });

  await screen.findByText('Token v2');
  expect(screen.queryAllByText(REMINDER)).toHaveLength(0);
});

test('after the sticker is rewritten, the reminder names only the printed code', async () => {
  const { services } = await openConfirmation();
  await confirmRotation();
  await screen.findByText('Hold phone near the sticker');

  services.tagWriter.presentTag();
  await pressButton('Done');

  expect(screen.getByText('Replace any printed code too.')).toBeOnTheScreen();
  expect(screen.queryAllByText(REMINDER)).toHaveLength(0);
});

test('Cancel keeps the token', async () => {
  const app = await openConfirmation();

  await pressButton('Cancel');

  expect(screen.queryAllByText(WARNING)).toHaveLength(0);
  expect((await app.getToken()).version).toBe(1);
});

test('a rotation in progress cannot be cancelled', async () => {
  const { backend } = await openConfirmation();
  await backend.addFault({ mode: 'hanging', path: '/rotate' });

  pressRotateInSheet();

  expect(await screen.findByRole('button', { name: 'Rotate token', busy: true })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled();
});

test('a failed rotation shows the error in the confirmation', async () => {
  const { backend } = await openConfirmation();
  await backend.addFault({ mode: 'failing', path: '/rotate' });

  await confirmRotation();

  expect(await screen.findByText(/try again/i)).toBeOnTheScreen();
  expect(screen.getByText(WARNING)).toBeOnTheScreen();
});

test('on free, Rotate token opens the Paywall', async () => {
  await launchDotDetail({ dots: [{ name: 'Front' }] });

  await pressButton(/Rotate token/);

  expect(await screen.findByText('Dingdot Premium')).toBeOnTheScreen();
});
