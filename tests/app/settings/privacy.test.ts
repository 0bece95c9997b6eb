import { act, screen } from '@testing-library/react-native';

import { fetchRingPage, INACTIVE_PAGE } from '../support/backendRequests';
import { dumpDeviceStorage, FRONT_DOT } from '../support/deviceState';
import { launchOwnerApp } from '../support/testApp';
import { eraseAllData, pressButton } from '../support/userActions';

function launchPrivacy() {
  return launchOwnerApp({ location: '/privacy', tier: 'premium', dots: [FRONT_DOT] });
}

test('Privacy opens from Settings and names the three storage locations', async () => {
  await launchOwnerApp({ location: '/settings' });

  await pressButton('Privacy');

  for (const title of ['In your iCloud', "On Dingdot's server", 'On this iPhone']) {
    expect(screen.getByText(title)).toBeOnTheScreen();
  }
});

test("the policy link opens the backend's page", async () => {
  const { services, backend } = await launchPrivacy();

  await pressButton('Privacy policy', 'link');

  expect(services.systemSettings.getOpenedUrls()).toEqual([`${backend.url}/privacy`]);
});

describe('Export log', () => {
  test('shares the log as CSV, also offline', async () => {
    const app = await launchPrivacy();
    await app.goOffline();

    await pressButton(/^Export log/);

    expect(app.services.exportService.getExports()).toMatchObject([
      { mimeType: 'text/csv', content: expect.stringContaining('Parcel') },
    ]);
  });

  test('reports a failure', async () => {
    const { services } = await launchPrivacy();
    services.exportService.faults.fail('shareFile');

    await pressButton(/^Export log/);

    expect(await screen.findByText("Couldn't export the log. Try again.")).toBeOnTheScreen();
  });

  test('is disabled without rings', async () => {
    await launchOwnerApp({ location: '/privacy' });

    expect(screen.getByRole('button', { name: /No rings to export/ })).toBeDisabled();
  });
});

describe('Erase all my data', () => {
  test('warns that it does not cancel a subscription', async () => {
    await launchPrivacy();

    await pressButton(/^Erase all my data/);

    expect(screen.getByText(/doesn't cancel a subscription/)).toBeOnTheScreen();
  });

  test('does not cover a ring that a notification opens', async () => {
    const { services, events } = await launchPrivacy();
    await pressButton(/^Erase all my data/);
    const [{ id: eventId, dotId }] = events;

    act(() => services.notificationService.respondToNotification({ eventId, dotId }));

    expect(await screen.findByText('Parcel')).toBeOnTheScreen();
    expect(screen.queryAllByText('Erase all your data?')).toHaveLength(0);
  });

  test('erases nothing after Cancel', async () => {
    const { backend, ownerToken } = await launchPrivacy();
    await pressButton(/^Erase all my data/);

    await pressButton('Cancel');

    expect(await backend.listTokens(ownerToken)).toHaveLength(1);
  });

  test('removes the owner from the backend, and makes the ring URL inactive', async () => {
    const { backend, ownerToken, tokens } = await launchPrivacy();

    await eraseAllData();

    await expect(backend.listTokens(ownerToken)).rejects.toThrow('401');
    expect(await fetchRingPage(tokens[0].ringUrl)).toEqual(INACTIVE_PAGE);
  });

  test('leaves no record in iCloud', async () => {
    const { services } = await launchPrivacy();

    await eraseAllData();

    expect(services.cloudStore.getAccount().getRecords()).toEqual([]);
  });

  test('leaves no owner data on the device, which returns to onboarding', async () => {
    const app = await launchPrivacy();
    const ownerData = RegExp(`${app.ownerToken}|${app.tokens[0].token}|Front|Parcel|premium`);
    expect(dumpDeviceStorage(app)).toMatch(ownerData);

    await eraseAllData();

    expect(await screen.findByRole('button', { name: 'Get started' })).toBeOnTheScreen();
    expect(dumpDeviceStorage(app)).not.toMatch(ownerData);
  });

  test('reports a backend failure', async () => {
    const { backend } = await launchPrivacy();
    await backend.addFault({ mode: 'failing', method: 'DELETE', error: 'internal_error' });

    await eraseAllData();

    expect(await screen.findByText('Something went wrong. Try again.')).toBeOnTheScreen();
  });

  test('is disabled offline, with the reason', async () => {
    const app = await launchPrivacy();

    await app.goOffline();

    expect(screen.getByRole('button', { name: /Reconnect to erase your data/ })).toBeDisabled();
  });
});
