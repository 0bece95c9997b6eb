import { expect } from '@playwright/test';

import { test } from './support/visitorFixtures';

test.describe('in a browser set to Brazilian Portuguese', () => {
  test.use({ locale: 'pt-BR' });

  test('the page is in Portuguese', async ({ page, openDot }) => {
    await openDot();

    await expect(page.getByRole('button', { name: 'Tocar' })).toBeVisible();
    await expect(page.locator('html')).toHaveAttribute('lang', 'pt');
  });
});

test('Arabic is right-to-left around a left-to-right name', async ({ page, openDot }) => {
  await openDot({ name: 'Flat 2 (back)' }, '?lang=ar');

  await expect(page.getByRole('main')).toHaveCSS('direction', 'rtl');
  await expect(page.getByRole('heading', { level: 1 })).toHaveCSS('direction', 'ltr');
});

test('an Arabic note is right-to-left on the English page', async ({ visitor, openDot }) => {
  await openDot();

  await visitor.noteField.fill('طرد');

  await expect(visitor.noteField).toHaveCSS('direction', 'rtl');
});

test('switching the language keeps the note and the photo', async ({ page, visitor, openDot }) => {
  await openDot({ acceptPhotos: true });
  await visitor.noteField.fill('Parcel');
  await visitor.choosePhoto();

  await visitor.languageMenu.selectOption('de');

  await expect(page.getByLabel('Nachricht')).toHaveValue('Parcel');
  await expect(visitor.photoPreview).toBeVisible();
});

test('a switched page has the same texts as its reload', async ({ page, visitor, openDot }) => {
  await openDot({ acceptPhotos: true });
  await visitor.languageMenu.selectOption('ar');
  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
  const switchedText = await page.getByRole('main').textContent();

  await page.reload();

  expect(await page.getByRole('main').textContent()).toBe(switchedText);
});

test('the inactive page can switch language', async ({ page, visitor, openDot }) => {
  await openDot({ status: 'paused' });

  await visitor.languageMenu.selectOption('fr');

  await expect(page.getByRole('heading')).toHaveText('Cette sonnette n’est plus active');
});

test('a failed switch returns the menu to its language', async ({ backend, visitor, openDot }) => {
  await openDot();
  await backend.addFault({ mode: 'unreachable' });

  await visitor.languageMenu.selectOption('de');

  await expect(visitor.languageMenu).toHaveValue('en');
});
