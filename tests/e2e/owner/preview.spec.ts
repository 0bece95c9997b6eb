import {
  getScenarioPath,
  SCENARIO_IDS,
  type ScenarioId,
} from '@dingdot/dev/scenarios/scenarioTitles';
import { expect, type Page } from '@playwright/test';

import { addFirstDot, completeOnboarding, getButton, getPhone } from '../support/ownerActions';
import { test } from '../support/ownerFixtures';

const FIRST_SCREEN_TEXTS: Record<ScenarioId, string> = {
  'fresh-install': 'Get started',
  free: 'Street entrance',
  premium: '3 of 10 dots',
  'expired-premium': 'Premium has ended',
  'icloud-unavailable': 'Sign in to iCloud in Settings to use the app',
  'notifications-denied': "Rings won't alert you",
  'no-nfc': 'Street entrance',
  offline: 'Reconnect to add or change dots',
  'large-log': 'Back yard',
};

function collectErrors(page: Page) {
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
  return errors;
}

test('an onboarded owner and a new dot survive a reload', async ({ app, appUrl, page }) => {
  await app.openFreshInstall();
  await completeOnboarding(page);
  await addFirstDot(page, 'Front');

  await page.goto(appUrl);

  await expect(page.getByRole('button', { name: 'Front' })).toBeVisible();
});

test.describe('in a desktop window', () => {
  test.use({ viewport: { width: 1440, height: 920 } });

  for (const scenarioId of SCENARIO_IDS) {
    test(`the link to the scenario ${scenarioId} opens it without console errors`, async ({
      app,
      page,
    }) => {
      const errors = collectErrors(page);

      await app.openFreshInstall({ path: getScenarioPath(scenarioId) });

      await expect(getPhone(page).getByText(FIRST_SCREEN_TEXTS[scenarioId])).toBeVisible();
      expect(errors).toEqual([]);
    });
  }

  test('a reload does not arrange the scenario again', async ({ app, page }) => {
    await app.openFreshInstall({ path: getScenarioPath('free') });
    const ringLink = page.getByRole('link', { name: 'Open the ring page of Front door' });
    const ringUrl = await ringLink.getAttribute('href');

    await page.reload();

    await expect(ringLink).toHaveAttribute('href', ringUrl!);
  });

  test('the control panel lists a push that was sent to the device', async ({
    app,
    backend,
    page,
  }) => {
    const { tokens } = await app.open({ dots: [{ name: 'Front' }] });
    await app.waitForDeviceRegistration();

    await backend.ring(tokens[0].token, { note: 'Parcel' });

    await expect(page.getByRole('region', { name: 'Pushes sent' })).toContainText('Parcel');
  });

  test("a sticker presented from the control panel receives the dot's ring URL", async ({
    app,
    page,
  }) => {
    const owner = await app.open({
      dots: [{ name: 'Front' }],
      path: ({ tokens }) => `/dots/${tokens[0].dotId}`,
    });
    await getPhone(page).getByRole('button', { name: 'Write NFC tag' }).click();

    await getButton(page, 'Blank sticker').click();

    await expect(page.getByRole('link', { name: 'Read' })).toHaveAttribute(
      'href',
      owner.tokens[0].ringUrl,
    );
  });

  test('a notification permission denied in the control panel reaches the running app', async ({
    app,
    page,
  }) => {
    await app.open();
    await getPhone(page).getByText('Add your first door').waitFor();

    await page.getByRole('combobox', { name: 'Notifications' }).selectOption('Denied');

    await expect(getPhone(page).getByText("Rings won't alert you")).toBeVisible();
  });
});
