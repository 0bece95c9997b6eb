import { expect } from '@playwright/test';
import sharp from 'sharp';

import { decodeQrCode } from '../support/decodeQrCode';
import { test } from '../support/ownerFixtures';
import { exportPng, LONGEST_NAME, openQrScreen } from './exportFixtures';

/** Returns the distance from each edge of `png` to the nearest pixel that is not white. */
async function measureMargins(png: Buffer) {
  const { width, height } = await sharp(png).metadata();
  const { info } = await sharp(png)
    .trim({ background: 'white' })
    .toBuffer({ resolveWithObject: true });
  const left = -info.trimOffsetLeft;
  const top = -info.trimOffsetTop;
  return { left, top, right: width - left - info.width, bottom: height - top - info.height };
}

test('the exported PNG is at least 1024 px on each side', async ({ app, page }) => {
  await openQrScreen(app, 'Front');

  const { format, width, height } = await sharp(await exportPng(page)).metadata();

  expect(format).toBe('png');
  expect(Math.min(width, height)).toBeGreaterThanOrEqual(1024);
});

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`in ${colorScheme} mode`, () => {
    test.use({ colorScheme });

    test('the exported PNG decodes to the ring URL', async ({ app, page }) => {
      const ringUrl = await openQrScreen(app, 'Front');

      expect(await decodeQrCode(await exportPng(page))).toBe(ringUrl);
    });

    test('the code on the screen decodes to the ring URL', async ({ app, page }) => {
      const ringUrl = await openQrScreen(app, 'Front');

      const screenshot = await page.getByRole('img', { name: 'QR code for Front' }).screenshot();

      expect(await decodeQrCode(screenshot)).toBe(ringUrl);
    });
  });
}

test('in dark mode, the exported PNG has a white quiet zone', async ({ app, page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await openQrScreen(app, 'Front');
  // The URL needs 37 modules a side, and the quiet zone 4 more at each edge.
  const quietZonePx = Math.floor(1024 / 45) * 4;

  const { left, top, right } = await measureMargins(await exportPng(page));

  expect(Math.min(left, top, right)).toBeGreaterThanOrEqual(quietZonePx);
});

for (const [description, name] of [
  ['40 characters', LONGEST_NAME],
  ['40 wide letters', 'W'.repeat(40)],
  ['40 emoji', '🏠'.repeat(40)],
]) {
  test(`a name of ${description} stays inside the exported PNG`, async ({ app, page }) => {
    await openQrScreen(app, name);

    const margins = await measureMargins(await exportPng(page));

    expect(Math.min(...Object.values(margins))).toBeGreaterThanOrEqual(48);
  });
}
