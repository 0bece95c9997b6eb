import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{contract,backend,frontend,dev}/**/*.test.ts', 'tests/api/**/*.test.ts'],
    globalSetup: ['tests/support/databaseSetup.ts', 'tests/support/certificateSetup.ts'],
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});
