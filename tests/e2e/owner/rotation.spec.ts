import { expect } from '@playwright/test';

import { getButton, scanQrCode, submitRing } from '../support/ownerActions';
import { test } from '../support/ownerFixtures';

test('Acceptance check 5: after a rotation, the old URL is inactive and the new one rings', async ({
  app,
  page,
  visitorPage,
}) => {
  const owner = await app.open({
    tier: 'premium',
    dots: [{ name: 'Front' }],
    path: ({ tokens }) => `/dots/${tokens[0].dotId}`,
    // Without NFC, a rotation leads to the QR screen.
    beforeLaunch: ({ tagWriter }) => tagWriter.setSupported(false),
  });

  await page.getByRole('button', { name: 'Turn off old stickers and codes' }).click();
  await getButton(page, 'Rotate token').click();
  const newUrl = await scanQrCode(page, 'Front');

  await visitorPage.goto(owner.tokens[0].ringUrl);
  await expect(visitorPage.getByText('This doorbell is no longer active')).toBeVisible();
  await submitRing(visitorPage, newUrl);
  await expect(visitorPage.getByText('The owner has been notified')).toBeVisible();
});
