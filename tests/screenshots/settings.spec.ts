import { FREE_FRONT_DOOR, PREMIUM_DOTS } from '@dingdot/dev/scenarios/sampleDots';
import type { Page } from '@playwright/test';

import { LONGEST_DOT } from './dotScreens';
import { test } from './support/appFixtures';
import { SMALL_SCREEN } from './support/captureScreen';

const FREE_SETTINGS = { path: '/settings', dots: [FREE_FRONT_DOOR] };
const PREMIUM_SETTINGS = { path: '/settings', tier: 'premium', dots: PREMIUM_DOTS } as const;

async function clickButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).click();
}

test('free', async ({ app, page, capture }) => {
  await app.open(FREE_SETTINGS);
  await page.getByText('Upgrade').waitFor();
  await capture('settings-free');
});

test('Premium', async ({ app, page, capture }) => {
  await app.open(PREMIUM_SETTINGS);
  await page.getByText(/^Renews/).waitFor();
  await capture('settings-premium');
});

test('expiring', async ({ app, page, capture }) => {
  await app.open(PREMIUM_SETTINGS);
  await app.withFakes(({ billing }) => billing.account.cancelRenewal());
  await clickButton(page, 'Manage subscription');
  await page.getByText('Expiring').waitFor();
  await capture('settings-expiring');
});

test('notifications off', async ({ app, page, capture }) => {
  await app.open({
    ...FREE_SETTINGS,
    beforeLaunch: ({ notificationService }) => notificationService.setPermission('denied'),
  });
  await page.getByText('Upgrade').waitFor();
  await capture('settings-notifications-off');
});

test('iCloud unavailable', async ({ app, page, capture }) => {
  await app.open({
    ...FREE_SETTINGS,
    beforeLaunch: ({ cloudStore }) => cloudStore.setAccountStatus('temporarilyUnavailable'),
  });
  await page.getByText('Unavailable').hover();
  await page.mouse.wheel(0, 2000);
  await capture('settings-icloud-unavailable');
});

test('offline', async ({ app, page, capture }) => {
  await app.open(PREMIUM_SETTINGS);
  await page.getByText(/^Renews/).waitFor();
  await app.withFakes(({ networkMonitor }) => networkMonitor.setConnected(false));
  await page.getByText('Reconnect for purchases').waitFor();
  await capture('settings-offline');
});

test('appearance', async ({ app, page, capture }) => {
  await app.open(FREE_SETTINGS);
  await clickButton(page, /^Appearance/);
  await page.getByRole('radio', { name: 'Light' }).waitFor();
  await capture('settings-appearance');
});

test('test ring picker, with a photo, sent', async ({ app, page, capture }) => {
  await app.open(PREMIUM_SETTINGS);
  await clickButton(page, 'Send test ring');
  await capture('settings-test-ring-picker');
  await clickButton(page, /^Add photo/);
  await page.getByText('Photo attached').waitFor();
  await capture('settings-test-ring-photo');
  await clickButton(page, 'Ring');
  await page.getByText('Test ring sent').waitFor();
  await capture('settings-test-ring-sent');
});

test('test ring rate limited', async ({ app, page, backend, capture }) => {
  await backend.addFault({ mode: 'failing', path: '/ring/', error: 'rate_limited' });
  await app.open(FREE_SETTINGS);
  await clickButton(page, 'Send test ring');
  await clickButton(page, 'Ring');
  await page.getByText('Please wait a moment').waitFor();
  await capture('settings-test-ring-rate-limited');
});

test('test ring without a dot', async ({ app, page, capture }) => {
  await app.open({ path: '/settings' });
  await clickButton(page, 'Send test ring');
  await page.getByText('No door to ring').waitFor();
  await capture('settings-test-ring-no-dot');
});

test('quiet hours off, on, editing, equal times', async ({ app, page, capture }) => {
  await app.open({ ...FREE_SETTINGS, path: '/quiet-hours' });
  await page.getByText('Silence rings').waitFor();
  await capture('quiet-hours-off');
  await page.getByText('Silence rings').click();
  await page.getByRole('button', { name: /^Starts/, disabled: false }).waitFor();
  await capture('quiet-hours-on');
  await clickButton(page, /^Starts/);
  await capture('quiet-hours-editing');
  await page.getByRole('listbox', { name: 'Hour' }).getByRole('option', { name: '7' }).click();
  await page.getByRole('option', { name: 'AM' }).click();
  await page.getByText('Choose different').waitFor();
  await capture('quiet-hours-equal-times');
});

test('privacy, erase confirmation', async ({ app, page, capture }) => {
  await app.open({ ...FREE_SETTINGS, path: '/privacy' });
  await page.getByText('as a CSV file').waitFor();
  await capture('privacy');
  await clickButton(page, /^Erase all my data/);
  await capture('privacy-erase');
});

test.describe('small screen', () => {
  test.use(SMALL_SCREEN);

  test('Premium, test ring with the longest name', async ({ app, page, capture }) => {
    await app.open({ ...PREMIUM_SETTINGS, dots: [...PREMIUM_DOTS, LONGEST_DOT] });
    await page.getByText(/^Renews/).waitFor();
    await capture('settings-small-premium');
    await clickButton(page, 'Send test ring');
    await capture('settings-small-test-ring');
  });

  test('quiet hours', async ({ app, page, capture }) => {
    await app.open({ ...FREE_SETTINGS, path: '/quiet-hours' });
    await page.getByText('Silence rings').click();
    await clickButton(page, /^Ends/);
    await capture('quiet-hours-small');
  });

  test('erase confirmation', async ({ app, page, capture }) => {
    await app.open({ ...FREE_SETTINGS, path: '/privacy' });
    await clickButton(page, /^Erase all my data/);
    await capture('privacy-small-erase');
  });
});
