import { coreNfc } from './doubles/coreNfc';

import { openTestBackend } from '@dingdot/dev/backend/host/hostClient';
import { createNfcTagWriter } from '@dingdot/frontend/services/adapters/nfcTagWriter';
import { chromium } from '@playwright/test';

import { baseConfig } from '../../e2e/support/baseConfig';
import { Ntag21x } from '../../support/ntag21x';
import { readTagUrl } from '../../support/ntagNdef';

let backend;
let browser;

beforeAll(async () => {
  backend = await openTestBackend();
  browser = await chromium.launch(baseConfig.use.launchOptions);
});

afterAll(async () => {
  await browser.close();
  await backend.close();
});

test('Acceptance check 10: the URL read from a written NTAG215 opens the ring page', async () => {
  const { tokens } = await backend.seedOwner({ dots: [{ name: 'Front' }] });
  coreNfc.tag = new Ntag21x('NTAG215');
  const page = await browser.newPage();

  await createNfcTagWriter().writeUrl(tokens[0].ringUrl);
  await page.goto(readTagUrl(coreNfc.tag));

  expect(await page.getByRole('heading', { name: 'Front' }).isVisible()).toBe(true);
  expect(await page.getByRole('button', { name: 'Ring', exact: true }).isEnabled()).toBe(true);
});
