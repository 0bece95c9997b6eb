import { expect, type Page } from '@playwright/test';

import { getButton, getPhone } from '../support/ownerActions';
import { test } from '../support/ownerFixtures';

const findText = (page: Page, text: string) => getPhone(page).getByText(text, { exact: true });
const getSwitch = (page: Page, name: string) => page.getByRole('switch', { name });

async function selectOption(page: Page, name: string, label: string) {
  await page.getByRole('combobox', { name }).selectOption({ label });
}

async function pressAppButton(page: Page, name: string | RegExp) {
  await getPhone(page).getByRole('button', { name }).click();
}

test.use({ viewport: { width: 1440, height: 920 } });

test.beforeEach(async ({ app, page }) => {
  await app.open({ dots: [{ name: 'Front', locationLabel: 'Street entrance' }] });
  await findText(page, 'Street entrance').waitFor();
});

test('signing out of iCloud shows the retry screen until signing in', async ({ page }) => {
  await selectOption(page, 'Account', 'Signed out');
  await findText(page, 'Sign in to iCloud in Settings to use the app').waitFor();

  await selectOption(page, 'Account', 'Signed in');

  await expect(findText(page, 'Street entrance')).toBeVisible();
});

test('switching the iCloud account shows a new owner', async ({ page }) => {
  await getButton(page, 'Switch account').click();

  await expect(findText(page, 'Add your first door')).toBeVisible();
});

test('a reset of full iCloud storage shows in Settings', async ({ page }) => {
  await getSwitch(page, 'Storage is full').check();

  await getButton(page, 'Reset iCloud data').click();
  await getPhone(page).getByRole('tab', { name: 'Settings' }).click();

  await expect(findText(page, 'Full')).toBeVisible();
});

test('a subscription can be started and refunded', async ({ page }) => {
  await getSwitch(page, 'Premium').check();
  await findText(page, '1 of 10 dots').waitFor();

  await getButton(page, 'Refund').click();

  await expect(findText(page, '1 of 10 dots')).toBeHidden();
});

test('a cancelled renewal shows the end date in Settings', async ({ page }) => {
  await getSwitch(page, 'Premium').check();

  await getButton(page, 'Cancel renewal').click();
  await getPhone(page).getByRole('tab', { name: 'Settings' }).click();

  await expect(getPhone(page).getByText(/Ends \w+ \d+/)).toBeVisible();
});

test('a pending purchase can be approved', async ({ page }) => {
  await selectOption(page, 'Next purchase', 'Awaits approval');
  await pressAppButton(page, /^Add/);
  await pressAppButton(page, 'Buy yearly');

  await getButton(page, 'Approve purchase').click();

  await expect(findText(page, '1 of 10 dots')).toBeVisible();
});

for (const fault of ['Unreachable', 'Failing', 'Losing responses']) {
  test(`the backend fault "${fault}" shows the Offline tag until it ends`, async ({ page }) => {
    const offlineTag = findText(page, 'Offline').first();
    await selectOption(page, 'Backend', fault);
    await offlineTag.waitFor();

    await selectOption(page, 'Backend', 'Working');

    await expect(offlineTag).toBeHidden();
  });
}

test('a restart without a network shows the cached dots', async ({ page }) => {
  await getSwitch(page, 'Network').uncheck();

  await Promise.all([
    page.waitForEvent('framenavigated'),
    getButton(page, 'Restart the app').click(),
  ]);

  await expect(findText(page, 'Street entrance')).toBeVisible();
});

test('a reinstall shows the same dots after onboarding', async ({ page }) => {
  await getButton(page, 'Reinstall').click();

  await pressAppButton(page, 'Get started');
  await pressAppButton(page, 'Continue');

  await expect(findText(page, 'Street entrance')).toBeVisible();
});
