import { defineConfig } from '@playwright/test';

import { baseConfig } from './e2e/support/baseConfig';

export default defineConfig(baseConfig, {
  use: { deviceScaleFactor: 2, reducedMotion: 'reduce' },
  projects: [
    { name: 'visitor', testDir: 'screenshots', testMatch: 'visitor*.spec.ts' },
    { name: 'build', testDir: 'e2e/support', testMatch: 'appExport.setup.ts' },
    { name: 'app', testDir: 'screenshots', testIgnore: 'visitor*', dependencies: ['build'] },
  ],
});
