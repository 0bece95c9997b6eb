import { FREE_FRONT_DOOR } from '@dingdot/dev/scenarios/sampleDots';

import { test } from './support/appFixtures';
import { SMALL_SCREEN } from './support/captureScreen';

const PAYWALL = { path: '/paywall', dots: [FREE_FRONT_DOOR] };
const BUY_BUTTON = { name: 'Buy yearly' };
const TEN_DOTS = Array.from({ length: 10 }, (_, index) => ({ name: `Unit ${index + 1}` }));

test('loading', async ({ app, page, capture }) => {
  await app.open({ ...PAYWALL, beforeLaunch: ({ billing }) => billing.faults.hang('products') });
  await page.getByRole('button', { name: 'Loading prices' }).waitFor();
  await capture('paywall-loading');
});

test('plans', async ({ app, page, capture }) => {
  await app.open(PAYWALL);
  await page.getByRole('button', BUY_BUTTON).waitFor();
  await capture('paywall-plans');
});

test('plans unavailable', async ({ app, page, capture }) => {
  await app.open({ ...PAYWALL, beforeLaunch: ({ billing }) => billing.faults.fail('products') });
  await page.getByText('Plans are unavailable').waitFor();
  await capture('paywall-unavailable');
});

test('purchasing', async ({ app, page, capture }) => {
  await app.open({ ...PAYWALL, beforeLaunch: ({ billing }) => billing.faults.hang('purchase') });
  await page.getByRole('radio', { name: 'Monthly' }).click();
  await page.getByRole('button', { name: 'Buy monthly' }).click();
  await capture('paywall-purchasing');
});

test('pending', async ({ app, page, capture }) => {
  await app.open(PAYWALL);
  await app.withFakes(({ billing }) => billing.setPurchaseOutcome('pending'));
  await page.getByRole('button', BUY_BUTTON).click();
  await page.getByText('Waiting for approval').waitFor();
  await capture('paywall-pending');
});

test('unconfirmed', async ({ app, page, capture }) => {
  await app.open({ ...PAYWALL, beforeLaunch: ({ billing }) => billing.faults.fail('entitlement') });
  await page.getByRole('button', BUY_BUTTON).click();
  await page.getByText('Your purchase went through').waitFor();
  await capture('paywall-unconfirmed');
});

test('failed', async ({ app, page, capture }) => {
  await app.open({ ...PAYWALL, beforeLaunch: ({ billing }) => billing.faults.fail('purchase') });
  await page.getByRole('button', BUY_BUTTON).click();
  await page.getByText("The purchase didn't go through").waitFor();
  await capture('paywall-failed');
});

test('nothing to restore', async ({ app, page, capture }) => {
  await app.open(PAYWALL);
  await page.getByRole('button', { name: 'Restore' }).click();
  await page.getByText('No subscription to restore').waitFor();
  await capture('paywall-nothing-to-restore');
});

test('limit of ten', async ({ app, page, capture }) => {
  await app.open({ ...PAYWALL, tier: 'premium', dots: TEN_DOTS });
  await page.getByText('You have all 10 dots').waitFor();
  await capture('paywall-limit');
});

test('offline', async ({ app, page, capture }) => {
  await app.open(PAYWALL);
  await page.getByRole('button', BUY_BUTTON).waitFor();
  await app.withFakes(({ networkMonitor }) => networkMonitor.setConnected(false));
  await page.getByText('Reconnect to buy or restore').waitFor();
  await capture('paywall-offline');
});

test.describe('small screen', () => {
  test.use(SMALL_SCREEN);

  test('plans', async ({ app, page, capture }) => {
    await app.open(PAYWALL);
    await page.getByRole('button', BUY_BUTTON).waitFor();
    await capture('paywall-small-plans');
  });

  test('failed', async ({ app, page, capture }) => {
    await app.open({ ...PAYWALL, beforeLaunch: ({ billing }) => billing.faults.fail('purchase') });
    await page.getByRole('button', BUY_BUTTON).click();
    await page.getByText("The purchase didn't go through").waitFor();
    await capture('paywall-small-failed');
  });
});
