import { DAY_MS } from '@dingdot/contract/time';
import { screen } from '@testing-library/react-native';

import { launchOwnerApp } from '../support/testApp';
import { pressButton } from '../support/userActions';
import { getRowLabels } from './logFixtures';

const FOOTER = /Older rings need Premium/;
const PURGE_NOTICE = 'Older rings will be deleted starting Wednesday, June 17.';
const OLD_RING = { ageMs: 8 * DAY_MS, note: 'Meter reading' };
const RECENT_RING = { ageMs: DAY_MS, note: 'Parcel' };

function launchLog(tier, events) {
  return launchOwnerApp({ location: '/log', tier, dots: [{ name: 'Front', events }] });
}

describe('history on the free tier', () => {
  test('Acceptance check 7: of rings 8 days and 1 day old, only the newer shows, with the footer', async () => {
    await launchLog('free', [OLD_RING, RECENT_RING]);

    expect(getRowLabels()).toEqual(['Unread, Front, 9:41 AM, Parcel']);
    expect(screen.getByText('Older rings need Premium')).toBeOnTheScreen();
  });

  test('shows a ring that is exactly 7 days old', async () => {
    await launchLog('free', [{ ageMs: 7 * DAY_MS }]);

    expect(getRowLabels()).toHaveLength(1);
  });

  test('hides a ring that is 7 days and 1 ms old', async () => {
    await launchLog('free', [{ ageMs: 7 * DAY_MS + 1 }]);

    expect(screen.getByText('Nobody has rung in the last 7 days.')).toBeOnTheScreen();
  });

  test('hides a ring that passes the cutoff while the app runs', async () => {
    const app = await launchLog('free', [{ ageMs: 7 * DAY_MS }, RECENT_RING]);

    await app.advanceClock(1);
    await app.foreground();

    expect(getRowLabels()).toEqual(['Unread, Front, 9:41 AM, Parcel']);
  });

  test('restores the hidden rings after a purchase that starts at the footer', async () => {
    await launchLog('free', [OLD_RING, RECENT_RING]);

    await pressButton(FOOTER);
    await pressButton(/^Buy/);

    expect(await screen.findByText('Meter reading')).toBeOnTheScreen();
  });
});

describe('history on Premium', () => {
  test('shows a months-old ring, without the footer', async () => {
    await launchLog('premium', [{ ...OLD_RING, ageMs: 200 * DAY_MS }]);

    expect(screen.getByText('Meter reading')).toBeOnTheScreen();
    expect(screen.queryAllByText(FOOTER)).toHaveLength(0);
  });
});

describe('purge date', () => {
  test('is 7 days after the downgrade', async () => {
    await launchLog('expired', [OLD_RING, RECENT_RING]);

    expect(screen.getByText(PURGE_NOTICE)).toBeOnTheScreen();
  });

  test('leads to the Paywall', async () => {
    await launchLog('expired', [OLD_RING]);

    await pressButton('Keep them with Premium');

    expect(await screen.findByRole('button', { name: /^Buy/ })).toBeOnTheScreen();
  });

  test('is absent once it has passed', async () => {
    const app = await launchLog('expired', [OLD_RING, RECENT_RING]);

    await app.advanceClock(7 * DAY_MS);
    await app.foreground();

    expect(screen.queryAllByText(PURGE_NOTICE)).toHaveLength(0);
  });

  test('is absent if no ring is hidden', async () => {
    await launchLog('expired', [RECENT_RING]);

    expect(screen.queryAllByText(PURGE_NOTICE)).toHaveLength(0);
  });

  test('is absent for an owner who never subscribed', async () => {
    await launchLog('free', [OLD_RING]);

    expect(screen.queryAllByText(/will be deleted/)).toHaveLength(0);
  });
});
