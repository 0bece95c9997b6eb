import { MIN_RING_INTERVAL_MS } from '@dingdot/contract/limits';
import { REPLY_WINDOW_MS } from '@dingdot/contract/replies';
import { expect, type Page } from '@playwright/test';

import { test as base } from './support/visitorFixtures';
import { SENT_TEXT } from './support/visitorPage';

const POLL_INTERVAL_MS = 1_000;

/** The page's clock is paused, so a poll happens only when a test advances it. */
const test = base.extend({
  rungDot: [
    async ({ page, visitor, openDot }, use) => {
      await page.clock.install({ time: 0 });
      const dot = await openDot();
      await page.clock.pauseAt(60_000);
      await visitor.ringButton.click();
      await expect(page.getByText(SENT_TEXT)).toBeVisible();
      await use(dot);
    },
    { auto: true },
  ],
});

/** Returns the number of requests that the page starts in the next five poll intervals. */
async function countPolls(page: Page): Promise<number> {
  await page.evaluate(() => {
    window.pollCount = 0;
    const sendRequest = window.fetch;
    window.fetch = (...args) => {
      window.pollCount += 1;
      return sendRequest(...args);
    };
  });
  await page.clock.runFor(5 * POLL_INTERVAL_MS);
  return page.evaluate(() => window.pollCount);
}

/** Advances one poll interval at a time, until the page shows `text`. */
async function pollUntilText(page: Page, text: string) {
  await expect(async () => {
    await page.clock.runFor(POLL_INTERVAL_MS);
    await expect(page.getByText(text)).toBeVisible({ timeout: 250 });
  }).toPass({ timeout: 10_000 });
}

test('a reply is announced within one poll interval', async ({ page, rungDot }) => {
  await rungDot.replyToFirstRing('on_my_way');

  await page.clock.runFor(POLL_INTERVAL_MS);

  await expect(page.getByRole('status')).toContainText('On my way');
});

test('a changed reply replaces the first', async ({ page, rungDot }) => {
  await rungDot.replyToFirstRing('on_my_way');
  await pollUntilText(page, 'On my way');

  await rungDot.replyToFirstRing('leave_at_door');
  await pollUntilText(page, 'Leave it at the door');

  await expect(page.getByText('On my way')).toBeHidden();
});

test("a reply appears in the visitor's language", async ({ page, visitor, rungDot }) => {
  await visitor.languageMenu.selectOption('es');
  await expect(page.locator('html')).toHaveAttribute('lang', 'es');
  await rungDot.replyToFirstRing('one_minute');

  await page.clock.runFor(POLL_INTERVAL_MS);

  await expect(page.getByText('Un minuto, por favor')).toBeVisible();
});

test('a reply reaches a visitor who returned to the form', async ({ page, visitor, rungDot }) => {
  await visitor.ringAgainButton.click();
  await rungDot.replyToFirstRing('on_my_way');

  await page.clock.runFor(POLL_INTERVAL_MS);

  await expect(page.getByText('On my way')).toBeVisible();
});

test('a reply to the first of two rings appears', async ({ page, backend, visitor, rungDot }) => {
  await backend.advanceClock(MIN_RING_INTERVAL_MS);
  await visitor.ringAgainButton.click();
  await visitor.ringButton.click();
  await expect(page.getByText(SENT_TEXT)).toBeVisible();
  await rungDot.replyToFirstRing('on_my_way');

  await page.clock.runFor(POLL_INTERVAL_MS);

  await expect(page.getByText('On my way')).toBeVisible();
});

test('polling survives a failed request', async ({ page, backend, rungDot }) => {
  await rungDot.replyToFirstRing('on_my_way');
  await backend.addFault({ mode: 'failing', method: 'GET', path: '/reply', count: 1 });

  await pollUntilText(page, 'On my way');

  await expect(page.getByText('The owner replied')).toBeVisible();
});

test('a hidden page does not poll', async ({ page }) => {
  await page.evaluate(() => Object.defineProperty(document, 'hidden', { value: true }));

  expect(await countPolls(page)).toBe(0);
});

test('the hint to keep the page open ends with the reply window', async ({ page }) => {
  await expect(page.getByText('Keep this page open')).toBeVisible();

  await page.clock.fastForward(REPLY_WINDOW_MS);

  await expect(page.getByText('Keep this page open')).toBeHidden();
});
