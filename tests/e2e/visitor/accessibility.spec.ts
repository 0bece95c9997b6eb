import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { test } from './support/visitorFixtures';
import { FAILED_TEXT, SENT_TEXT } from './support/visitorPage';
import { VISITOR_STATES } from './support/visitorStates';

test.describe('axe', () => {
  test.use({ reducedMotion: 'reduce' });

  for (const [name, enterState] of Object.entries(VISITOR_STATES)) {
    test(`the ${name} state has no violation in dark or light`, async ({
      page,
      backend,
      visitor,
      openDot,
      outage,
    }) => {
      await enterState({ page, backend, visitor, openDot, outage });

      for (const colorScheme of ['dark', 'light'] as const) {
        await page.emulateMedia({ colorScheme });
        const { violations } = await new AxeBuilder({ page }).analyze();
        expect(violations, colorScheme).toEqual([]);
      }
    });
  }
});

test('a visitor can write a note and ring by keyboard alone', async ({ page, openDot }) => {
  const dot = await openDot();

  await page.keyboard.press('Tab');
  await page.keyboard.type('Parcel');
  for (const key of ['Tab', 'Tab', 'Tab', 'Enter']) await page.keyboard.press(key);

  await expect(page.getByText(SENT_TEXT)).toBeVisible();
  expect(await dot.listEvents()).toMatchObject([{ note: 'Parcel' }]);
});

test('Enter in the note moves to Ring without ringing', async ({ visitor, openDot }) => {
  const dot = await openDot();

  await visitor.noteField.press('Enter');

  await expect(visitor.ringButton).toBeFocused();
  expect(await dot.listEvents()).toEqual([]);
});

test('the photo picker opens by keyboard', async ({ page, visitor, openDot }) => {
  await openDot({ acceptPhotos: true });
  const fileChooser = page.waitForEvent('filechooser');

  await visitor.photoInput.press('Space');

  expect((await fileChooser).isMultiple()).toBe(false);
});

test('the confirmation takes the focus', async ({ page, visitor, openDot }) => {
  await openDot();

  await visitor.ringButton.click();

  await expect(page.getByRole('heading', { name: SENT_TEXT })).toBeFocused();
});

test('a failure is an alert and leaves the focus on Ring', async ({
  page,
  backend,
  visitor,
  openDot,
}) => {
  await openDot();
  await backend.addFault({ mode: 'unreachable' });

  await visitor.ringButton.press('Enter');

  await expect(page.getByRole('alert')).toHaveText(FAILED_TEXT);
  await expect(visitor.ringButton).toBeFocused();
});

for (const [reducedMotion, animationName] of [
  ['no-preference', 'ripple'],
  ['reduce', 'none'],
] as const) {
  test(`with reduced motion "${reducedMotion}", Ring's animation is ${animationName}`, async ({
    page,
    visitor,
    openDot,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await openDot();
    await page.route('**/ring/*', () => undefined);

    await visitor.ringButton.click();

    await expect(visitor.ringButton).toHaveText('Ringing…');
    await expect(visitor.ringButton).toHaveCSS('animation-name', animationName);
  });
}

test.describe('at 200% zoom on a small phone', () => {
  test.use({ viewport: { width: 187, height: 333 }, deviceScaleFactor: 2 });

  for (const name of ['form', 'network-failure', 'replied', 'inactive', 'privacy']) {
    test(`the ${name} state does not scroll sideways`, async ({
      page,
      backend,
      visitor,
      openDot,
      outage,
    }) => {
      await VISITOR_STATES[name]({ page, backend, visitor, openDot, outage });

      await expect(page.locator('html')).toHaveJSProperty('scrollWidth', 187);
    });
  }
});
