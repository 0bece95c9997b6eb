import { defineConfig } from '@playwright/test';

import { baseConfig } from './e2e/support/baseConfig';

export default defineConfig(baseConfig, {
  projects: [
    { name: 'visitor', testDir: 'e2e/visitor' },
    { name: 'export', testDir: 'e2e/support', testMatch: 'appExport.setup.ts' },
    { name: 'owner', testDir: 'e2e/owner', dependencies: ['export'] },
  ],
});
