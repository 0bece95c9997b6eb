import { expect } from '@playwright/test';

import { addFirstDot, getButton, getLogRows, scanQrCode } from '../support/ownerActions';
import { test } from '../support/ownerFixtures';

test('Acceptance check 6: the ring page of a dot created on free has no photo picker', async ({
  app,
  page,
  visitorPage,
}) => {
  await app.open();
  await addFirstDot(page, 'Front');
  await getButton(page, 'Show QR').click();

  await visitorPage.goto(await scanQrCode(page, 'Front'));

  await expect(getButton(visitorPage, 'Ring')).toBeVisible();
  await expect(visitorPage.getByLabel('Add photo')).toHaveCount(0);
});

test('Acceptance check 6: with "Accept photos" on Premium, a photo ring shows a thumbnail in the log', async ({
  app,
  backend,
  page,
  visitorPage,
}) => {
  const { tokens } = await app.open({ tier: 'premium', dots: [{ name: 'Front' }] });
  await page.getByRole('button', { name: 'Front' }).click();
  await getButton(page, 'Edit').click();
  await page.getByRole('switch', { name: 'Accept photos' }).click();
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Log' }).click();

  await visitorPage.goto(tokens[0].ringUrl);
  await visitorPage.getByLabel('Add photo').setInputFiles({
    name: 'parcel.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from(await backend.getPhoto('parcel')),
  });
  await visitorPage.getByText('Photo attached').waitFor();
  await getButton(visitorPage, 'Ring').click();

  const thumbnail = getLogRows(page, 'Front').locator('img');
  await expect
    .poll(() => thumbnail.evaluate((image: HTMLImageElement) => image.naturalWidth))
    .toBeGreaterThan(0);
});
