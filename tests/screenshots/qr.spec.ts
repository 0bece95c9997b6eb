import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { exportPng, LONGEST_NAME, openDoorSign, openQrScreen } from '../e2e/export/exportFixtures';
import { test } from './support/appFixtures';
import { OUTPUT_DIRECTORY, SMALL_SCREEN } from './support/captureScreen';

const NAMES_BY_SUFFIX = { '': 'Front door', '-long': LONGEST_NAME };

/** Exports look the same in dark and light, so each is saved once. */
async function saveImage(name: string, png: Buffer) {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await writeFile(path.join(OUTPUT_DIRECTORY, `${name}.png`), png);
}

function getQrPath({ tokens }) {
  return `/dots/${tokens[0].dotId}/qr`;
}

for (const [suffix, name] of Object.entries(NAMES_BY_SUFFIX)) {
  test(`shown${suffix}`, async ({ app, page, capture }) => {
    await openQrScreen(app, name);
    await page.getByRole('button', { name: 'Share or save' }).waitFor();
    await capture(`qr${suffix}`);
  });

  test.describe(() => {
    test.use(SMALL_SCREEN);

    test(`shown${suffix} on a small screen`, async ({ app, page, capture }) => {
      await openQrScreen(app, name);
      await page.getByRole('button', { name: 'Share or save' }).waitFor();
      await capture(`qr${suffix}-small`);
    });
  });
}

for (const [suffix, name] of Object.entries({ ...NAMES_BY_SUFFIX, '-emoji': 'Café 🌻 <A/B>' })) {
  test(`exported PNG${suffix}`, async ({ app, page }) => {
    await openQrScreen(app, name);
    await saveImage(`qr-export${suffix}`, await exportPng(page));
  });

  test(`door sign${suffix}`, async ({ app, page }) => {
    await openQrScreen(app, name);
    const signPage = await openDoorSign(app, page, suffix ? 'A4' : 'Letter');
    await saveImage(`qr-door-sign${suffix}`, await signPage.screenshot());
  });
}

test('paused', async ({ app, page, capture }) => {
  await app.open({ dots: [{ name: 'Garden gate', status: 'paused' }], path: getQrPath });
  await page.getByRole('button', { name: 'Share or save' }).waitFor();
  await capture('qr-paused');
});

test('export failed', async ({ app, page, capture }) => {
  await openQrScreen(app, 'Front door');
  await app.withFakes(({ exportService }) => exportService.faults.fail('shareFile'));
  await page.getByRole('button', { name: 'Share or save' }).click();
  await page.getByText("Couldn't export the QR code").waitFor();
  await capture('qr-export-failed');
});

test('deleted', async ({ app, page, capture }) => {
  await app.open({ path: '/dots/deleted-dot/qr' });
  await page.getByText('This dot was deleted').waitFor();
  await capture('qr-deleted');
});

test('needs a new code', async ({ app, page, backend, capture }) => {
  const { ownerToken, tokens } = await app.open({
    dots: [{ name: 'Front door' }],
    path: getQrPath,
  });
  await page.getByRole('button', { name: 'Share or save' }).waitFor();
  await page.request.post(`${backend.url}/tokens/${tokens[0].token}/revoke`, {
    headers: { Authorization: `Bearer ${ownerToken}` },
  });
  await app.reactivate();
  await page.getByText('Needs a new code').last().waitFor();
  await capture('qr-needs-code');
});
