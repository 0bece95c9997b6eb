import { expect } from '@playwright/test';
import sharp from 'sharp';

import {
  createJpeg,
  createNoiseJpeg,
  createQuadrantImage,
  readQuadrantColors,
} from '../../support/images';
import { test } from './support/visitorFixtures';
import { FAILED_TEXT, SENT_TEXT } from './support/visitorPage';

const PHOTO_DOT = { acceptPhotos: true };

test('a dot without photos has no picker', async ({ visitor, openDot }) => {
  await openDot();

  await expect(visitor.ringButton).toBeVisible();
  await expect(visitor.photoInput).toHaveCount(0);
});

test('the picker does not ask for the camera', async ({ visitor, openDot }) => {
  await openDot(PHOTO_DOT);

  await expect(visitor.photoInput).not.toHaveAttribute('capture');
});

test('a large photo is resized to 1600 px before the upload', async ({ visitor, openDot }) => {
  await openDot(PHOTO_DOT);

  await visitor.choosePhoto(await createJpeg(4000, 3000));

  await expect(visitor.photoPreview).toHaveJSProperty('naturalWidth', 1600);
  await expect(visitor.photoPreview).toHaveJSProperty('naturalHeight', 1200);
});

test('a photo of noise fits the upload limit', async ({ page, visitor, openDot }) => {
  const dot = await openDot(PHOTO_DOT);

  await visitor.choosePhoto(await createNoiseJpeg(1600, { quality: 100 }));
  await visitor.ringButton.click();

  await expect(page.getByText(SENT_TEXT)).toBeVisible();
  expect(await dot.listEvents()).toMatchObject([{ hasPhoto: true }]);
});

test('a photo with an EXIF rotation arrives upright', async ({ page, visitor, openDot }) => {
  const dot = await openDot(PHOTO_DOT);
  const rotatedClockwise = createQuadrantImage(800, 600).withMetadata({ orientation: 6 });

  await visitor.choosePhoto(await rotatedClockwise.jpeg().toBuffer());
  await visitor.ringButton.click();

  await expect(page.getByText(SENT_TEXT)).toBeVisible();
  const colors = await readQuadrantColors(await dot.getFirstPhoto());
  expect(colors).toEqual(['blue', 'red', 'white', 'green']);
});

test('a transparent PNG arrives on white', async ({ page, visitor, openDot }) => {
  const dot = await openDot(PHOTO_DOT);
  const png = sharp({ create: { width: 64, height: 64, channels: 4, background: '#0000' } }).png();

  await visitor.choosePhoto(await png.toBuffer(), 'image/png');
  await visitor.ringButton.click();

  await expect(page.getByText(SENT_TEXT)).toBeVisible();
  const colors = await readQuadrantColors(await dot.getFirstPhoto());
  expect(colors).toEqual(['white', 'white', 'white', 'white']);
});

test('an unreadable file is reported and the ring goes through', async ({
  page,
  visitor,
  openDot,
}) => {
  await openDot(PHOTO_DOT);

  await visitor.choosePhoto(Buffer.from('not an image'));
  await expect(page.getByRole('alert')).toContainText("Couldn't read that photo");
  await visitor.ringButton.click();

  await expect(page.getByText(SENT_TEXT)).toBeVisible();
});

test('a readable photo clears the report of an unreadable one', async ({
  page,
  visitor,
  openDot,
}) => {
  await openDot(PHOTO_DOT);
  await visitor.choosePhoto(Buffer.from('not an image'));
  await expect(page.getByText("Couldn't read that photo")).toBeVisible();

  await visitor.choosePhoto();

  await expect(page.getByText("Couldn't read that photo")).toBeHidden();
});

test('a removed photo is not sent', async ({ page, visitor, openDot }) => {
  const dot = await openDot(PHOTO_DOT);
  await visitor.choosePhoto();

  await page.getByRole('button', { name: 'Remove photo' }).click();
  await visitor.ringButton.click();

  await expect.poll(dot.listEvents).toMatchObject([{ hasPhoto: false }]);
});

for (const [buttonName, hasPhoto] of [
  ['Ring', true],
  ['Ring without the photo', false],
] as const) {
  test(`after a failed upload, "${buttonName}" sends hasPhoto ${hasPhoto}`, async ({
    page,
    backend,
    visitor,
    openDot,
  }) => {
    const dot = await openDot(PHOTO_DOT);
    await backend.addFault({ mode: 'failing', method: 'POST', count: 1 });
    await visitor.noteField.fill('Parcel');
    await visitor.choosePhoto();
    await visitor.ringButton.click();
    await expect(page.getByText(FAILED_TEXT)).toBeVisible();

    await page.getByRole('button', { name: buttonName, exact: true }).click();

    await expect.poll(dot.listEvents).toMatchObject([{ note: 'Parcel', hasPhoto }]);
  });
}
