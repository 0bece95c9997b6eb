import { expect } from '@playwright/test';

import { getButton } from '../support/ownerActions';
import { test } from '../support/ownerFixtures';

test.beforeEach(async ({ app, page }) => {
  await app.open({ path: '/settings' });
  await getButton(page, /^Quiet hours/).click();
  await page.getByText('Silence rings', { exact: true }).click();
  await getButton(page, 'Starts 10:00 PM').click();
});

test('a start time chosen on the wheel is saved', async ({ page }) => {
  await page.getByRole('listbox', { name: 'Hour' }).getByRole('option', { name: '9' }).click();
  await page.getByRole('listbox', { name: 'Minute' }).getByRole('option', { name: '02' }).click();

  await getButton(page, 'Save').click();
  await getButton(page, 'Save').waitFor({ state: 'hidden' });
  await getButton(page, 'Back').click();

  await expect(page.getByText('9:02 PM to 7:00 AM')).toBeVisible();
});

test('scrolling a column of the wheel changes the time', async ({ page }) => {
  await page.getByRole('listbox', { name: 'Period' }).hover();

  await page.mouse.wheel(0, -100);

  await expect(getButton(page, 'Starts 10:00 AM')).toBeVisible();
});
