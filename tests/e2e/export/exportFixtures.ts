import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import type { OwnerApp } from '../support/ownerApp';

export const LONGEST_NAME = 'Warehouse and workshop, Marktplatz 1208B';

/** The paper sizes in CSS pixels. */
const PAPER_SIZES = {
  A4: { width: 794, height: 1123 },
  Letter: { width: 816, height: 1056 },
};

/** Opens the QR screen of a new dot, and resolves with its ring URL. */
export async function openQrScreen(app: OwnerApp, name: string) {
  const owner = await app.open({
    dots: [{ name }],
    path: ({ tokens }) => `/dots/${tokens[0].dotId}/qr`,
  });
  return owner.tokens[0].ringUrl;
}

export async function exportPng(page: Page) {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share or save' }).click();
  return readFile(await (await download).path());
}

/** Shares the door sign, and loads its HTML in a new page with the size of `paper`. */
export async function openDoorSign(app: OwnerApp, page: Page, paper: keyof typeof PAPER_SIZES) {
  await page.getByRole('button', { name: 'Share PDF' }).click();
  await page.waitForFunction(() => window.previewDevice.services.exportService.getExports().length);
  const [{ html }] = await app.withFakes(({ exportService }) => exportService.getExports());

  const signPage = await page.context().newPage();
  await signPage.setViewportSize(PAPER_SIZES[paper]);
  await signPage.emulateMedia({ media: 'print' });
  await signPage.setContent(html);
  return signPage;
}
