import { expect } from '@playwright/test';

import { test } from './support/visitorFixtures';
import { FAILED_TEXT, INACTIVE_TEXT, SENT_TEXT, WAIT_TEXT } from './support/visitorPage';

test.use({ javaScriptEnabled: false, reducedMotion: 'reduce' });

test('the form rings with its note', async ({ page, visitor, openDot }) => {
  const dot = await openDot();

  await visitor.noteField.fill('Café & parcel');
  await visitor.ringButton.click();

  await expect(page.getByText(SENT_TEXT)).toBeVisible();
  expect(await dot.listEvents()).toMatchObject([{ note: 'Café & parcel' }]);
});

test('a form without fields rings', async ({ page, visitor, openDot }) => {
  await openDot({ acceptNotes: false });

  await visitor.ringButton.click();

  await expect(page.getByText(SENT_TEXT)).toBeVisible();
});

test('controls that need the script are hidden', async ({ page, visitor, openDot }) => {
  await openDot({ acceptPhotos: true });

  await expect(page.getByRole('button')).toHaveText(['Ring', 'Change language']);
  await expect(visitor.photoInput).toBeHidden();
});

test('a ring too soon shows the wait text and keeps the note', async ({
  page,
  visitor,
  openDot,
}) => {
  await openDot();
  await visitor.ringButton.click();
  await visitor.ringAgainButton.click();

  await visitor.noteField.fill('Parcel');
  await visitor.ringButton.click();

  await expect(page.getByText(WAIT_TEXT)).toBeVisible();
  await expect(visitor.noteField).toHaveValue('Parcel');
});

test('a ring too soon without a note shows the wait text', async ({
  page,
  backend,
  visitor,
  openDot,
}) => {
  const dot = await openDot();
  await backend.ring(dot.token);

  await visitor.ringButton.click();

  await expect(page.getByText(WAIT_TEXT)).toBeVisible();
});

test('a note that the dot no longer accepts is reported', async ({ page, visitor, openDot }) => {
  const dot = await openDot();
  await dot.updateDot({ notesAllowed: false });

  await visitor.noteField.fill('Parcel');
  await visitor.ringButton.click();

  await expect(page.getByText('Your note was left out')).toBeVisible();
});

test('a dot paused after the page loaded shows as inactive', async ({ page, visitor, openDot }) => {
  const dot = await openDot();
  await dot.updateDot({ active: false });

  await visitor.ringButton.click();

  await expect(page.getByText(INACTIVE_TEXT)).toBeVisible();
});

test('a retry after an outage delivers the note', async ({ page, visitor, openDot, outage }) => {
  const dot = await openDot();
  await outage.start();
  await visitor.noteField.fill('Parcel');
  await visitor.ringButton.click();
  await expect(page.getByText(FAILED_TEXT)).toBeVisible();
  await outage.end();

  await visitor.ringButton.click();

  await expect(page.getByText(SENT_TEXT)).toBeVisible();
  expect(await dot.listEvents()).toMatchObject([{ note: 'Parcel' }]);
});

test('a chosen language lasts through the ring', async ({ page, visitor, openDot }) => {
  await openDot();
  await visitor.languageMenu.selectOption('de');
  await page.getByRole('button', { name: 'Change language' }).click();

  await page.getByRole('button', { name: 'Klingeln' }).click();

  await expect(page.getByText('Der Bewohner wurde benachrichtigt')).toBeVisible();
});
