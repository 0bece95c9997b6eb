import { HOUR_MS, MINUTE_MS } from '@dingdot/contract/time';
import type { DotArrangement } from '@dingdot/dev/scenarios/arrangeOwner';

import type { OwnerApp } from '../e2e/support/ownerApp';
import { LONG_CONTENT_DOT } from './longContent';
import { test } from './support/appFixtures';
import { SMALL_SCREEN } from './support/captureScreen';

const NOTE_RING = { ageMs: 3 * MINUTE_MS, note: 'Parcel, left it on the mat' };
const PHOTO_RING = { ...NOTE_RING, photo: 'parcel' } as const;
const UNKNOWN_EVENT_PATH = '/events/01900000-0000-7000-8000-000000000000';

function openFirstEvent(app: OwnerApp, dot: Partial<DotArrangement>) {
  return app.open({
    tier: 'premium',
    dots: [{ name: 'Front door', acceptPhotos: true, ...dot }],
    path: ({ events }) => `/events/${events[0].id}`,
  });
}

test('note, with the reply open', async ({ app, page, capture }) => {
  await openFirstEvent(app, { events: [NOTE_RING] });
  await page.getByText('Reply to your visitor').waitFor();
  await capture('event-note');
});

test('photo', async ({ app, page, capture }) => {
  await openFirstEvent(app, { events: [PHOTO_RING] });
  await page.getByLabel('View photo at full size').waitFor();
  await capture('event-photo');
});

test('photo at full size', async ({ app, page, capture }) => {
  await openFirstEvent(app, { events: [PHOTO_RING] });
  await page.getByLabel('View photo at full size').click();
  await page.getByText('Pinch to zoom').waitFor();
  await capture('event-photo-viewer');
});

test('neither note nor photo, with the reply expired', async ({ app, page, capture }) => {
  await openFirstEvent(app, { events: [{ ageMs: HOUR_MS }] });
  await page.getByText('No reply sent').waitFor();
  await capture('event-plain');
});

test('photo loading', async ({ app, page, backend, capture }) => {
  await backend.addFault({ mode: 'hanging', path: '/photo' });
  await openFirstEvent(app, { events: [PHOTO_RING] });
  await page.getByLabel('Loading photo').waitFor();
  await capture('event-photo-loading');
});

test('photo failed', async ({ app, page, backend, capture }) => {
  await backend.addFault({ mode: 'failing', path: '/photo' });
  await openFirstEvent(app, { events: [PHOTO_RING] });
  await page.getByText("Couldn't load the photo").waitFor();
  await capture('event-photo-failed');
});

test('reply sent', async ({ app, page, capture }) => {
  await openFirstEvent(app, { events: [PHOTO_RING] });
  await page.getByRole('button', { name: 'On my way', exact: true }).click();
  await page.getByText('You can change it').waitFor();
  await capture('event-reply-sent');
});

test('reply failed', async ({ app, page, backend, capture }) => {
  await backend.addFault({ mode: 'failing', path: '/reply', error: 'internal_error' });
  await openFirstEvent(app, { events: [NOTE_RING] });
  await page.getByRole('button', { name: 'On my way', exact: true }).click();
  await page.getByText('Reply not sent').waitFor();
  await capture('event-reply-failed');
});

test('reply expired after it was sent', async ({ app, page, capture }) => {
  await openFirstEvent(app, {
    events: [{ ...PHOTO_RING, ageMs: HOUR_MS, read: true, reply: 'leave_at_door' }],
  });
  await page.getByLabel('View photo at full size').waitFor();
  await capture('event-reply-expired');
});

test('delete confirmation', async ({ app, page, capture }) => {
  await openFirstEvent(app, { events: [PHOTO_RING] });
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await page.getByText('Delete this ring?').waitFor();
  await capture('event-delete');
});

test('offline', async ({ app, page, capture }) => {
  await openFirstEvent(app, { events: [NOTE_RING] });
  await page.getByText('Reply to your visitor').waitFor();
  await app.withFakes(({ networkMonitor }) => networkMonitor.setConnected(false));
  await page.getByText('Reconnect to reply').waitFor();
  await capture('event-offline');
});

test('loading', async ({ app, page, backend, capture }) => {
  await backend.addFault({ mode: 'hanging', path: '/events' });
  await openFirstEvent(app, { events: [NOTE_RING] });
  await page.getByLabel('Loading ring', { exact: true }).waitFor();
  await capture('event-loading');
});

test('unavailable', async ({ app, page, capture }) => {
  await app.open({ dots: [{ name: 'Front door' }], path: UNKNOWN_EVENT_PATH });
  await page.getByText('no longer available').waitFor();
  await capture('event-unavailable');
});

test.describe('small screen', () => {
  test.use(SMALL_SCREEN);

  test('photo', async ({ app, page, capture }) => {
    await openFirstEvent(app, { events: [PHOTO_RING] });
    await page.getByLabel('View photo at full size').waitFor();
    await capture('event-small-photo');
  });

  test('long name and note', async ({ app, page, capture }) => {
    await openFirstEvent(app, LONG_CONTENT_DOT);
    await page.getByLabel('View photo at full size').waitFor();
    await capture('event-small-long');
  });
});
