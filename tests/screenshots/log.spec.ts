import { DAY_MS } from '@dingdot/contract/time';
import { FREE_FRONT_DOOR, PREMIUM_DOTS } from '@dingdot/dev/scenarios/sampleDots';

import { LONG_CONTENT_DOT } from './longContent';
import { test } from './support/appFixtures';
import { SMALL_SCREEN } from './support/captureScreen';

const FREE_LOG = { path: '/log', dots: [FREE_FRONT_DOOR] };
const PREMIUM_LOG = { path: '/log', tier: 'premium', dots: PREMIUM_DOTS } as const;

test('loading', async ({ app, page, backend, capture }) => {
  await backend.addFault({ mode: 'hanging', path: '/events' });
  await app.open(FREE_LOG);
  await page.getByRole('button', { name: 'All dots' }).waitFor();
  await page.getByLabel('Loading rings').waitFor();
  await capture('log-loading');
});

test('failed to load', async ({ app, page, backend, capture }) => {
  await backend.addFault({ mode: 'failing', path: '/events' });
  await app.open(FREE_LOG);
  await page.getByText("Couldn't load your rings").waitFor();
  await capture('log-failed');
});

test('empty', async ({ app, page, capture }) => {
  await app.open({ path: '/log', dots: [{ name: 'Front door' }] });
  await page.getByRole('heading', { name: 'No rings yet' }).waitFor();
  await capture('log-empty');
});

test('filled', async ({ app, page, capture }) => {
  await app.open(PREMIUM_LOG);
  await page.getByText('Groceries').waitFor();
  await capture('log-filled');
});

test('filtered', async ({ app, page, capture }) => {
  await app.open(PREMIUM_LOG);
  await page.getByRole('button', { name: 'Studio', exact: true }).click();
  await page.getByText('Picking up the frames').waitFor();
  await capture('log-filtered');
});

test('filter without rings', async ({ app, page, capture }) => {
  await app.open(PREMIUM_LOG);
  await page.getByRole('button', { name: 'Garden gate', exact: true }).click();
  await page.getByRole('button', { name: 'Show all dots' }).waitFor();
  await capture('log-filter-empty');
});

test('free footer', async ({ app, page, capture }) => {
  await app.open(FREE_LOG);
  await page.getByText('Older rings need Premium').waitFor();
  await capture('log-free');
});

test('purge date', async ({ app, page, capture }) => {
  await app.open({ ...PREMIUM_LOG, tier: 'expired' });
  await page.getByText('Older rings will be deleted').waitFor();
  await capture('log-purge-date');
});

test('offline', async ({ app, page, capture }) => {
  await app.open(FREE_LOG);
  await page.getByText('Groceries').waitFor();
  await app.withFakes(({ networkMonitor }) => networkMonitor.setConnected(false));
  await page.getByText('Offline', { exact: true }).waitFor();
  await capture('log-offline');
});

test('notifications denied', async ({ app, page, capture }) => {
  await app.open({
    ...FREE_LOG,
    beforeLaunch: ({ notificationService }) => notificationService.setPermission('denied'),
  });
  await page.getByText('Groceries').waitFor();
  await capture('log-notifications-denied');
});

test.describe('small screen', () => {
  test.use(SMALL_SCREEN);

  test('scrolled to the footer', async ({ app, page, capture }) => {
    await app.open({ ...PREMIUM_LOG, tier: 'expired' });
    await page.getByText('Groceries').hover();
    await page.mouse.wheel(0, 2000);
    await capture('log-small-scrolled');
  });

  test('only hidden rings', async ({ app, page, capture }) => {
    await app.open({
      path: '/log',
      dots: [{ name: 'Front door', events: [{ ageMs: 8 * DAY_MS }] }],
    });
    await page.getByRole('heading', { name: 'No rings yet' }).waitFor();
    await capture('log-small-empty');
  });

  test('long names and notes', async ({ app, page, capture }) => {
    await app.open({ ...PREMIUM_LOG, dots: [LONG_CONTENT_DOT, ...PREMIUM_DOTS] });
    await page.getByText('this is the courier').waitFor();
    await capture('log-small-long');
  });
});
