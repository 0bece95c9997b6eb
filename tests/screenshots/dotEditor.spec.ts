import type { SeededOwner } from '@dingdot/dev/backend/controlSchemas';
import { PREMIUM_DOTS } from '@dingdot/dev/scenarios/sampleDots';

import { getDetailPath, LONGEST_DOT } from './dotScreens';
import { test } from './support/appFixtures';
import { SMALL_SCREEN } from './support/captureScreen';

function getEditorPath(owner: SeededOwner) {
  return `${getDetailPath(owner)}/edit`;
}

test.describe('a new dot on the free tier', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.open();
    await page.getByRole('button', { name: 'Add a door' }).click();
    await page.getByRole('heading', { name: 'New dot' }).waitFor();
  });

  test('blank', async ({ capture }) => {
    await capture('dot-editor-new');
  });

  test('invalid', async ({ page, capture }) => {
    await page.getByLabel('Location (optional)').fill(`${LONGEST_DOT.locationLabel}, left`);
    await page.getByRole('button', { name: 'Save' }).click();
    await page.getByText('Give this door a name.').waitFor();
    await capture('dot-editor-invalid');
  });

  test('saving', async ({ page, backend, capture }) => {
    await backend.addFault({ mode: 'hanging', method: 'POST', path: '/tokens' });
    await page.getByLabel('Name').fill('Front');
    await page.getByRole('button', { name: 'Save' }).click();
    await page.getByRole('button', { name: 'Save', disabled: true }).waitFor();
    await capture('dot-editor-saving');
  });

  test('save failed', async ({ page, backend, capture }) => {
    await backend.addFault({ mode: 'failing', method: 'POST', path: '/tokens' });
    await page.getByLabel('Name').fill('Front');
    await page.getByRole('button', { name: 'Save' }).click();
    await page.getByText("Couldn't save").waitFor();
    await capture('dot-editor-failed');
  });

  test('discard confirmation', async ({ page, capture }) => {
    await page.getByLabel('Name').fill('Front');
    await page.getByRole('button', { name: 'Close' }).click();
    await page.getByText('Discard changes?').waitFor();
    await capture('dot-editor-discard');
  });
});

test.describe('an existing dot on Premium', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.open({ tier: 'premium', dots: PREMIUM_DOTS, path: getEditorPath });
    await page.getByText('Accept photos').waitFor();
  });

  test('unchanged', async ({ capture }) => {
    await capture('dot-editor');
  });

  test('delete confirmation', async ({ page, capture }) => {
    await page.getByRole('button', { name: 'Delete dot' }).click();
    await page.getByRole('dialog').waitFor();
    await capture('dot-editor-delete');
  });

  test('offline', async ({ app, page, capture }) => {
    await app.withFakes(({ networkMonitor }) => networkMonitor.setConnected(false));
    await page.getByText('Reconnect to save').waitFor();
    await capture('dot-editor-offline');
  });
});

test.describe('on a small screen', () => {
  test.use(SMALL_SCREEN);

  test('longest name', async ({ app, page, capture }) => {
    await app.open({ tier: 'premium', dots: [LONGEST_DOT], path: getEditorPath });
    await page.getByText('Accept photos').waitFor();
    await capture('dot-editor-long-small');
  });
});
