import { expect } from '@playwright/test';

import { test } from './support/visitorFixtures';
import { SENT_TEXT } from './support/visitorPage';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

test('280 emoji sequences fit and arrive whole', async ({ page, visitor, openDot }) => {
  const dot = await openDot();
  const note = FAMILY_EMOJI.repeat(280);

  await visitor.noteField.fill(note);
  await expect(page.getByText('280/280')).toBeVisible();
  await visitor.ringButton.click();

  await expect.poll(dot.listEvents).toMatchObject([{ note }]);
});

test('a note of 281 characters gets a warning', async ({ page, visitor, openDot }) => {
  await openDot();

  await visitor.noteField.fill('a'.repeat(281));

  await expect(page.getByRole('status')).toHaveText('Too long: the end will be cut off');
});

test('a one-tap note fills the field', async ({ page, visitor, openDot }) => {
  await openDot();

  await page.getByRole('button', { name: 'Delivery' }).click();

  await expect(visitor.noteField).toHaveValue('Delivery');
  await expect(page.getByRole('button', { pressed: true })).toHaveText('Delivery');
});

test('a second tap clears a one-tap note', async ({ page, visitor, openDot }) => {
  await openDot();

  await page.getByRole('button', { name: 'Delivery' }).dblclick();

  await expect(visitor.noteField).toHaveValue('');
});

test('a one-tap note replaces another', async ({ page, visitor, openDot }) => {
  await openDot();

  await page.getByRole('button', { name: 'Delivery' }).click();
  await page.getByRole('button', { name: 'Visitor' }).click();

  await expect(visitor.noteField).toHaveValue('Visitor');
});

test('a one-tap note keeps typed text', async ({ page, visitor, openDot }) => {
  await openDot();
  await visitor.noteField.fill('flat 2');

  await page.getByRole('button', { name: 'Delivery' }).click();

  await expect(visitor.noteField).toHaveValue('Delivery: flat 2');
});

test('a one-tap note in Japanese reaches the owner in English', async ({ page, openDot }) => {
  const dot = await openDot({}, '?lang=ja');

  await page.getByRole('button', { name: '配達' }).click();
  await page.getByRole('button', { name: '呼び出す' }).click();

  await expect.poll(dot.listEvents).toMatchObject([{ note: 'Delivery' }]);
});

test('Ring again starts with an empty note', async ({ visitor, openDot }) => {
  await openDot();
  await visitor.noteField.fill('Parcel');
  await visitor.ringButton.click();

  await visitor.ringAgainButton.click();

  await expect(visitor.noteField).toHaveValue('');
});

test('a dot without notes rings with no note field', async ({ page, visitor, openDot }) => {
  await openDot({ acceptNotes: false });
  await expect(visitor.noteField).toHaveCount(0);

  await visitor.ringButton.click();

  await expect(page.getByText(SENT_TEXT)).toBeVisible();
});

test('a note that the dot no longer accepts is reported', async ({ page, visitor, openDot }) => {
  const dot = await openDot();
  await dot.updateDot({ notesAllowed: false });

  await visitor.noteField.fill('Parcel');
  await visitor.ringButton.click();

  await expect(page.getByText('Your note was left out')).toBeVisible();
});

test('a blank note is not reported as left out', async ({ page, visitor, openDot }) => {
  await openDot();

  await visitor.noteField.fill(' \u200B ');
  await visitor.ringButton.click();

  await expect(page.getByText(SENT_TEXT)).toBeVisible();
  await expect(page.getByText('Your note was left out')).toBeHidden();
});
