import { createFakeTag } from '@dingdot/dev/fakes/fakeTag';
import { screen } from '@testing-library/react-native';

import { pressButton } from '../support/userActions';
import { openNfcSheet } from './nfcFixtures';

async function openLockConfirmation() {
  const app = await openNfcSheet();
  const tag = await app.presentTag();
  await pressButton('Lock sticker');
  return { ...app, tag };
}

test('"Lock sticker" warns about rotation before any session opens', async () => {
  const { tagWriter } = await openLockConfirmation();

  expect(screen.getByText(/If you rotate the token, you'll need a new sticker/)).toBeOnTheScreen();
  expect(tagWriter.isSessionOpen()).toBe(false);
});

test('"Not now" returns to "Tag ready" without a session', async () => {
  const { tagWriter } = await openLockConfirmation();

  await pressButton('Not now');

  expect(screen.getByRole('heading', { name: 'Tag ready' })).toBeOnTheScreen();
  expect(tagWriter.isSessionOpen()).toBe(false);
});

test('confirming locks the written sticker', async () => {
  const app = await openLockConfirmation();

  await pressButton('Lock permanently');
  await app.presentTag(app.tag);

  expect(app.tag.isLocked).toBe(true);
  expect(screen.getByRole('heading', { name: 'Sticker locked' })).toBeOnTheScreen();
});

test('a sticker with another URL is refused and stays unchanged', async () => {
  const app = await openLockConfirmation();
  await pressButton('Lock permanently');

  const otherTag = await app.presentTag(createFakeTag({ url: 'https://example.com/' }));

  expect(otherTag).toMatchObject({ url: 'https://example.com/', isLocked: false });
  expect(screen.getByText("This sticker doesn't hold this door's link")).toBeOnTheScreen();
});

test('"Try again" after a lost connection repeats the lock', async () => {
  const app = await openLockConfirmation();
  await pressButton('Lock permanently');
  await app.endSession('connectionLost');

  await pressButton('Try again');
  await app.presentTag(app.tag);

  expect(app.tag.isLocked).toBe(true);
});

test('after a cancelled lock, the next sticker is written but not locked', async () => {
  const app = await openLockConfirmation();
  await pressButton('Lock permanently');
  await app.endSession('cancelled');

  await pressButton('Write NFC tag');

  expect(await app.presentTag()).toMatchObject({ url: app.ringUrl, isLocked: false });
});

test('locking is disabled offline', async () => {
  const app = await openLockConfirmation();

  await app.goOffline();

  expect(screen.getByRole('button', { name: 'Lock permanently' })).toBeDisabled();
});
