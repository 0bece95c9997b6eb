import { defineConfig } from '@playwright/test';

import { baseConfig } from './e2e/support/baseConfig';

export default defineConfig(baseConfig, {
  projects: [
    { name: 'visitor', testDir: 'e2e/visitor' },
    { name: 'build', testDir: 'e2e/support', testMatch: 'appExport.setup.ts' },
    { name: 'owner', testDir: 'e2e', testIgnore: 'e2e/visitor/**', dependencies: ['build'] },
  ],
});
