import { MINUTE_MS } from '@dingdot/contract/time';
import { fireEvent, screen } from '@testing-library/react-native';

import { waitForIdle } from '../support/requestTracker';
import { launchOwnerApp } from '../support/testApp';
import { getRowLabels } from './logFixtures';

/** About three screens of rows. */
const MAX_MOUNTED_ROW_COUNT = 45;
const SCROLL_STEP = 800;

/** Scrolls in steps of about one screen, as a finger does. */
async function scrollLog(stepCount: number) {
  for (let step = 1; step <= stepCount; step += 1) {
    fireEvent.scroll(screen.getByLabelText('Rings'), {
      nativeEvent: { contentOffset: { x: 0, y: step * SCROLL_STEP } },
    });
    await waitForIdle();
  }
}

describe('a large log', () => {
  test('mounts a bounded number of rows while 10,000 rings scroll', async () => {
    const dots = [{ name: 'Shop', generatedEventCount: 10_000 }];
    await launchOwnerApp({ location: '/log', tier: 'premium', dots });

    await scrollLog(20);

    expect(getRowLabels().length).toBeGreaterThan(0);
    expect(getRowLabels().length).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
  });

  test('reaches the oldest of 250 rings by scrolling', async () => {
    const events = Array.from({ length: 250 }, (_, index) => ({
      ageMs: index * MINUTE_MS,
      note: `Ring ${index + 1}`,
    }));
    await launchOwnerApp({ location: '/log', dots: [{ name: 'Shop', events }] });

    await scrollLog(18);

    expect(screen.getByText('Ring 250')).toBeOnTheScreen();
    expect(screen.getByText('Older rings need Premium')).toBeOnTheScreen();
  });
});
