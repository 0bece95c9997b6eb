import { PREMIUM_DOTS } from '@dingdot/dev/scenarios/sampleDots';
import type { Page } from '@playwright/test';

import type { OwnerApp } from '../e2e/support/ownerApp';
import { test } from './support/appFixtures';
import { SMALL_SCREEN } from './support/captureScreen';

async function openDotDetail(app: OwnerApp, dot = PREMIUM_DOTS[0]) {
  await app.open({
    tier: 'premium',
    dots: [dot],
    path: ({ tokens }) => `/dots/${tokens[0].dotId}`,
  });
}

async function startScan(page: Page, buttonName = 'Write NFC tag') {
  await page.getByRole('button', { name: buttonName }).click();
  await page.getByText('Hold phone near the sticker').waitFor();
}

async function presentBlankTag(app: OwnerApp, page: Page) {
  await app.withFakes(({ tagWriter }) => tagWriter.presentTag());
  await page.getByText('Tag ready').waitFor();
}

for (const [suffix, options] of Object.entries({ '': {}, '-small': SMALL_SCREEN })) {
  test.describe(() => {
    test.use(options);

    test(`writing and locking${suffix}`, async ({ app, page, capture }) => {
      await openDotDetail(app);
      await startScan(page);
      await capture(`nfc-waiting${suffix}`);

      await presentBlankTag(app, page);
      await capture(`nfc-ready${suffix}`);

      await page.getByRole('button', { name: 'Lock sticker' }).click();
      await page.getByText('Lock this sticker for good?').waitFor();
      await capture(`nfc-lock-confirmation${suffix}`);

      await startScan(page, 'Lock permanently');
      await capture(`nfc-lock-waiting${suffix}`);

      await app.withFakes(({ tagWriter }) => tagWriter.presentTag(tagWriter.getLastTag()));
      await page.getByText('Sticker locked').waitFor();
      await capture(`nfc-locked${suffix}`);
    });
  });
}

for (const [name, failure] of Object.entries({
  'no-hardware': 'unsupported',
  'not-writable': 'notWritable',
  'connection-lost': 'connectionLost',
  mismatch: 'urlMismatch',
  failed: 'failed',
})) {
  test(name, async ({ app, page, capture }) => {
    await openDotDetail(app);
    await startScan(page);
    await app.withFakes(({ tagWriter }, result) => tagWriter.endSession(result), failure);
    await page.getByRole('button', { name: /Try again|Show QR code/ }).waitFor();
    await capture(`nfc-${name}`);
  });
}

test('paused dot', async ({ app, page, capture }) => {
  await openDotDetail(app, { name: 'Garden gate', status: 'paused' });
  await startScan(page);
  await presentBlankTag(app, page);
  await capture('nfc-ready-paused');
});

test('offline', async ({ app, page, capture }) => {
  await openDotDetail(app);
  await startScan(page);
  await app.withFakes(({ tagWriter, networkMonitor }) => {
    tagWriter.endSession('connectionLost');
    networkMonitor.setConnected(false);
  });
  await page.getByText('Reconnect to write or lock a tag').waitFor();
  await capture('nfc-offline');
});
