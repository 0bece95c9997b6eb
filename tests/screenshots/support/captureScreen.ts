import path from 'node:path';

import type { Page } from '@playwright/test';

export const OUTPUT_DIRECTORY = path.join(__dirname, '../../../screenshots');

/** Longer than the sheet and screen transitions, which run in JavaScript. */
const TRANSITION_DURATION_MS = 450;

/** The viewport of an iPhone SE, for `test.use`. */
export const SMALL_SCREEN = { viewport: { width: 375, height: 667 } };

/** Saves `page` as screenshots/<name>-dark.png and screenshots/<name>-light.png. */
export async function captureScreen(page: Page, name: string) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(TRANSITION_DURATION_MS);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}-${colorScheme}.png`) });
  }
}
