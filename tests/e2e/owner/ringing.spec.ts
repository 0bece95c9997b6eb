import { SECOND_MS } from '@dingdot/contract/time';
import { expect } from '@playwright/test';

import {
  addFirstDot,
  completeOnboarding,
  getButton,
  getLogRows,
  getPushBanner,
  scanQrCode,
  submitRing,
} from '../support/ownerActions';
import { test } from '../support/ownerFixtures';

test.use({ fixedTime: '2027-01-11T09:41:00Z' });

test('Acceptance check 3: a ring with a note, from the scanned QR code, is pushed and logged', async ({
  app,
  page,
  visitorPage,
}) => {
  await app.openFreshInstall();
  await completeOnboarding(page);
  await addFirstDot(page, 'Front');
  await getButton(page, 'Show QR').click();

  await submitRing(visitorPage, await scanQrCode(page, 'Front'), 'Parcel');

  await expect(visitorPage.getByText('The owner has been notified')).toBeVisible();
  await expect(getPushBanner(page).getByRole('button', { name: 'Front Parcel' })).toBeVisible({
    timeout: 10 * SECOND_MS,
  });
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Log' }).click();
  await expect(getLogRows(page, 'Front')).toHaveAccessibleName('Unread, Front, 9:41 AM, Parcel');
});

test('Acceptance check 4: a ring without a note is pushed as "Someone is at the door"', async ({
  app,
  page,
  visitorPage,
}) => {
  const { tokens } = await app.open({ dots: [{ name: 'Front' }] });
  await app.waitForDeviceRegistration();

  await submitRing(visitorPage, tokens[0].ringUrl);

  await expect(getPushBanner(page).getByText('Someone is at the door')).toBeVisible();
});

test('Acceptance check 8: a second ring within 5 seconds is told to wait and is not logged', async ({
  app,
  backend,
  page,
  visitorPage,
}) => {
  const { tokens } = await app.open({ dots: [{ name: 'Front' }], path: '/log' });
  await submitRing(visitorPage, tokens[0].ringUrl, 'First');
  await visitorPage.getByText('The owner has been notified').waitFor();
  await backend.advanceClock(4 * SECOND_MS);

  await submitRing(visitorPage, tokens[0].ringUrl, 'Second');

  await expect(visitorPage.getByText('Please wait a moment before ringing again')).toBeVisible();
  await page.reload();
  await expect(getLogRows(page, 'Front')).toHaveText([/First/]);
  expect(await backend.listPushes()).toHaveLength(1);
});
