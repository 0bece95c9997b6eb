import { test as base } from '../../e2e/support/ownerFixtures';
import { captureScreen } from './captureScreen';

export const test = base.extend<{ capture: (name: string) => Promise<void> }>({
  fixedTime: '2027-01-11T09:41:00Z',
  publicUrl: 'https://ring.example.com',

  capture: async ({ page }, use) => {
    await use((name) => captureScreen(page, name));
  },
});
