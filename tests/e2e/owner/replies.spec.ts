import { expect } from '@playwright/test';

import { getButton, getPushBanner, submitRing } from '../support/ownerActions';
import { test } from '../support/ownerFixtures';

test.beforeEach(async ({ app, visitorPage }) => {
  const { tokens } = await app.open({ dots: [{ name: 'Front' }] });
  await app.waitForDeviceRegistration();
  await submitRing(visitorPage, tokens[0].ringUrl, 'Parcel');
});

test("a reply from the notification's action appears on the visitor's page", async ({
  page,
  visitorPage,
}) => {
  await getPushBanner(page).getByRole('button', { name: 'On my way' }).click();

  await expect(visitorPage.getByText('On my way')).toBeVisible();
});

test("a reply from the tapped notification's Event detail appears on the visitor's page", async ({
  page,
  visitorPage,
}) => {
  await getPushBanner(page).getByText('Parcel').click();
  await page.getByText('Reply to your visitor').waitFor();

  await getButton(page, 'Leave it at the door').click();

  await expect(visitorPage.getByText('Leave it at the door')).toBeVisible();
});
