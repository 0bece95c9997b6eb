import { MIN_RING_INTERVAL_MS, REQUEST_TIMEOUT_MS } from '@dingdot/contract/limits';
import { expect } from '@playwright/test';

import { test } from './support/visitorFixtures';
import { FAILED_TEXT, INACTIVE_TEXT, SENT_TEXT, WAIT_TEXT } from './support/visitorPage';

test('a ring with a note is confirmed and pushed', async ({ page, backend, visitor, openDot }) => {
  await openDot({ name: 'Front' });

  await visitor.noteField.fill('Parcel');
  await visitor.ringButton.click();

  await expect(page.getByText(SENT_TEXT)).toBeVisible();
  await expect.poll(backend.listPushes).toMatchObject([{ title: 'Front', body: 'Parcel' }]);
});

test('a second tap during the request sends nothing', async ({ page, visitor, openDot }) => {
  await openDot();
  let requestCount = 0;
  await page.route('**/ring/*', () => void (requestCount += 1));

  await visitor.ringButton.dblclick();

  await expect(visitor.ringButton).toBeDisabled();
  await expect.poll(() => requestCount).toBe(1);
});

test('the same note rings again after a success', async ({ page, backend, visitor, openDot }) => {
  const dot = await openDot();
  await visitor.ringButton.click();
  await visitor.ringAgainButton.click();
  await backend.advanceClock(MIN_RING_INTERVAL_MS);

  await visitor.ringButton.click();

  await expect(page.getByText(SENT_TEXT)).toBeVisible();
  expect(await dot.listEvents()).toHaveLength(2);
});

test('a paused dot shows the inactive page', async ({ page, visitor, openDot }) => {
  await openDot({ status: 'paused' });

  await expect(page.getByRole('heading', { name: INACTIVE_TEXT })).toBeVisible();
  await expect(visitor.ringButton).toHaveCount(0);
});

test('a dot paused after the page loaded shows as inactive', async ({ page, visitor, openDot }) => {
  const dot = await openDot();
  await dot.updateDot({ active: false });

  await visitor.ringButton.click();

  await expect(page.getByRole('heading')).toHaveText(INACTIVE_TEXT);
});

test.describe('within the rate limit of an earlier ring', () => {
  test.beforeEach(async ({ page, backend, visitor, openDot }) => {
    await page.clock.install({ time: 0 });
    const dot = await openDot();
    await page.clock.pauseAt(60_000);
    await backend.ring(dot.token);
    await backend.advanceClock(5_000);
    await visitor.noteField.fill('Parcel');
    await visitor.ringButton.click();
    await expect(page.getByRole('alert')).toHaveText(WAIT_TEXT);
  });

  test('Ring counts down the remaining time', async ({ page, visitor }) => {
    await page.clock.runFor(3_000);

    await expect(page.getByRole('timer')).toHaveText('0:12');
    await expect(visitor.ringButton).toBeDisabled();
  });

  test('the end of the countdown restores the form', async ({ page, visitor }) => {
    await page.clock.runFor(15_000);

    await expect(page.getByText(WAIT_TEXT)).toBeHidden();
    await expect(visitor.ringButton).toBeEnabled();
    await expect(visitor.noteField).toHaveValue('Parcel');
  });
});

for (const mode of ['unreachable', 'failing'] as const) {
  test(`a backend that is ${mode} shows the failure and keeps the note`, async ({
    page,
    backend,
    visitor,
    openDot,
  }) => {
    await openDot();
    await backend.addFault({ mode });

    await visitor.noteField.fill('Parcel');
    await visitor.ringButton.click();

    await expect(page.getByText(FAILED_TEXT)).toBeVisible();
    await expect(visitor.noteField).toHaveValue('Parcel');
  });
}

test('a request without a response fails after exactly 10 s', async ({
  page,
  visitor,
  openDot,
}) => {
  await page.clock.install({ time: 0 });
  await openDot();
  await page.clock.pauseAt(60_000);
  await page.route('**/ring/*', () => undefined);
  await visitor.ringButton.click();

  await page.clock.runFor(REQUEST_TIMEOUT_MS - 1);
  await expect(visitor.ringButton).toHaveText('Ringing…');
  await page.clock.runFor(1);

  await expect(page.getByText(FAILED_TEXT)).toBeVisible();
});

test.describe('after a lost response', () => {
  test.beforeEach(async ({ page }) => {
    await page.route(
      '**/ring/*',
      async (route) => {
        await route.fetch();
        await route.abort();
      },
      { times: 1 },
    );
  });

  test('a retry is confirmed without a second event', async ({ page, visitor, openDot }) => {
    const dot = await openDot();
    await visitor.ringButton.click();
    await expect(page.getByText(FAILED_TEXT)).toBeVisible();

    await visitor.ringButton.click();

    await expect(page.getByText(SENT_TEXT)).toBeVisible();
    expect(await dot.listEvents()).toHaveLength(1);
  });

  test('a changed note is a new ring', async ({ page, backend, visitor, openDot }) => {
    const dot = await openDot();
    await visitor.ringButton.click();
    await expect(page.getByText(FAILED_TEXT)).toBeVisible();
    await backend.advanceClock(MIN_RING_INTERVAL_MS);

    await visitor.noteField.fill('Parcel');
    await visitor.ringButton.click();

    await expect(page.getByText(SENT_TEXT)).toBeVisible();
    expect(await dot.listEvents()).toMatchObject([{ note: null }, { note: 'Parcel' }]);
  });
});

test('Try again on the outage page loads the form', async ({ page, visitor, openDot, outage }) => {
  await outage.start();
  await openDot();
  await expect(page.getByRole('heading', { name: FAILED_TEXT })).toBeVisible();
  await outage.end();

  await page.getByRole('link', { name: 'Try again' }).click();

  await expect(visitor.ringButton).toBeVisible();
});
