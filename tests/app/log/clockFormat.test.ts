import { screen } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';

import { launchOwnerApp } from '../support/testApp';
import { pressButton } from '../support/userActions';
import { getRowLabels } from './logFixtures';

function launchEveningLog() {
  const dots = [{ name: 'Front', events: [{ note: 'Parcel' }] }];
  return launchOwnerApp({ location: '/log', now: '2026-06-10T18:05:09-04:00', dots });
}

describe('on a device with the 24-hour clock', () => {
  beforeEach(() => {
    getCalendars.mockReturnValue([{ timeZone: 'America/New_York', uses24hourClock: true }]);
  });

  test('the Log shows 24-hour times', async () => {
    await launchEveningLog();

    expect(getRowLabels()).toEqual(['Unread, Front, 18:05, Parcel']);
  });

  test('Event detail shows a 24-hour timestamp', async () => {
    await launchEveningLog();

    await pressButton(/Parcel/);

    expect(screen.getByText('Wednesday, June 10, 2026 at 18:05:09')).toBeOnTheScreen();
  });
});
