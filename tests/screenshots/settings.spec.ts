import { FREE_FRONT_DOOR, PREMIUM_DOTS } from '@dingdot/dev/scenarios/sampleDots';

import { getButton } from '../e2e/support/ownerActions';
import { LONGEST_DOT } from './dotScreens';
import { test } from './support/appFixtures';
import { SMALL_SCREEN } from './support/captureScreen';

const FREE_SETTINGS = { path: '/settings', dots: [FREE_FRONT_DOOR] };
const PREMIUM_SETTINGS = { path: '/settings', tier: 'premium', dots: PREMIUM_DOTS } as const;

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
  await getButton(page, 'Manage subscription').click();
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
  await getButton(page, /^Appearance/).click();
  await page.getByRole('radio', { name: 'Light' }).waitFor();
  await capture('settings-appearance');
});

test('test ring picker, with a photo, sent', async ({ app, page, capture }) => {
  await app.open(PREMIUM_SETTINGS);
  await getButton(page, 'Send test ring').click();
  await capture('settings-test-ring-picker');
  await getButton(page, /^Add photo/).click();
  await page.getByText('Photo attached').waitFor();
  await capture('settings-test-ring-photo');
  await getButton(page, 'Ring').click();
  await page.getByText('Test ring sent').waitFor();
  await capture('settings-test-ring-sent');
});

test('test ring rate limited', async ({ app, page, backend, capture }) => {
  await backend.addFault({ mode: 'failing', path: '/ring/', error: 'rate_limited' });
  await app.open(FREE_SETTINGS);
  await getButton(page, 'Send test ring').click();
  await getButton(page, 'Ring').click();
  await page.getByText('Please wait a moment').waitFor();
  await capture('settings-test-ring-rate-limited');
});

test('test ring without a dot', async ({ app, page, capture }) => {
  await app.open({ path: '/settings' });
  await getButton(page, 'Send test ring').click();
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
  await getButton(page, /^Starts/).click();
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
  await getButton(page, /^Erase all my data/).click();
  await capture('privacy-erase');
});

test.describe('small screen', () => {
  test.use(SMALL_SCREEN);

  test('Premium, test ring with the longest name', async ({ app, page, capture }) => {
    await app.open({ ...PREMIUM_SETTINGS, dots: [...PREMIUM_DOTS, LONGEST_DOT] });
    await page.getByText(/^Renews/).waitFor();
    await capture('settings-small-premium');
    await getButton(page, 'Send test ring').click();
    await capture('settings-small-test-ring');
  });

  test('quiet hours', async ({ app, page, capture }) => {
    await app.open({ ...FREE_SETTINGS, path: '/quiet-hours' });
    await page.getByText('Silence rings').click();
    await getButton(page, /^Ends/).click();
    await capture('quiet-hours-small');
  });

  test('erase confirmation', async ({ app, page, capture }) => {
    await app.open({ ...FREE_SETTINGS, path: '/privacy' });
    await getButton(page, /^Erase all my data/).click();
    await capture('privacy-small-erase');
  });
});
