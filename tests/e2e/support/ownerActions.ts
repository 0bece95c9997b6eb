import { expect, type Page } from '@playwright/test';

import { decodeQrCode } from './decodeQrCode';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Returns the frame that runs the app in a desktop window. */
export function getPhone(page: Page) {
  return page.getByTitle('iPhone').contentFrame();
}

export function getPushBanner(page: Page) {
  return page.getByRole('region', { name: 'Notification' });
}

/** Matches the rows of the log, whose names contain the dot's name and the time. */
export function getLogRows(page: Page, dotName: string) {
  return getButton(page, new RegExp(`${dotName}, \\d+:\\d\\d`));
}

export async function completeOnboarding(page: Page) {
  await getButton(page, 'Get started').click();
  await getButton(page, 'Continue').click();
}

/** Starts on the empty Dots list and ends on Dot detail. */
export async function addFirstDot(page: Page, name: string) {
  await getButton(page, 'Add a door').click();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await getButton(page, 'Save').click();
  await getButton(page, 'Show QR').waitFor();
}

/** Resolves with the URL in the rendered pixels of the QR screen. */
export async function scanQrCode(page: Page, dotName: string) {
  const qrCode = page.getByRole('img', { name: `QR code for ${dotName}` });
  let url: string | undefined;
  // A closing sheet can still cover the code.
  await expect.poll(async () => (url = await decodeQrCode(await qrCode.screenshot()))).toBeTruthy();
  return url!;
}

/** Rings from the visitor's page at `ringUrl`, without waiting for the result. */
export async function submitRing(visitorPage: Page, ringUrl: string, note = '') {
  await visitorPage.goto(ringUrl);
  await visitorPage.getByLabel('Leave a note').fill(note);
  await getButton(visitorPage, 'Ring').click();
}
