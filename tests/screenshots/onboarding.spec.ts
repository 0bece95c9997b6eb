import type { Page } from '@playwright/test';

import { test } from './support/appFixtures';
import { SMALL_SCREEN } from './support/captureScreen';

async function startOnboarding(page: Page, expectedHeading: string) {
  await page.getByRole('button', { name: 'Get started' }).click();
  await page.getByRole('heading', { name: expectedHeading }).waitFor();
}

test('welcome', async ({ app, page, capture }) => {
  await app.openFreshInstall();
  await page.getByRole('button', { name: 'Get started' }).waitFor();
  await capture('onboarding-welcome');
});

test('checking iCloud', async ({ app, page, capture }) => {
  await app.openFreshInstall({
    beforeLaunch: ({ cloudStore }) => cloudStore.faults.hang('getAccountStatus'),
  });
  await startOnboarding(page, 'Checking iCloud');
  await capture('onboarding-checking');
});

test('iCloud unavailable', async ({ app, page, capture }) => {
  await app.openFreshInstall({
    beforeLaunch: ({ cloudStore }) => cloudStore.setAccountStatus('noAccount'),
  });
  await startOnboarding(page, 'Dingdot needs iCloud');
  await capture('onboarding-icloud-unavailable');
});

test('iCloud full', async ({ app, page, capture }) => {
  await app.openFreshInstall({
    beforeLaunch: ({ cloudStore }) => cloudStore.getAccount().setFull(true),
  });
  await startOnboarding(page, 'Your iCloud storage is full');
  await capture('onboarding-icloud-full');
});

test('backend unreachable', async ({ app, backend, page, capture }) => {
  await app.openFreshInstall();
  await backend.addFault({ mode: 'unreachable' });
  await startOnboarding(page, "Couldn't reach Dingdot");
  await capture('onboarding-backend-unreachable');
});

test('notification request', async ({ app, page, capture }) => {
  await app.openFreshInstall();
  await startOnboarding(page, 'Hear every ring');
  await capture('onboarding-notifications');
});

test('unexpected error', async ({ app, page, capture }) => {
  await app.open({
    beforeLaunch: ({ billing }) => {
      billing.subscribeToTransactions = () => {
        throw new Error('Injected failure in subscribeToTransactions');
      };
    },
  });
  await page.getByRole('heading', { name: 'Something went wrong' }).waitFor();
  await capture('app-unexpected-error');
});

test.describe('small screen', () => {
  test.use(SMALL_SCREEN);

  test('welcome', async ({ app, page, capture }) => {
    await app.openFreshInstall();
    await page.getByRole('button', { name: 'Get started' }).waitFor();
    await capture('onboarding-welcome-small');
  });
});
