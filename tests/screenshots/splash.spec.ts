import { readFile } from 'node:fs/promises';
import path from 'node:path';

import config from '@dingdot/frontend/app.config';
import { test } from '@playwright/test';

import { captureScreen } from './support/captureScreen';

/** iOS draws the splash screen, so this lays out the configured image and colors as it does. */
test('splash', async ({ page }) => {
  const [, splash] = config.plugins!.find((plugin) => plugin[0] === 'expo-splash-screen')!;
  const image = await readFile(path.join(__dirname, '../../frontend', splash.image), 'base64');

  await page.setContent(`
    <style>
      body { display: grid; place-items: center; height: 100vh; margin: 0; }
      body { background: ${splash.backgroundColor}; }
      @media (prefers-color-scheme: dark) { body { background: ${splash.dark.backgroundColor}; } }
    </style>
    <img width="${splash.imageWidth}" src="data:image/png;base64,${image}">
  `);

  await captureScreen(page, 'app-splash');
});
