import { expect } from '@playwright/test';

import { decodeQrCode } from '../support/decodeQrCode';
import { test } from '../support/ownerFixtures';
import { LONGEST_NAME, openDoorSign, openQrScreen } from './exportFixtures';

const MARKUP_NAME = '</text><b>A&amp;B</b>';

function countPdfPages(pdf: Buffer) {
  return pdf.toString('latin1').match(/\/Type \/Page\b/g)?.length;
}

for (const [description, name] of [
  ['a short name', 'Front'],
  ['a 40-character name', LONGEST_NAME],
  ['markup in the name', MARKUP_NAME],
]) {
  test(`the sign with ${description} decodes to the ring URL`, async ({ app, page }) => {
    const ringUrl = await openQrScreen(app, name);

    const signPage = await openDoorSign(app, page, 'Letter');

    expect(await decodeQrCode(await signPage.screenshot())).toBe(ringUrl);
  });
}

for (const paper of ['A4', 'Letter'] as const) {
  test(`the sign is one page on ${paper}`, async ({ app, page }) => {
    await openQrScreen(app, LONGEST_NAME);

    const signPage = await openDoorSign(app, page, paper);

    expect(countPdfPages(await signPage.pdf({ format: paper }))).toBe(1);
  });
}

test('markup in the name appears on the sign as text', async ({ app, page }) => {
  await openQrScreen(app, MARKUP_NAME);

  const signPage = await openDoorSign(app, page, 'Letter');

  await expect(signPage.locator('body')).toContainText(MARKUP_NAME);
});

test("a name of 40 wide letters stays inside the sign's frame", async ({ app, page }) => {
  await openQrScreen(app, 'W'.repeat(40));
  const signPage = await openDoorSign(app, page, 'Letter');

  const frame = await signPage.locator('rect').first().boundingBox();
  const firstLine = await signPage.locator('text', { hasText: 'WWW' }).first().boundingBox();

  expect(firstLine.width).toBeLessThan(frame.width);
});
