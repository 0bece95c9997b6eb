import { createFakeTag } from '@dingdot/dev/fakes/fakeTag';
import { screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';

import { sendOwnerRequest } from '../support/backendRequests';
import { confirmRotation, pressButton } from '../support/userActions';
import { openDotDetail, openNfcSheet } from './nfcFixtures';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));

const PROMPT = 'Hold phone near the sticker';

test('opening the sheet prompts for the sticker and opens a session', async () => {
  const { tagWriter } = await openNfcSheet();

  expect(screen.getByRole('heading', { name: PROMPT })).toBeOnTheScreen();
  expect(tagWriter.isSessionOpen()).toBe(true);
});

test('a blank sticker gets the ring URL, and the sheet says "Tag ready"', async () => {
  const app = await openNfcSheet();

  const tag = await app.presentTag();

  expect(tag).toMatchObject({ url: app.ringUrl, isLocked: false });
  expect(screen.getByRole('heading', { name: 'Tag ready' })).toBeOnTheScreen();
});

test('a written sticker plays the success haptic', async () => {
  const app = await openNfcSheet();
  jest.mocked(notificationAsync).mockClear();

  await app.presentTag();

  expect(jest.mocked(notificationAsync).mock.calls).toEqual([['success']]);
});

test("a paused dot's sticker comes with a warning that it won't ring", async () => {
  const app = await openNfcSheet({ name: 'Front', status: 'paused' });

  await app.presentTag();

  expect(screen.getByText("Paused. It won't ring until you resume.")).toBeOnTheScreen();
});

test('reopening the sheet after "Tag ready" writes another sticker', async () => {
  const app = await openNfcSheet();
  await app.presentTag();
  await pressButton('Done');

  await pressButton('Write NFC tag');

  expect((await app.presentTag()).url).toBe(app.ringUrl);
});

test('without NFC hardware, the sheet leads to the QR code', async () => {
  const { tagWriter } = await openDotDetail();
  tagWriter.setSupported(false);

  await pressButton('Write NFC tag');
  expect(screen.getByText("This device can't write tags — use a QR code")).toBeOnTheScreen();
  await pressButton('Show QR code');

  expect(screen.getByRole('img', { name: 'QR code for Front' })).toBeOnTheScreen();
});

test.each([
  ['read-only', { isLocked: true }],
  ['too small', { capacityBytes: 46 }],
])('a sticker that is %s is refused with the kind to use', async (_condition, overrides) => {
  const app = await openNfcSheet();

  await app.presentTag(createFakeTag(overrides));

  expect(screen.getByText('Use a writable NTAG213 or larger sticker')).toBeOnTheScreen();
});

test.each([
  ['connectionLost', 'The sticker moved away too soon'],
  ['urlMismatch', "This sticker doesn't hold this door's link"],
  ['failed', "Couldn't reach the sticker"],
] as const)('the result %s shows "%s"', async (result, message) => {
  const app = await openNfcSheet();

  await app.endSession(result);

  expect(screen.getByRole('heading', { name: message })).toBeOnTheScreen();
});

test('"Try again" after a lost connection writes the sticker', async () => {
  const app = await openNfcSheet();
  await app.endSession('connectionLost');

  await pressButton('Try again');

  expect((await app.presentTag()).url).toBe(app.ringUrl);
});

test('"Try again" is disabled offline, with the reason', async () => {
  const app = await openNfcSheet();
  await app.endSession('connectionLost');

  await app.goOffline();

  expect(screen.getByRole('button', { name: 'Try again' })).toBeDisabled();
  expect(screen.getByText('Reconnect to write or lock a tag')).toBeOnTheScreen();
});

test("the system's timeout or cancellation closes the sheet", async () => {
  const app = await openNfcSheet();

  await app.endSession('cancelled');

  expect(screen.queryAllByText(PROMPT)).toHaveLength(0);
  expect(screen.queryAllByRole('button', { name: 'Try again' })).toHaveLength(0);
});

test('"Cancel" closes the sheet and ends the session', async () => {
  const { tagWriter } = await openNfcSheet();

  await pressButton('Cancel');

  expect(screen.queryAllByText(PROMPT)).toHaveLength(0);
  expect(tagWriter.isSessionOpen()).toBe(false);
});

test('a sheet reopened while the cancelled session is closing starts its scan afterwards', async () => {
  const app = await openNfcSheet();
  jest.spyOn(app.tagWriter, 'cancelSession').mockResolvedValueOnce();
  await pressButton('Cancel');
  await pressButton('Write NFC tag');

  await app.endSession('cancelled');

  expect((await app.presentTag()).url).toBe(app.ringUrl);
});

test('unmounting the sheet ends the session', async () => {
  const app = await openNfcSheet();

  app.terminate();

  expect(app.tagWriter.isSessionOpen()).toBe(false);
});

test('after a rotation, the only URL sent to the tag writer is the new one', async () => {
  const app = await openDotDetail();
  const writeUrl = jest.spyOn(app.tagWriter, 'writeUrl');

  await pressButton(/^Rotate token/);
  await confirmRotation();

  const [{ ringUrl: newRingUrl }] = await app.backend.listTokens(app.ownerToken);
  expect(newRingUrl).not.toBe(app.ringUrl);
  expect(writeUrl.mock.calls).toEqual([[newRingUrl]]);
});

test('a rotation on another device restarts the scan with the new URL', async () => {
  const app = await openNfcSheet();

  await sendOwnerRequest(app, 'POST', `/tokens/${app.tokens[0].token}/rotate`);
  await app.foreground();

  const [{ ringUrl: newRingUrl }] = await app.backend.listTokens(app.ownerToken);
  expect(newRingUrl).not.toBe(app.ringUrl);
  expect((await app.presentTag()).url).toBe(newRingUrl);
});
