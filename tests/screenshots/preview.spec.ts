import { PREMIUM_DOTS } from '@dingdot/dev/scenarios/sampleDots';

import { getPhone } from '../e2e/support/ownerActions';
import { test } from './support/appFixtures';

test.use({ viewport: { width: 1440, height: 920 }, deviceScaleFactor: 1 });

test('the preview while the app waits for a sticker', async ({ app, page, capture }) => {
  await app.open({
    tier: 'premium',
    dots: PREMIUM_DOTS,
    path: ({ tokens }) => `/dots/${tokens[0].dotId}`,
  });
  const phone = getPhone(page);

  await phone.getByRole('button', { name: 'Write NFC tag' }).click();
  await phone.getByText('Hold phone near the sticker').waitFor();

  await capture('preview');
});
