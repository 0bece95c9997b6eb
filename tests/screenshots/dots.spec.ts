import { FREE_FRONT_DOOR, PREMIUM_DOTS } from '@dingdot/dev/scenarios/sampleDots';

import { test } from './support/appFixtures';
import { SMALL_SCREEN } from './support/captureScreen';
import { LONGEST_DOT, openDotWithoutToken } from './dotScreens';

test('loading', async ({ app, page, backend, capture }) => {
  await backend.addFault({ mode: 'hanging', path: '/tokens' });
  await app.open();
  await page.getByRole('progressbar', { name: 'Loading dots' }).waitFor();
  await capture('dots-loading');
});

test('failed to load', async ({ app, page, backend, capture }) => {
  await backend.addFault({ mode: 'failing', path: '/tokens' });
  await app.open();
  await page.getByText("Couldn't load your dots").waitFor();
  await capture('dots-failed');
});

test('empty', async ({ app, page, capture }) => {
  await app.open();
  await page.getByText('Add your first door').waitFor();
  await capture('dots-empty');
});

test('notifications denied', async ({ app, page, capture }) => {
  await app.open({
    beforeLaunch: ({ notificationService }) => notificationService.setPermission('denied'),
  });
  await page.getByText('Add your first door').waitFor();
  await capture('dots-notifications-denied');
});

test('one dot', async ({ app, page, capture }) => {
  await app.open({ dots: [{ name: 'Front' }] });
  await page.getByText('No rings yet').waitFor();
  await capture('dots-one');
});

test('unread and paused', async ({ app, page, capture }) => {
  await app.open({ tier: 'premium', dots: PREMIUM_DOTS });
  await page.getByText('2 new').waitFor();
  await capture('dots');
});

test('ten dots, scrolled to the end', async ({ app, page, capture }) => {
  const dots = Array.from({ length: 10 }, (_, index) => ({ name: `Unit ${index + 1}` }));
  await app.open({ tier: 'premium', dots });
  await page.getByText('10 of 10 dots').evaluate((element) => element.scrollIntoView());
  await capture('dots-ten');
});

test('paused by a downgrade', async ({ app, page, capture }) => {
  const dots = PREMIUM_DOTS.map((dot) => ({ ...dot, status: undefined }));
  await app.open({ tier: 'expired', dots });
  await page.getByText('Premium has ended').waitFor();
  await capture('dots-downgraded');
});

test('needs a new code', async ({ app, page, backend, capture }) => {
  await openDotWithoutToken(app, page, backend);
  await capture('dots-needs-code');
});

test('offline', async ({ app, page, capture }) => {
  await app.open({ dots: [FREE_FRONT_DOOR] });
  await page.getByText('2 new').waitFor();
  await app.withFakes(({ networkMonitor }) => networkMonitor.setConnected(false));
  await page.getByText('Offline').waitFor();
  await capture('dots-offline');
});

test('unknown route', async ({ app, page, capture }) => {
  await app.open({ path: '/unknown' });
  await page.getByRole('button', { name: 'Go to Dots' }).waitFor();
  await capture('unknown-route');
});

test.describe('on a small screen', () => {
  test.use(SMALL_SCREEN);

  test('empty, with notifications denied', async ({ app, page, capture }) => {
    await app.open({
      beforeLaunch: ({ notificationService }) => notificationService.setPermission('denied'),
    });
    await page.getByText('Add your first door').waitFor();
    await capture('dots-empty-small');
  });

  test('longest name', async ({ app, page, capture }) => {
    await app.open({ tier: 'premium', dots: [LONGEST_DOT, ...PREMIUM_DOTS] });
    await page.getByText('2 new').waitFor();
    await capture('dots-long-small');
  });
});
