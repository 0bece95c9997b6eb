import { HOUR_MS } from '@dingdot/contract/time';
import { getDotKey } from '@dingdot/frontend/services/cloud/cloudRecords';
import { fireEvent, screen } from '@testing-library/react-native';

import { listStoredEvents, sendOwnerRequest } from '../support/backendRequests';
import { waitForIdle } from '../support/requestTracker';
import { launchOwnerApp } from '../support/testApp';
import { pressButton } from '../support/userActions';
import { getRowLabels } from './logFixtures';

const DOTS = [
  { name: 'Front', events: [{ note: 'Parcel' }] },
  { name: 'Studio', events: [{ ageMs: HOUR_MS, note: 'Portrait' }] },
  { name: 'Gate' },
];

function launchLog() {
  return launchOwnerApp({ location: '/log', tier: 'premium', dots: DOTS });
}

/** A query by role and name would also match the rows that show the dot's name. */
async function selectChip(label: string) {
  fireEvent.press(screen.getByLabelText(label));
  await waitForIdle();
}

describe('filter', () => {
  test("limits the list to the selected dot's rings", async () => {
    await launchLog();

    await selectChip('Studio');

    expect(getRowLabels()).toEqual(['Unread, Studio, 8:41 AM, Portrait']);
    expect(screen.getByRole('button', { name: 'Studio', selected: true })).toBeOnTheScreen();
  });

  test('lists every ring again after "All dots"', async () => {
    await launchLog();
    await selectChip('Studio');

    await selectChip('All dots');

    expect(getRowLabels()).toHaveLength(2);
  });

  test('names a selected dot that has no rings', async () => {
    await launchLog();

    await selectChip('Gate');

    expect(screen.getByText('Nobody has rung at “Gate”.')).toBeOnTheScreen();
  });

  test('lists every ring again after "Show all dots"', async () => {
    await launchLog();
    await selectChip('Gate');

    await pressButton('Show all dots');

    expect(getRowLabels()).toHaveLength(2);
  });

  test('resets when the selected dot is deleted on another device', async () => {
    const app = await launchLog();
    await selectChip('Studio');
    const { dotId } = app.tokens[1];

    await sendOwnerRequest(app, 'DELETE', `/dots/${dotId}`);
    app.services.cloudStore.getAccount().removeRecord(getDotKey(dotId));
    await app.foreground();

    expect(screen.getByRole('button', { name: 'All dots', selected: true })).toBeOnTheScreen();
    expect(getRowLabels()).toEqual(['Unread, Front, 9:41 AM, Parcel']);
  });
});

describe('Mark all read', () => {
  test('marks the rings of all dots read on the backend', async () => {
    const app = await launchLog();

    await pressButton('Mark all read');

    expect(await listStoredEvents(app)).toMatchObject([{ read: true }, { read: true }]);
  });

  test('leaves the rings outside the filter unread', async () => {
    await launchLog();
    await selectChip('Studio');

    await pressButton('Mark all read');

    await selectChip('All dots');
    expect(getRowLabels()).toEqual(['Unread, Front, 9:41 AM, Parcel', 'Studio, 8:41 AM, Portrait']);
  });

  test('is absent once the filter has no unread ring', async () => {
    await launchLog();
    await selectChip('Studio');

    await pressButton('Mark all read');

    expect(screen.queryAllByText('Mark all read')).toHaveLength(0);
  });

  test('shows the change at once while offline', async () => {
    const app = await launchLog();
    await app.goOffline();

    await pressButton('Mark all read');

    expect(getRowLabels()).toEqual(['Front, 9:41 AM, Parcel', 'Studio, 8:41 AM, Portrait']);
  });
});
