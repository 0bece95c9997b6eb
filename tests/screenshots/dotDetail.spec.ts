import { PREMIUM_DOTS } from '@dingdot/dev/scenarios/sampleDots';

import { getDetailPath, LONGEST_DOT, openDotWithoutToken } from './dotScreens';
import { test } from './support/appFixtures';
import { SMALL_SCREEN } from './support/captureScreen';

test.describe('an active dot on Premium', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.open({ tier: 'premium', dots: PREMIUM_DOTS, path: getDetailPath });
    await page.getByText('See all').waitFor();
  });

  test('with rings', async ({ capture }) => {
    await capture('dot-detail');
  });

  test('paused', async ({ page, capture }) => {
    await page.getByRole('button', { name: /^Pause/ }).click();
    await page.getByText('Let visitors ring again').waitFor();
    await capture('dot-detail-paused');
  });

  test('pause failed', async ({ page, backend, capture }) => {
    await backend.addFault({ mode: 'failing', method: 'PATCH', path: '/tokens' });
    await page.getByRole('button', { name: /^Pause/ }).click();
    await page.getByRole('alert').waitFor();
    await capture('dot-detail-pause-failed');
  });

  test('offline', async ({ app, page, capture }) => {
    await app.withFakes(({ networkMonitor }) => networkMonitor.setConnected(false));
    await page.getByText('Reconnect to write a tag').waitFor();
    await capture('dot-detail-offline');
  });

  test.describe('rotation', () => {
    test.beforeEach(async ({ page }) => {
      await page.getByRole('button', { name: /^Rotate token/ }).click();
      await page.getByText('Rotate token?').waitFor();
    });

    test('confirmation', async ({ capture }) => {
      await capture('rotate');
    });

    test('rotating', async ({ page, backend, capture }) => {
      await backend.addFault({ mode: 'hanging', path: '/rotate' });
      await page.getByRole('dialog').getByRole('button', { name: 'Rotate token' }).click();
      await page.getByRole('button', { name: 'Cancel', disabled: true }).waitFor();
      await capture('rotate-pending');
    });

    test('failed', async ({ page, backend, capture }) => {
      await backend.addFault({ mode: 'failing', path: '/rotate' });
      await page.getByRole('dialog').getByRole('button', { name: 'Rotate token' }).click();
      await page
        .getByRole('dialog')
        .getByText(/try again/i)
        .waitFor();
      await capture('rotate-failed');
    });

    test('just rotated', async ({ page, capture }) => {
      await page.getByRole('dialog').getByRole('button', { name: 'Rotate token' }).click();
      await page.getByText('Hold phone near the sticker').waitFor();
      await page.getByRole('button', { name: 'Cancel' }).click();
      await capture('dot-detail-rotated');
    });

    test('sticker updated', async ({ app, page, capture }) => {
      await page.getByRole('dialog').getByRole('button', { name: 'Rotate token' }).click();
      await page.getByText('Hold phone near the sticker').waitFor();
      await app.withFakes(({ tagWriter }) => void tagWriter.presentTag());
      await page.getByRole('button', { name: 'Done' }).click();
      await capture('dot-detail-sticker-updated');
    });
  });
});

test('no rings, on the free tier', async ({ app, page, capture }) => {
  await app.open({ dots: [{ name: 'Front' }], path: getDetailPath });
  await page.getByText('Put up the sticker or the QR code').waitFor();
  await capture('dot-detail-no-rings');
});

test('needs a new code', async ({ app, page, backend, capture }) => {
  await openDotWithoutToken(app, page, backend);
  await page.getByText('Front door').click();
  await page.getByRole('heading', { name: 'Recent rings' }).waitFor();
  await capture('dot-detail-needs-code');
});

test('deleted on another device', async ({ app, page, capture }) => {
  await app.open({ path: '/dots/00000000-0000-4000-8000-000000000000' });
  await page.getByText('This dot was deleted').waitFor();
  await capture('dot-detail-deleted');
});

test.describe('on a small screen', () => {
  test.use(SMALL_SCREEN);

  test('longest name', async ({ app, page, capture }) => {
    await app.open({ tier: 'premium', dots: [LONGEST_DOT], path: getDetailPath });
    await page.getByText('See all').waitFor();
    await capture('dot-detail-long-small');
  });
});
