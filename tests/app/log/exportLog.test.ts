import { DAY_MS } from '@dingdot/contract/time';

import { launchOwnerApp } from '../support/testApp';
import { pressButton } from '../support/userActions';

describe('exporting the log', () => {
  test('includes only the rings that the free tier shows', async () => {
    const events = [{ note: 'Parcel' }, { ageMs: 8 * DAY_MS, note: 'Meter reading' }];
    const app = await launchOwnerApp({ location: '/privacy', dots: [{ name: 'Front', events }] });

    await pressButton(/^Export/);

    const [{ content }] = app.services.exportService.getExports();
    expect(content.split('\r\n').slice(1)).toEqual(['2026-06-10 09:41:00,Front,No,No,,Parcel']);
  });
});
